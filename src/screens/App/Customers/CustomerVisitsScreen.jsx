import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';
import { IncompleteListNotice } from '@components/molecules/IncompleteListNotice';
import { RowGroup } from '@components/molecules/RowGroup';
import { List } from '@components/organisms/List';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { VisitRow } from '@components/organisms/VisitRow';
import { useCustomerVisits } from '@hooks/records/useVisits';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { useIsDownloaded, useSyncNow } from '@hooks/sync/useSyncStatus';

export function CustomerVisitsScreen({ navigation, route }) {
  const { customerId } = route.params;
  const { t } = useTranslation('customers');
  const customer = useRecord('customers', customerId).data;
  const visitsQuery = useCustomerVisits(customerId);
  const isDownloaded = useIsDownloaded(['visits']);
  const syncNow = useSyncNow();

  return (
    <Screen title={t('tabs.visits')} subtitle={customer?.name}>
      <QueryState query={visitsQuery}>
        {(visits) => (
          <List
            data={visits}
            renderItem={renderVisit}
            header={isDownloaded ? null : <IncompleteListNotice />}
            onRefresh={syncNow}
            emptyState={
              <EmptyState
                icon={faRoute}
                title={t('visits.none')}
                actionLabel={t('detail.newVisit')}
                actionIcon={faPlus}
                onAction={() => navigation.navigate('VisitEdit', { customerId })}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

function renderVisit({ item: visit }) {
  return (
    <RowGroup>
      <VisitRow visit={visit} />
    </RowGroup>
  );
}
