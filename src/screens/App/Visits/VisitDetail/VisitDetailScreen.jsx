import { useTranslation } from 'react-i18next';
import { RecordLoader } from '@components/organisms/RecordLoader';
import { FailedChanges } from '@components/organisms/sync/FailedChanges';
import { useFailedChanges } from '@hooks/sync/useOperationQueue';
import { VisitDetail } from './VisitDetail';

export function VisitDetailScreen({ route }) {
  const { t } = useTranslation();
  const { visitId } = route.params;
  const hasFailedChanges = useFailedChanges({ visitId }).length > 0;

  return (
    <RecordLoader
      resource="visits"
      recordId={visitId}
      title={t('words.visit')}
      unavailableState={hasFailedChanges ? <FailedChanges scope={{ visitId }} /> : undefined}
    >
      {(visit) => <VisitDetail key={visit.id} visit={visit} />}
    </RecordLoader>
  );
}
