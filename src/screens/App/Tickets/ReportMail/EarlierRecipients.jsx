import { useTranslation } from 'react-i18next';
import { Text } from '@components/atoms/Text';
import { formatEmail } from '@formatters/display/emailText';
import { useRecipientStates } from '@hooks/records/useReportDeliveries';

/** Names who got the report of a signature that is no longer the current one. */
export function EarlierRecipients({ signature }) {
  const { t } = useTranslation('reportMail');
  const { data: states = [] } = useRecipientStates(signature);
  const addresses = states.filter(({ status }) => status === 'sent').map(({ recipient }) => formatEmail(recipient));

  if (addresses.length === 0) return null;
  return (
    <Text variant="secondary" color="onSurfaceSubtle">
      {t('mailedTo', { recipients: addresses.join(', ') })}
    </Text>
  );
}
