import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { BelowFold } from '@components/atoms/BelowFold';
import { ListRow } from '@components/molecules/ListRow';
import { Notice } from '@components/molecules/Notice';
import { RowGroup } from '@components/molecules/RowGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { OutdatedSignatureNotice } from '@components/organisms/signOff/OutdatedSignatureNotice';
import { Conflicts } from '@components/organisms/sync/Conflicts';
import { FailedChanges } from '@components/organisms/sync/FailedChanges';
import { TaskSection } from '@components/organisms/tasks/TaskSection';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useSyncNow } from '@hooks/sync/useSyncStatus';
import { SignatureSection } from '../SignOff/SignatureSection';
import { DescriptionCard } from './DescriptionCard';
import { TriageCard } from './TriageCard';
import { VisitSection } from './VisitSection';

export function OverviewTab({ ticket, customer }) {
  const { t } = useTranslation('tickets');
  const { openCustomer } = useRecordNavigation();
  const syncNow = useSyncNow();
  const isReadOnly = ticket.status === 'closed';

  return (
    <ScrollBody onRefresh={syncNow}>
      <FailedChanges scope={{ ticketId: ticket.id }} />
      <Conflicts scope={{ ticketId: ticket.id }} />
      {ticket.signatureId && <OutdatedSignatureNotice ticketId={ticket.id} />}
      {isReadOnly && <Notice type="neutral" icon={faLock} message={t('detail.closedNotice')} />}
      <TriageCard ticket={ticket} isReadOnly={isReadOnly} />
      <DescriptionCard ticket={ticket} />
      <SignatureSection ticket={ticket} />
      <TaskSection ticketId={ticket.id} isReadOnly={isReadOnly} />
      <BelowFold>
        <VisitSection ticketId={ticket.id} isReadOnly={isReadOnly} />
        {customer && (
          <>
            <SectionHeader title={t('words.customer')} />
            <RowGroup>
              <ListRow
                icon={faBuilding}
                title={customer.name}
                subtitle={customer.address}
                onPress={() => openCustomer(customer.id)}
              />
            </RowGroup>
          </>
        )}
      </BelowFold>
    </ScrollBody>
  );
}
