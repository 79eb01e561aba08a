import { router, useLocalSearchParams } from 'expo-router';
import { FormProvider } from 'react-hook-form';

import { useServices } from '@/services';
import { Button, Notice, Text } from '@/ui';

import { AlternativeLink } from './AlternativeLink';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './fields';
import { BackHeader } from './headers';
import { RequestErrorNotice } from './RequestErrorNotice';
import { passwordResetSchema } from './schemas';
import { useAuthForm } from './useAuthForm';

export function ForgotPasswordScreen() {
  const { api } = useServices();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { form, request, submit, submitButtonProps } = useAuthForm({
    schema: passwordResetSchema,
    defaultValues: { email },
    send: (values) => api.requestPasswordResetEmail(values.email),
  });
  const isSent = request.status === 'succeeded';

  return (
    <AuthLayout header={<BackHeader />} title="Reset your password">
      <Text variant="callout" color="secondary">
        We’ll email you a link to choose a new one.
      </Text>
      <FormProvider {...form}>
        <EmailField returnKeyType="send" onSubmitEditing={submit} />
      </FormProvider>
      {request.status === 'failed' && <RequestErrorNotice error={request.error} />}
      {/* The server never says whether the address has an account. */}
      {isSent && (
        <Notice
          tone="success"
          icon="mail-open-outline"
          title="Check your inbox."
          message={`If ${request.input.email} has an account, a link is on its way.`}
        />
      )}
      <Button
        label={isSent ? 'Send again' : 'Send link'}
        variant={isSent ? 'outline' : 'primary'}
        containerStyle={{ marginTop: 6 }}
        {...submitButtonProps}
      />
      <AlternativeLink
        question={isSent ? 'Password changed?' : 'Remember it?'}
        label="Back to sign in"
        onPress={() => router.dismissTo('/welcome')}
      />
    </AuthLayout>
  );
}
