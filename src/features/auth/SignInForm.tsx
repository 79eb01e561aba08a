import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';

import { hasErrorCode } from '@/api';
import { useAppDispatch } from '@/store';
import { signIn } from '@/sync';
import { Button, Text, Touchable } from '@/ui';

import { EmailField, PasswordField } from './fields';
import { RequestErrorNotice } from './RequestErrorNotice';
import { signInSchema } from './schemas';
import { UnverifiedEmailNotice } from './UnverifiedEmailNotice';
import { useAuthForm } from './useAuthForm';

export function SignInForm() {
  const dispatch = useAppDispatch();
  const { form, request, submit, submitButtonProps } = useAuthForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    send: (credentials) => dispatch(signIn(credentials)),
  });

  return (
    <FormProvider {...form}>
      <EmailField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
        labelAccessory={
          <ForgotPasswordLink
            onPress={() =>
              router.navigate({
                pathname: '/forgot-password',
                params: { email: form.getValues('email') },
              })
            }
          />
        }
      />
      {request.status === 'failed' &&
        (hasErrorCode(request.error, 'email_not_verified') ? (
          <UnverifiedEmailNotice email={request.input.email} />
        ) : (
          <RequestErrorNotice error={request.error} />
        ))}
      <Button label="Sign in" containerStyle={{ marginTop: 6 }} {...submitButtonProps} />
    </FormProvider>
  );
}

/** Its margins fit a 44-point target in the label's line, without overlapping the field below. */
function ForgotPasswordLink({ onPress }: { onPress: () => void }) {
  return (
    <Touchable
      className="h-11 justify-end pb-1.5 pl-4"
      containerStyle={{ marginTop: -20, marginBottom: -6 }}
      onPress={onPress}
    >
      <Text variant="footnote" weight="semibold" color="accent">
        Forgot password?
      </Text>
    </Touchable>
  );
}
