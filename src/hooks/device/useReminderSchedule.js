import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@context/PreferencesContext';
import { useServices } from '@context/ServicesContext';
import { useSession } from '@context/SessionContext';
import { createReminderFormatters } from '@formatters/display/reminderFormatters';
import { createReminderReconciler } from '@tracking/reminderReconciler';
import { useFormatters } from '../formatting/useFormatters';
import { useNotificationPermission } from './useNotificationPermission';

/** Keeps the phone's reminders in step with the open desk, and removes them while no desk is open or it is locked. */
export function useReminderSchedule() {
  const services = useServices();
  const { t } = useTranslation();
  const { formatTicketLabel, formatTime } = useFormatters();
  const { status, workspace } = useSession();
  const { areRemindersOn } = usePreferences();
  const { permission } = useNotificationPermission();
  const [reconciler] = useState(() => createReminderReconciler(services));
  const formatters = useMemo(
    () => createReminderFormatters({ t, formatTicketLabel, formatTime }),
    [t, formatTicketLabel, formatTime],
  );
  const isRequested = status === 'ready' && areRemindersOn;
  const isKnown = status !== 'loading' && (!isRequested || permission !== undefined);
  const isEnabled = isRequested && permission === 'granted';

  useEffect(() => {
    if (isKnown) return reconciler.followSource(isEnabled ? { workspace, formatters } : null);
  }, [reconciler, isKnown, isEnabled, workspace, formatters]);
}
