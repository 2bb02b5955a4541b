import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { UnsentWorkCard } from '@components/organisms/sync/UnsentWorkCard';
import { useSession } from '@context/SessionContext';
import { useAction } from '@hooks/actions/useAction';
import { ConnectDeskFrame } from './ConnectDeskFrame';
import { SignedInCard } from './SignedInCard';

/** Tells the user that `desk` has removed them. Unsent work that they keep is offered again on the desk form. */
export function RemovalNotice({ desk }) {
  const { t } = useTranslation('auth');
  const session = useSession();
  const signOut = useAction(session.signOut);
  const dismiss = useAction(session.dismissRemovedDesk);

  return (
    <ConnectDeskFrame
      icon={faUserSlash}
      tone="amber"
      title={t('removed.title', { desk: desk.name })}
      message={t('removed.message')}
      signOut={signOut}
      footer={<Button variant="tonal" label={t('removed.dismiss')} onPress={dismiss.runAction} />}
    >
      <UnsentWorkCard desk={desk} message={t('unsentWork.removedDesk')} />
      <SignedInCard />
    </ConnectDeskFrame>
  );
}
