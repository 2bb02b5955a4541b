import {
  findOutdatedSignature,
  getSignOffDraft,
  listSignatures,
  signOffTicket,
  startSignOff,
  WORK_SUMMARY_RESOURCES,
} from '@repositories/signatureRepository';
import { useIsDownloaded } from '../sync/useSyncStatus';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

/** Newest first. */
export function useSignatures(ticketId) {
  return useWorkspaceQuery(buildSignaturesQuery(ticketId));
}

export function buildSignaturesQuery(ticketId) {
  return {
    queryKey: ['signatures', ticketId],
    resources: ['signatures', 'tickets'],
    read: (workspace) => listSignatures(workspace, ticketId),
    isRetained: true,
  };
}

/** `data` is null while the ticket's work is what was signed, or without `ticketId`. */
export function useOutdatedSignature(ticketId) {
  return useWorkspaceQuery(buildOutdatedSignatureQuery(ticketId));
}

export function buildOutdatedSignatureQuery(ticketId) {
  return {
    queryKey: ['outdatedSignature', ticketId],
    resources: [...WORK_SUMMARY_RESOURCES, 'signatures'],
    read: (workspace) => findOutdatedSignature(workspace, ticketId),
    isRetained: true,
  };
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

export function useSignatureCommands() {
  return {
    startSignOff: useWorkspaceCommand(startSignOff),
    signOffTicket: useWorkspaceCommand(signOffTicket),
  };
}
