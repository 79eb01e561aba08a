import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';

import { getErrorMessage, hasErrorCode, LIMITS, type Registration } from '@/api';
import { useAppDispatch } from '@/store';
import { createAccount } from '@/sync';
import { Button } from '@/ui';

import { AlternativeLink } from './AlternativeLink';
import { AuthLayout } from './AuthLayout';
import { DisclaimerField } from './DisclaimerField';
import { EmailField, PasswordField } from './fields';
import { BackHeader } from './headers';
import { RequestErrorNotice } from './RequestErrorNotice';
import { registrationSchema } from './schemas';
import { useAuthForm } from './useAuthForm';

const { minLength, maxBytes } = LIMITS.password;

export function CreateAccountScreen() {
  const dispatch = useAppDispatch();
  const { form, request, submitButtonProps } = useAuthForm({
    schema: registrationSchema,
    defaultValues: { email: '', password: '', disclaimerAccepted: false },
    send: register,
  });

  async function register(registration: Registration): Promise<void> {
    try {
      await dispatch(createAccount(registration));
    } catch (error) {
      if (!hasErrorCode(error, 'email_taken')) throw error;
      form.setError('email', { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  return (
    <AuthLayout header={<BackHeader />} title="Create your account">
      <FormProvider {...form}>
        <EmailField
          hint="We’ll send you a link to confirm it."
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          hint={`At least ${minLength} characters.`}
          autoComplete="new-password"
          passwordRules={`minlength: ${minLength}; maxlength: ${maxBytes};`}
          returnKeyType="done"
        />
        <DisclaimerField />
      </FormProvider>
      {request.status === 'failed' && <RequestErrorNotice error={request.error} />}
      <Button label="Create account" {...submitButtonProps} />
      <AlternativeLink
        question="Already have an account?"
        label="Sign in"
        onPress={() => router.dismissTo('/welcome')}
      />
    </AuthLayout>
  );
}
