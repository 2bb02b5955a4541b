import { useTranslation } from 'react-i18next';
import { RecordLoader } from '@components/organisms/RecordLoader';
import { VisitDetail } from './VisitDetail';

export function VisitDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RecordLoader resource="visits" recordId={route.params.visitId} title={t('words.visit')}>
      {(visit) => <VisitDetail key={visit.id} visit={visit} />}
    </RecordLoader>
  );
}
