import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { useAsyncAction } from '@/lib/useAsyncAction';
import { selectIsOnline, useAppSelector } from '@/store';

interface AuthFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  send: (values: Values) => Promise<void>;
}

/** A validated form that is sent to the server, and so cannot be submitted offline. */
export function useAuthForm<Values extends FieldValues>(options: AuthFormOptions<Values>) {
  const { schema, defaultValues, send } = options;
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const request = useAsyncAction(send);
  const isOnline = useAppSelector(selectIsOnline);

  const validateAndSend = form.handleSubmit(async (values) => {
    // The keyboard would cover the server's answer.
    Keyboard.dismiss();
    await request.run(values);
  });

  function submit(): void {
    if (isOnline) void validateAndSend();
  }

  return {
    form,
    request,
    submit,
    submitButtonProps: {
      isPill: true,
      isLoading: request.status === 'pending',
      disabled: !isOnline,
      onPress: submit,
    },
  };
}
