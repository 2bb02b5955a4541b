import { shareDiagnostics } from '@repositories/diagnosticsRepository';
import { useWorkspaceCommand } from './useWorkspaceQuery';

export function useShareDiagnostics() {
  return useWorkspaceCommand(shareDiagnostics);
}
