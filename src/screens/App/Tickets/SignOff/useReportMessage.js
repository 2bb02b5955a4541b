import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '@hooks/sync/useSyncStatus';

/** Says what will be mailed, given where the signature is now. */
export function useReportMessage({ signature, reportRecipients, technicianName }) {
  const { t } = useTranslation('signOff');
  const { isOnline } = useSyncStatus();

  function getState() {
    if (reportRecipients.length === 0) return 'none';
    if (signature?.isRefused) return 'held';
    return signature?.syncState === 'pending' && !isOnline ? 'offline' : 'queued';
  }

  return t(`thankYou.report.${getState()}`, { addresses: reportRecipients.join(', '), name: technicianName });
}
