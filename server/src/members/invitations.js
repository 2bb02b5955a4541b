import PQueue from 'p-queue';
import { getDeskSettings } from '../desk-settings/sql.js';
import { buildInvitationMail } from '../mail/messages.js';

// Some mail providers refuse a fourth concurrent connection.
const MAIL_CONCURRENCY = 3;
// Below the 60 s after which the connection of the waiting browser is closed.
const TOTAL_TIMEOUT_MS = 45_000;

/**
 * The members exist by now, so a mail that fails is reported and not thrown.
 * @returns {Promise<{ member: object, error: Error }[]>} the invitations that were not sent
 */
export async function sendInvitations({ pool, mailer, publicUrl }, desk, members) {
  const settings = await getDeskSettings(pool, desk.id);
  const dashboardUrl = publicUrl && `${publicUrl}/dashboard`;
  const queue = new PQueue({ concurrency: MAIL_CONCURRENCY });
  const signal = AbortSignal.timeout(TOTAL_TIMEOUT_MS);

  const results = await Promise.allSettled(
    members.map((member) =>
      queue.add(() => mailer.sendMail(buildInvitationMail({ member, desk, settings, dashboardUrl })), { signal }),
    ),
  );
  return results.flatMap(({ status, reason }, index) =>
    status === 'rejected' ? [{ member: members[index], error: reason }] : [],
  );
}
