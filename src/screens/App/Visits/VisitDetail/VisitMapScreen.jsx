import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { useTranslation } from 'react-i18next';
import { getVisitPin } from '@calculations/sitePin';
import { Button } from '@components/atoms/Button';
import { RecordLoader } from '@components/organisms/RecordLoader';
import { Screen } from '@components/organisms/Screen';
import { useTrack } from '@hooks/records/useVisitTracking';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { SiteMap } from '@map/SiteMap';
import { useOpenInMaps } from './useOpenInMaps';

export function VisitMapScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RecordLoader resource="visits" recordId={route.params.visitId} title={t('words.visit')}>
      {(visit) => <VisitMap visit={visit} />}
    </RecordLoader>
  );
}

function VisitMap({ visit }) {
  const { t } = useTranslation('visitDetail');
  const { data: customer } = useRecord('customers', visit.customerId);
  const track = useTrack(visit);
  const openInMaps = useOpenInMaps(visit);

  return (
    <Screen
      title={customer?.name ?? t('words.visit')}
      subtitle={visit.address}
      footer={openInMaps && <Button icon={faDiamondTurnRight} label={t('openInMaps')} onPress={openInMaps} />}
    >
      <SiteMap pin={getVisitPin(visit)} path={track?.path} address={visit.address} isInteractive />
    </Screen>
  );
}
