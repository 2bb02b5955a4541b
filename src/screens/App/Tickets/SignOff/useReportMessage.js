import { useTranslation } from 'react-i18next';
import { useRecipientStates } from '@hooks/records/useReportDeliveries';
import { useSyncStatus } from '@hooks/sync/useSyncStatus';

/** Says what will be mailed to `reportRecipients`, given where the signature and its mails are now. */
export function useReportMessage({ signature, reportRecipients, technicianName }) {
  const { t } = useTranslation('signOff');
  const { isOnline } = useSyncStatus();
  const { data: recipientStates = [] } = useRecipientStates(signature);
  const failedRecipients = recipientStates
    .filter(({ status }) => status === 'failed')
    .map(({ recipient }) => recipient);

  function formatMessage(state, recipients = reportRecipients) {
    return t(`thankYou.report.${state}`, { addresses: recipients.join(', '), name: technicianName });
  }

  if (reportRecipients.length === 0) return formatMessage('none');
  if (failedRecipients.length > 0) return formatMessage('failed', failedRecipients);
  if (signature.isRefused) return formatMessage('held');
  return formatMessage(signature.syncState === 'pending' && !isOnline ? 'offline' : 'queued');
}
