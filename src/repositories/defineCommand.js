/**
 * Makes `command` run under the workspace's lock, so that it checks records and enqueues in one step, and a second tap
 * sees the first one's result. A command that calls another with the workspace that it was given keeps the lock.
 * Waiting for the user, GPS or the network belongs before a command, because every other command waits for this one.
 *
 * @template {(workspace: import('@sync/workspace').Workspace, ...commandArguments: any[]) => unknown} Command
 * @param {Command} command
 * @returns {Command}
 */
export function defineCommand(command) {
  return async (workspace, ...commandArguments) => {
    if (workspace.isLockHeld) return command(workspace, ...commandArguments);
    // eslint-disable-next-line no-restricted-syntax -- this is the one place
    return workspace.runExclusive(() => command({ ...workspace, isLockHeld: true }, ...commandArguments));
  };
}
