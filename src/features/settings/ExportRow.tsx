import { format } from 'date-fns/format';

import { getErrorMessage, hasErrorCode } from '@/api';
import { useAsyncAction } from '@/lib/useAsyncAction';
import { useServices } from '@/services';
import { useAppDispatch } from '@/store';
import { callApi } from '@/sync';
import { useShowToast } from '@/ui';

import { SettingsRow } from './SettingsRow';

export function ExportRow() {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { shareFile } = useServices();

  const dataExport = useAsyncAction(async () => {
    try {
      const accountData = await dispatch(callApi((api) => api.exportAccount()));
      await shareFile({
        name: `rendita-data-${format(new Date(), 'yyyy-MM-dd')}.json`,
        mimeType: 'application/json',
        text: JSON.stringify(accountData, null, 2),
      });
    } catch (error) {
      // Welcome explains the end of a session.
      if (hasErrorCode(error, 'unauthenticated', 'account_deleted')) return;
      showToast({ message: getErrorMessage(error) });
    }
  });

  return (
    <SettingsRow
      icon="download-outline"
      label="Export my data"
      kind="action"
      isLoading={dataExport.status === 'pending'}
      onPress={() => dataExport.run()}
    />
  );
}
