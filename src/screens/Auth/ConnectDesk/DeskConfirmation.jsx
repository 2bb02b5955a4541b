import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { useSession } from '@context/SessionContext';
import { useLeaveDesk } from '@hooks/session/useLeaveDesk';
import { useSyncStatus } from '@hooks/sync/useSyncStatus';
import { ConnectDeskFrame } from './ConnectDeskFrame';
import { FirstSyncProgress } from './FirstSyncProgress';
import { SignedInCard } from './SignedInCard';

export function DeskConfirmation({ desk }) {
  const { t } = useTranslation('auth');
  const { enterDesk } = useSession();
  const { signOut } = useLeaveDesk();
  const { hasEssentialData } = useSyncStatus();

  return (
    <ConnectDeskFrame
      icon={faCheck}
      tone="green"
      title={t('connected.title', { desk: desk.name })}
      message={t(`connected.${desk.role}`)}
      signOut={signOut}
      footer={<Button label={t('actions.continue')} isDisabled={!hasEssentialData} onPress={enterDesk} />}
    >
      <FirstSyncProgress />
      <SignedInCard />
    </ConnectDeskFrame>
  );
}
