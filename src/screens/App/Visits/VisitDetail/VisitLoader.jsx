import { useTranslation } from 'react-i18next';

import { SkeletonList } from '@components/molecules/SkeletonList';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { useIsDownloaded } from '@hooks/useSyncStatus';
import { useRecord } from '@hooks/useWorkspaceQuery';

/** Renders `children(visit)`, or a screen with the loading, error or unavailable state. */
export function VisitLoader({ visitId, children }) {
  const { t } = useTranslation();
  const visitQuery = useRecord('visits', visitId);
  const areVisitsDownloaded = useIsDownloaded(['visits']);

  if (visitQuery.data) return children(visitQuery.data);
  return (
    <Screen title={t('words.visit')}>
      {areVisitsDownloaded ? <QueryState query={visitQuery} /> : <SkeletonList />}
    </Screen>
  );
}
