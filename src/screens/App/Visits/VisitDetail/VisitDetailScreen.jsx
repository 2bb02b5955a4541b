import { VisitDetail } from './VisitDetail';
import { VisitLoader } from './VisitLoader';

export function VisitDetailScreen({ route }) {
  return (
    <VisitLoader visitId={route.params.visitId}>{(visit) => <VisitDetail key={visit.id} visit={visit} />}</VisitLoader>
  );
}
