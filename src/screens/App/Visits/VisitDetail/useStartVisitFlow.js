import { faBatteryHalf } from '@fortawesome/free-solid-svg-icons/faBatteryHalf';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { useTranslation } from 'react-i18next';
import { findLocationProblem } from '@calculations/trackingState';
import { useConfirm } from '@context/ConfirmContext';
import { usePreferences } from '@context/PreferencesContext';
import { useServices } from '@context/ServicesContext';
import { useWorkspace } from '@context/WorkspaceContext';
import { useLocationPermission } from '@hooks/device/useLocationPermission';
import { useNotificationPermission } from '@hooks/device/useNotificationPermission';
import { useClosedTicketCheck } from '@hooks/records/useClosedTicketCheck';
import { useVisitProgressCommands } from '@hooks/records/useVisitProgress';
import { useVisitInterruption } from './useVisitInterruption';

/** The questions that come before and after the start of a visit, in order. The caller renders `interruptionSheet`. */
export function useStartVisitFlow(visit) {
  const { t } = useTranslation('visitDetail');
  const confirm = useConfirm();
  const { userId } = useWorkspace();
  const confirmStartOnClosedTicket = useClosedTicketCheck(visit);
  const { logger } = useServices();
  const { requestPermission: requestNotifications } = useNotificationPermission();
  const {
    batteryWarningUserIds = [],
    hasRequestedNotifications,
    hasSeenAlwaysExplanation,
    updatePreferences,
  } = usePreferences();
  const { requestForeground, requestBackground } = useLocationPermission();
  const { confirmInterruption, finishActiveVisit, interruptionSheet } = useVisitInterruption();
  const { startTravel } = useVisitProgressCommands();

  /** Resolves to whether the visit can begin. An active visit is finished last, so a declined question leaves it alone. */
  async function confirmStart({ hasDrive = false } = {}) {
    if (!(await confirmInterruption()) || !(await confirmStartOnClosedTicket())) return false;
    if (hasDrive && !(await confirmBatteryUse())) return false;
    return finishActiveVisit();
  }

  async function confirmBatteryUse() {
    if (batteryWarningUserIds.includes(userId)) return true;
    const isAccepted = await confirm({
      icon: faBatteryHalf,
      title: t('battery.title'),
      message: t('battery.message'),
      confirmLabel: t('actions.continue'),
    });
    if (isAccepted) await updatePreferences({ batteryWarningUserIds: [...batteryWarningUserIds, userId] });
    return isAccepted;
  }

  /** Reminders and Android's "Recording mileage" need the permission. Travel does not. */
  async function offerNotificationPermission() {
    if (hasRequestedNotifications) return;
    try {
      await requestNotifications();
      await updatePreferences({ hasRequestedNotifications: true });
    } catch (error) {
      logger.warn('requesting the notification permission failed', error);
    }
  }

  async function offerAlwaysPermission(permission) {
    if (hasSeenAlwaysExplanation || findLocationProblem(permission) || permission.background === 'granted') return;
    await updatePreferences({ hasSeenAlwaysExplanation: true });
    const isAccepted = await confirm({
      icon: faLocationCrosshairs,
      title: t('always.title'),
      message: t('always.message'),
      confirmLabel: t('actions.continue'),
      cancelLabel: t('notNow'),
    });
    if (isAccepted) await requestBackground();
  }

  async function runStartTravel() {
    if (!(await confirmStart({ hasDrive: true }))) return;
    const permission = await requestForeground();
    await offerNotificationPermission();
    // Travel starts first: on Android the "always" request leaves the app, and GPS cannot start in the background.
    await startTravel(visit.id);
    await offerAlwaysPermission(permission);
  }

  return { confirmStart, runStartTravel, interruptionSheet };
}
