import { faArrowRightFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowRightFromBracket';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmContext';
import { useServices } from '@context/ServicesContext';
import { useSession } from '@context/SessionContext';
import { showToast } from '../actions/toast';
import { useAction } from '../actions/useAction';
import { useOpenDeskActivity } from './useOpenDeskActivity';

/** Returns the actions `signOut` and `disconnect`. Each first asks, naming the unsent changes and the active visit. */
export function useLeaveDesk() {
  const { t } = useTranslation('more');
  const confirm = useConfirm();
  const { connectivityService } = useServices();
  const { desk, signOut, disconnectDesk } = useSession();
  const { unsentCount, activeVisit, customerName } = useOpenDeskActivity();
  const unlinking = useAction(disconnectDesk);

  function confirmLeaving(action, icon) {
    const paragraphs = [
      unsentCount > 0 && t(`${action}.unsent`, { count: unsentCount }),
      activeVisit && t(`activeVisit.${activeVisit.status}`, { customer: customerName }),
      t(`${action}.message`, { desk: desk.name, identifier: desk.identifier }),
    ];
    return confirm({
      icon,
      title: t(`${action}.question`),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: true,
    });
  }

  async function confirmAndSignOut() {
    if (await confirmLeaving('signOut', faArrowRightFromBracket)) await signOut();
  }

  async function confirmAndDisconnect() {
    // The link is stored on the server, so only signing out works offline.
    if (!connectivityService.isOnline()) showToast({ type: 'info', message: t('disconnect.offline') });
    else if (await confirmLeaving('disconnect', faLinkSlash)) await unlinking.runAction();
  }

  return {
    signOut: useAction(confirmAndSignOut),
    disconnect: useAction(confirmAndDisconnect),
    isDisconnecting: unlinking.isRunning,
  };
}
