import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@context/WorkspaceContext';
import { showToast } from '../actions/toast';
import { useRecordNavigation } from '../actions/useRecordNavigation';
import { useFormatters } from '../formatting/useFormatters';
import { useNotificationFormatters } from '../formatting/useNotificationFormatters';
import { useOwnUnseenNotifications } from '../records/useNotifications';

/** Announces the changes that are made while the app runs, in one toast for each download, once `canShowToast`. */
export function useNotificationToasts(canShowToast) {
  const workspace = useWorkspace();
  const buildToast = useToastBuilder();
  const { data: notifications } = useOwnUnseenNotifications();
  const [launchedAt] = useState(() => workspace.getEditTime());
  const [announcedIds] = useState(() => new Set());

  const announceNewNotifications = useEffectEvent(() => {
    const added = notifications.filter(({ id, createdAt }) => createdAt >= launchedAt && !announcedIds.has(id));
    added.forEach(({ id }) => announcedIds.add(id));
    if (added.length > 0) showToast({ type: 'info', ...buildToast(added) });
  });

  useEffect(() => {
    if (notifications && canShowToast) announceNewNotifications();
  }, [notifications, canShowToast]);
}

function useToastBuilder() {
  const { t } = useTranslation('changes');
  const navigation = useNavigation();
  const { openTicket, openVisit } = useRecordNavigation();
  const { formatDayAndTime } = useFormatters();
  const { formatSubject, formatSummary } = useNotificationFormatters();
  const openChanges = () => navigation.navigate('DayChanges', undefined, { pop: true });

  return function buildToast(notifications) {
    const count = notifications.length;
    if (count > 1) return { title: t('count', { count }), message: formatSummary(notifications), onPress: openChanges };

    const [notification] = notifications;
    const { kind, visitId, ticketId, plannedStart } = notification;
    const title = t(`kind.${kind}`);
    if (!visitId) return { title, message: formatSubject(notification), onPress: () => openTicket(ticketId) };
    return {
      title,
      message: `${formatSubject(notification)} · ${formatDayAndTime(plannedStart)}`,
      onPress: kind === 'visit_assigned' ? () => openVisit(visitId) : openChanges,
    };
  };
}
