import { faSignature } from '@fortawesome/free-solid-svg-icons/faSignature';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { useSignatures } from '@hooks/records/useSignatures';
import { ShareReportButton } from './ShareReportButton';

/** Ticket Detail's main action: Sign-off, or the service report once the ticket is signed. */
export function SignOffButton({ ticket }) {
  const { t } = useTranslation('signOff');
  const navigation = useNavigation();

  if (ticket.status === 'resolved' && ticket.signatureId) {
    return <ReportButton ticket={ticket} />;
  }
  return (
    <Button
      icon={faSignature}
      label={t('ticketAction.signOff')}
      onPress={() => navigation.navigate('SignOff', { ticketId: ticket.id })}
    />
  );
}

function ReportButton({ ticket }) {
  const { t } = useTranslation('signOff');
  const signature = useSignatures(ticket.id).data?.find(({ id }) => id === ticket.signatureId);

  return (
    <ShareReportButton
      label={t('ticketAction.report')}
      aria-label={t('report.share')}
      signature={signature}
      isDisabled={!signature}
    />
  );
}
