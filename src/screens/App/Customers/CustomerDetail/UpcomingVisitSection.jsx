import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isVisitFinished } from '@calculations/visitOrder';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { SectionRows } from '@components/organisms/SectionRows';
import { VisitRow } from '@components/organisms/VisitRow';
import { useCustomerVisits } from '@hooks/records/useVisits';

const MAX_VISIT_COUNT = 4;

export function UpcomingVisitSection({ customerId }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const visitsQuery = useCustomerVisits(customerId);
  const shownVisits = visitsQuery.data?.filter((visit) => !isVisitFinished(visit)).slice(0, MAX_VISIT_COUNT);
  const hasMoreVisits = visitsQuery.data?.length > shownVisits?.length;

  return (
    <>
      <SectionHeader
        title={t('visits.upcoming')}
        actionLabel={t('visits.seeAll')}
        onAction={hasMoreVisits ? () => navigation.navigate('CustomerVisits', { customerId }) : undefined}
      />
      <SectionRows
        query={{ ...visitsQuery, data: shownVisits }}
        resource="visits"
        emptyIcon={faRoute}
        emptyMessage={t('visits.empty')}
        renderRow={(visit) => <VisitRow key={visit.id} visit={visit} />}
      />
    </>
  );
}
