import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { ReportRecipientsSheet } from '@components/organisms/signOff/ReportRecipientsSheet';
import { useRecipientStates, useReportDeliveryCommands } from '@hooks/records/useReportDeliveries';
import { useIsDownloaded } from '@hooks/sync/useSyncStatus';
import { RecipientRow } from './RecipientRow';

const RESOURCES = ['report-deliveries'];

/** Whom a signature's report was mailed to, and the actions that mail it again. */
export function ReportMailCard({ signature, customerId }) {
  const { t } = useTranslation('reportMail');
  const { data: states, error, refetch } = useRecipientStates(signature);
  const isDownloaded = useIsDownloaded(RESOURCES);
  const { sendReport } = useReportDeliveryCommands();
  const [isChoosing, setIsChoosing] = useState(false);

  if (error) return <ErrorNotice error={error} onRetry={refetch} />;
  if (!states || (signature.isRefused && states.length === 0)) return null;

  const hasRecipients = states.length > 0;
  return (
    <>
      <SectionHeader title={t('title')} />
      <RowGroup>
        {states.map((state) => (
          <RecipientRow
            key={state.recipient}
            state={state}
            onSendAgain={() => sendReport(signature, [state.recipient])}
          />
        ))}
        {!signature.isRefused && (
          <ListRow
            icon={faPaperPlane}
            title={t(hasRecipients ? 'sendToOther' : 'sendFirst')}
            titleColor="primary"
            subtitle={!hasRecipients && isDownloaded && t('notMailed')}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </RowGroup>
      {isChoosing && (
        <ReportRecipientsSheet
          customerId={customerId}
          isRequired
          submitLabel={t('send')}
          submitIcon={faPaperPlane}
          onSave={(recipients) => sendReport(signature, recipients)}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
