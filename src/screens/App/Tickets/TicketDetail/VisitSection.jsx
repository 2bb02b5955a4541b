import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { SectionRows } from '@components/organisms/SectionRows';
import { VisitRow } from '@components/organisms/VisitRow';
import { useTicketVisits } from '@hooks/records/useVisits';

export function VisitSection({ ticketId, isReadOnly }) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const visitsQuery = useTicketVisits(ticketId);

  return (
    <>
      <SectionHeader
        title={t('tabs.visits')}
        actionLabel={t('visits.schedule')}
        onAction={isReadOnly ? undefined : () => navigation.navigate('VisitEdit', { ticketId })}
      />
      <SectionRows
        query={visitsQuery}
        resource="visits"
        emptyIcon={faRoute}
        emptyMessage={t('visits.empty')}
        renderRow={(visit) => <VisitRow key={visit.id} visit={visit} />}
      />
    </>
  );
}
