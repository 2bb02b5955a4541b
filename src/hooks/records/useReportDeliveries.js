import { listRecipientStates, sendReport } from '@repositories/reportDeliveryRepository';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

export function useRecipientStates(signature) {
  return useWorkspaceQuery({
    queryKey: ['recipientStates', signature.id, signature.syncState],
    resources: ['report-deliveries'],
    read: (workspace) => listRecipientStates(workspace, signature),
    // The rows stay on screen while a signature that has just been sent is read again.
    placeholderData: (previousStates) => previousStates,
  });
}

export function useReportDeliveryCommands() {
  return { sendReport: useWorkspaceCommand(sendReport) };
}
