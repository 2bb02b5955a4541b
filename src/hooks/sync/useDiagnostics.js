import { shareDiagnostics } from '@repositories/diagnosticsRepository';
import { useWorkspaceCommand } from '../records/useWorkspaceQuery';

export function useShareDiagnostics() {
  return useWorkspaceCommand(shareDiagnostics);
}
