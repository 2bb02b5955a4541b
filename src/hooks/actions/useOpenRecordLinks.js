import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordLink } from '@context/RecordLinkContext';
import { useWorkspace } from '@context/WorkspaceContext';
import { resolveRecordLink } from '@repositories/recordLinkRepository';
import { hideToast, showToast } from './toast';
import { useRecordNavigation } from './useRecordNavigation';

const MISSING_OUTCOMES = ['notDownloaded', 'unavailable'];

/**
 * Opens the record of the pending link, once `canNavigate`. An open form stays below it, with its input.
 * A record that the phone lacks is downloaded first.
 */
export function useOpenRecordLinks(canNavigate) {
  const { t } = useTranslation('changes');
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const { openTicket, openVisit } = useRecordNavigation();
  const { pendingLink, clearPendingLink } = useRecordLink();
  const [syncedLink, setSyncedLink] = useState(null);
  const hasSynced = syncedLink === pendingLink;

  const showOutcome = useEffectEvent((link, outcome) => {
    clearPendingLink();
    if (hasSynced) hideToast();
    if (outcome === 'record') (link.resource === 'visits' ? openVisit : openTicket)(link.recordId);
    else if (outcome === 'notification') navigation.navigate('DayChanges', undefined, { pop: true });
    else showToast({ type: 'info', message: t(`link.${outcome}`, { context: link.resource }) });
  });

  useEffect(() => {
    if (!pendingLink || !canNavigate) return undefined;
    let isCurrent = true;

    async function followLink() {
      const outcome = await resolveRecordLink(workspace, pendingLink);
      if (!isCurrent) return;
      if (hasSynced || !MISSING_OUTCOMES.includes(outcome)) {
        showOutcome(pendingLink, outcome);
        return;
      }
      showToast({ type: 'info', message: t('link.downloading') });
      await workspace.sync.syncNow();
      if (isCurrent) setSyncedLink(pendingLink);
    }

    followLink().catch((error) => {
      workspace.services.logger.warn('opening a record link failed', error);
      if (isCurrent) showOutcome(pendingLink, 'notDownloaded');
    });
    return () => {
      isCurrent = false;
    };
  }, [pendingLink, canNavigate, hasSynced, workspace, t]);
}
