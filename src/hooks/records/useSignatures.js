import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { buildServiceReport } from '@formatters/reports/serviceReport';
import { readImageBase64 } from '@repositories/mediaRepository';
import {
  findOutdatedSignature,
  getSignOffDraft,
  listSignatures,
  signOffTicket,
  startSignOff,
  WORK_SUMMARY_RESOURCES,
} from '@repositories/signatureRepository';
import { useFormatters } from '../formatting/useFormatters';
import { useIsDownloaded } from '../sync/useSyncStatus';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

/** Newest first. */
export function useSignatures(ticketId) {
  return useWorkspaceQuery({
    queryKey: ['signatures', ticketId],
    resources: ['signatures', 'tickets'],
    read: (workspace) => listSignatures(workspace, ticketId),
  });
}

/** `data` is null while the ticket's work is what was signed, or without `ticketId`. */
export function useOutdatedSignature(ticketId) {
  return useWorkspaceQuery({
    queryKey: ['outdatedSignature', ticketId],
    resources: [...WORK_SUMMARY_RESOURCES, 'signatures'],
    read: (workspace) => findOutdatedSignature(workspace, ticketId),
  });
}

/** Follows every change, so it is for the technician's review. The customer signs the result of `startSignOff`. */
export function useSignOffDraft(ticketId) {
  return useWorkspaceQuery({
    queryKey: ['signOffDraft', ticketId],
    resources: [...WORK_SUMMARY_RESOURCES, 'desk-settings', 'sites', 'signatures'],
    read: (workspace) => getSignOffDraft(workspace, ticketId),
  });
}

export function useIsWorkDownloaded() {
  return useIsDownloaded(WORK_SUMMARY_RESOURCES);
}

/** Returns an async function that makes a signature's PDF report and opens the share sheet. */
export function useShareServiceReport() {
  const { t } = useTranslation('signOff');
  const formatters = useFormatters();
  const { documentSharing } = useServices();
  const readImage = useWorkspaceCommand(readImageBase64);

  return async function shareServiceReport(signature) {
    const imageBase64 = await readImage(signature.imageKey, 'signature');
    await documentSharing.sharePdf(buildServiceReport({ signature, imageBase64, t, formatters }));
  };
}

export function useSignatureCommands() {
  return {
    startSignOff: useWorkspaceCommand(startSignOff),
    signOffTicket: useWorkspaceCommand(signOffTicket),
  };
}
