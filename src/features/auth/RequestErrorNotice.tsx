import { getErrorMessage } from '@/api';
import { Notice } from '@/ui';

export function RequestErrorNotice({ error }: { error: unknown }) {
  return <Notice tone="danger" icon="alert-circle-outline" message={getErrorMessage(error)} />;
}
