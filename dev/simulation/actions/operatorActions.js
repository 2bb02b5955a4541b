import { assertIsPossible } from '../recordChoice';

/** The member's phones go on working until they learn of it. */
export async function removeMember({ desk, phone }) {
  assertIsPossible(phone.member !== desk.manager);
  await desk.removeMember(phone.member);
}

export async function takeBackup({ server, runLog, backups }) {
  await runLog.runWithoutRequests(async () => {
    backups.latest = { backup: await server.createBackup(), forgetLaterCommits: runLog.markBackup() };
  });
}

export async function restoreBackup({ server, runLog, backups }) {
  assertIsPossible(backups.latest);
  await runLog.runWithoutRequests(async () => {
    await server.restoreBackup(backups.latest.backup);
    backups.latest.forgetLaterCommits();
  });
  backups.latest = null;
}
