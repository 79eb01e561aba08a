import { getErrorMessage } from '@/api';
import { useAsyncAction } from '@/lib/useAsyncAction';
import { useServices } from '@/services';
import { Notice, Text, TextButton } from '@/ui';

export function UnverifiedEmailNotice({ email }: { email: string }) {
  const { api } = useServices();
  const resend = useAsyncAction(() => api.requestVerificationEmail(email));

  if (resend.status === 'succeeded') {
    return (
      <Notice
        tone="success"
        icon="mail-open-outline"
        title="New link sent."
        message={`Look for it at ${email}, and in your spam folder.`}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="mail-unread-outline"
      title="Confirm your email address."
      message={`We sent a link to ${email}.`}
    >
      {resend.status === 'failed' && (
        <Text role="alert" variant="subhead" weight="semibold" color="warning" className="mt-2">
          {getErrorMessage(resend.error)}
        </Text>
      )}
      <TextButton
        label="Resend link"
        color="primary"
        disabled={resend.status === 'pending'}
        containerStyle={{ marginTop: -4, marginBottom: -10 }}
        onPress={() => resend.run()}
      />
    </Notice>
  );
}
