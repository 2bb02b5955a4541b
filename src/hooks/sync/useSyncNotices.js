import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@context/WorkspaceContext';
import { getChangeSubject } from '@repositories/changeSubjectRepository';
import { isUserWork } from '@sync/operation';
import { showToast } from '../actions/toast';
import { useRecordNavigation } from '../actions/useRecordNavigation';
import { useChangeFormatters } from '../formatting/useChangeFormatters';
import { useFormatters } from '../formatting/useFormatters';

/** Shows assignments, refusals and full storage as toasts. They wait while a customer holds the phone to sign. */
export function useSyncNotices() {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const buildToast = useToastBuilder();
  const showNotice = useEffectEvent(async (notice) => {
    try {
      const toast = await buildToast(notice);
      if (toast) showToast(toast);
    } catch (error) {
      // Notices are informational, so one whose record cannot be read is dropped.
      workspace.services.logger.warn('building a sync notice failed', error);
    }
  });

  useEffect(() => {
    let heldNotices = [];

    function showHeldNotices() {
      if (navigation.getState().routes.some(({ name }) => name === 'SignOff')) return;
      heldNotices.forEach((notice) => showNotice(notice));
      heldNotices = [];
    }

    const unsubscribeFromNotices = workspace.sync.subscribeToNotices((notice) => {
      heldNotices.push(notice);
      showHeldNotices();
    });
    const unsubscribeFromNavigation = navigation.addListener('state', showHeldNotices);
    return () => {
      unsubscribeFromNotices();
      unsubscribeFromNavigation();
    };
  }, [navigation, workspace]);
}

function useToastBuilder() {
  const { t } = useTranslation('sync');
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const { openTicket, openVisit } = useRecordNavigation();
  const { formatDayAndTime, formatTicketLabel } = useFormatters();
  const { formatChangeTitle } = useChangeFormatters();

  async function buildTicketToast(ticketId) {
    const ticket = await workspace.records.getRecord('tickets', ticketId);
    if (!ticket) return null;
    const onPress = () => openTicket(ticketId);
    return { type: 'info', title: t('notice.ticketAssigned'), message: formatTicketLabel(ticket), onPress };
  }

  async function buildVisitToast(visitId) {
    const visit = await workspace.records.getRecord('visits', visitId);
    if (!visit) return null;
    const customer = await workspace.records.getRecord('customers', visit.customerId);
    const message = [customer?.name, formatDayAndTime(visit.plannedStart)].filter(Boolean).join(' · ');
    const onPress = () => openVisit(visitId);
    return { type: 'info', title: t('notice.visitAssigned'), message, onPress };
  }

  return async function buildToast({ type, ticketId, visitId, operation }) {
    if (type === 'ticket_assigned') return buildTicketToast(ticketId);
    if (type === 'visit_assigned') return buildVisitToast(visitId);
    const onPress = () => navigation.navigate('Sync');
    if (type === 'storage_full') {
      return { type: 'info', title: t('storageFull.title'), message: t('storageFull.toast'), onPress };
    }
    if (!isUserWork(operation)) return null;
    const message = formatChangeTitle(operation, await getChangeSubject(workspace, operation));
    return { type: 'error', title: t('notice.failed'), message, onPress };
  };
}
