import { string } from 'yup';
import { useWorkspace } from '@context/WorkspaceContext';
import { createMessage } from '@formatters/input/inputSchemas';
import { isStartInFuture } from '@waydesk/domain';

/** Returns the schema of a time entry's start. `storedStart` always passes, so that such an entry can be edited. */
export function useTimeEntryStartSchema(storedStart) {
  const workspace = useWorkspace();

  function isStartAccepted(start) {
    const serverTimeMs = Date.parse(workspace.getEditTime());
    const phoneTimeMs = Date.parse(workspace.getCurrentTime());
    return start === storedStart || !isStartInFuture(start, { serverTimeMs, phoneTimeMs });
  }

  return string().test('future', createMessage('entries:time.startInFuture'), isStartAccepted);
}
