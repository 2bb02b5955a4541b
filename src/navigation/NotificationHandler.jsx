import { useNavigationState } from '@react-navigation/native';
import { useContext } from 'react';
import { HasOverlayContext } from '@components/organisms/overlays/OverlayPortal';
import { useOpenRecordLinks } from '@hooks/actions/useOpenRecordLinks';
import { useMarkOpenRecordSeen } from '@hooks/records/useMarkOpenRecordSeen';
import { useIsDeskVisible } from '@hooks/session/useIsDeskVisible';
import { useNotificationToasts } from '@hooks/sync/useNotificationToasts';

const RECORD_PARAMETERS = { VisitDetail: 'visitId', TicketDetail: 'ticketId' };

/** Follows the stack of screens for notifications and links. It is a component, so that the tabs do not render again. */
export function NotificationHandler() {
  const routes = useNavigationState((state) => state.routes);
  const isDeskVisible = useIsDeskVisible();
  const hasOverlay = useContext(HasOverlayContext);
  const { name, params } = routes.at(-1);
  // During a sign-off the customer holds the phone.
  const canInterrupt = isDeskVisible && !routes.some((route) => route.name === 'SignOff');

  useMarkOpenRecordSeen(isDeskVisible && name in RECORD_PARAMETERS ? params[RECORD_PARAMETERS[name]] : undefined);
  useNotificationToasts(canInterrupt && name !== 'DayChanges');
  // A sheet would stay above the record's screen.
  useOpenRecordLinks(canInterrupt && !hasOverlay);
  return null;
}
