import { keepPreviousData } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmContext';
import { useSession } from '@context/SessionContext';
import { exportWorkLog, getWorkLog, refreshWorkLog, WORK_LOG_RESOURCES } from '@repositories/workLogRepository';
import { useToday } from '../device/useToday';
import { useFormatters } from '../formatting/useFormatters';
import { useIsDownloaded } from '../sync/useSyncStatus';
import { useScreenQuery } from './useScreenQuery';
import { useWorkspaceCommand } from './useWorkspaceQuery';

/** @param {import('@waydesk/domain').WorkLogFilter} filter */
export function useWorkLog(filter) {
  return useScreenQuery({ ...buildWorkLogQuery(filter, useToday()), placeholderData: keepPreviousData });
}

/** `today` is part of the key, because it decides which work is dated in the future. */
export function buildWorkLogQuery(filter, today) {
  return {
    queryKey: ['workLog', filter, today],
    resources: WORK_LOG_RESOURCES,
    read: (workspace) => getWorkLog(workspace, filter),
    isRetained: true,
  };
}

export function useIsWorkLogComplete() {
  return useIsDownloaded(WORK_LOG_RESOURCES);
}

/** Returns the function that shares the CSV file of a filter. It syncs first, and asks if that fails. */
export function useExportWorkLog() {
  const { t } = useTranslation();
  const { distanceUnit, convertFromKm, formatDayAndTime } = useFormatters();
  const { currency } = useSession().desk;
  // Excel reads numbers by the system's region settings, whichever language is chosen in the app.
  const [{ decimalSeparator }] = useLocales();
  const confirm = useConfirm();
  const refreshRecords = useWorkspaceCommand(refreshWorkLog);
  const exportWithFormat = useWorkspaceCommand(exportWorkLog);
  const format = { t, decimalSeparator: decimalSeparator === ',' ? ',' : '.', currency, distanceUnit, convertFromKm };

  function confirmStaleExport(lastSyncedAt) {
    return confirm({
      title: t('workLog:stale.exportTitle'),
      message: t('workLog:stale.exportMessage', { time: formatDayAndTime(lastSyncedAt) }),
      confirmLabel: t('workLog:stale.exportAnyway'),
    });
  }

  return async (filter) => {
    const { isStale, lastSyncedAt } = await refreshRecords();
    if (isStale && !(await confirmStaleExport(lastSyncedAt))) return;
    await exportWithFormat(filter, format);
  };
}
