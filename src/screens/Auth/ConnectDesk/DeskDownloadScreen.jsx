import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { useSession } from '@context/SessionContext';
import { useLeaveDesk } from '@hooks/session/useLeaveDesk';
import { useSyncStatus } from '@hooks/sync/useSyncStatus';
import { ConnectDeskFrame } from './ConnectDeskFrame';
import { FirstSyncProgress } from './FirstSyncProgress';
import { SignedInCard } from './SignedInCard';

/** Covers the desk's open screens after a sign-in, until the records that a revocation deleted are back. */
export function DeskDownloadScreen() {
  const { t } = useTranslation('auth');
  const { desk, enterDesk } = useSession();
  const { signOut } = useLeaveDesk();
  const { hasEssentialData, isFirstSyncComplete } = useSyncStatus();

  useEffect(() => {
    if (isFirstSyncComplete) enterDesk();
  }, [isFirstSyncComplete, enterDesk]);

  return (
    <ConnectDeskFrame
      icon={faCloudArrowDown}
      title={t('download.title')}
      message={t('download.message', { desk: desk.name })}
      signOut={signOut}
      footer={<Button label={t('actions.continue')} isDisabled={!hasEssentialData} onPress={enterDesk} />}
    >
      <FirstSyncProgress />
      <SignedInCard />
    </ConnectDeskFrame>
  );
}
