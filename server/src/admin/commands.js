import { findUserByEmail } from '../auth/codeSql.js';
import { resolveAccountEmail } from '../auth/email.js';
import { revokeAllSessions, revokeUserSessions } from '../auth/sessions.js';
import { readMailConfig } from '../config.js';
import { createMailer } from '../mail/mailer.js';
import { sendInvitations } from '../members/invitations.js';
import { listDeskMembers } from '../members/sql.js';
import { createDesk, getDeskByIdentifier, invalidateCaches } from './desks.js';
import { addMember, removeMember } from './members.js';
import { listDesks } from './sql.js';

// Each command returns `record`, which --json prints, and `text`, which is printed otherwise.

export async function runCreateDesk(context, options) {
  const mailContext = createMailContext(context);
  const { desk, owner } = await createDesk(context, options);
  await sendInvitation(mailContext, desk, owner);
  return {
    record: desk,
    text: [
      `Created "${desk.name}" with ${owner.email} as its manager.`,
      `Desk identifier: ${desk.identifier}`,
      mailContext.publicUrl
        ? `Dashboard: ${mailContext.publicUrl}/dashboard`
        : 'Dashboard: /dashboard on this server. Set PUBLIC_URL, so that invitations can link to it.',
    ].join('\n'),
  };
}

export async function runAddMember(context, options) {
  const mailContext = createMailContext(context);
  const desk = await getDeskByIdentifier(context.pool, options.desk);
  const { member, isNew } = await addMember(context, desk.id, options);
  if (isNew) await sendInvitation(mailContext, desk, member);
  return { record: member, text: `${member.displayName} (${member.email}) is now a ${member.role} at "${desk.name}".` };
}

export async function runRemoveMember(context, options) {
  const desk = await getDeskByIdentifier(context.pool, options.desk);
  const member = await removeMember(context, desk.id, options.email);
  return { record: member, text: `${member.displayName} (${member.email}) no longer has access to "${desk.name}".` };
}

export async function runSignOut(context, options) {
  const email = await resolveAccountEmail(context.pool, options.email);
  const user = await findUserByEmail(context.pool, email);
  if (!user) throw new Error(`no account has the address ${email}; list-members shows them`);
  const sessionCount = await revokeUserSessions(context, user.id);
  return {
    record: { email, sessionCount },
    text: [
      `Sessions of ${user.displayName} (${email}) ended: ${sessionCount}.`,
      "Each phone locks and deletes the desk's data when it next reaches the server. Unsent work stays on it.",
      'Whoever can read this mailbox can sign in again. If a lost phone can, sign it out of the mailbox too.',
    ].join('\n'),
  };
}

export async function runListDesks({ pool }) {
  const desks = await listDesks(pool);
  const rows = desks.map((desk) => [desk.identifier, desk.currency, desk.name]);
  const text =
    desks.length > 0 ? formatTable(['IDENTIFIER', 'CURRENCY', 'NAME'], rows) : 'No desks yet; create-desk adds one.';
  return { record: desks, text };
}

export async function runListMembers({ pool }, options) {
  const desk = await getDeskByIdentifier(pool, options.desk);
  const members = await listDeskMembers(pool, desk.id);
  const rows = members.map((member) => [member.email, member.removedAt ? 'removed' : member.role, member.displayName]);
  return { record: members, text: formatTable(['EMAIL', 'ROLE', 'NAME'], rows) };
}

export async function runInvalidateCaches(context) {
  const sessionCount = await revokeAllSessions(context);
  const results = await invalidateCaches(context);
  return {
    record: results,
    text: [
      `Desks invalidated: ${results.length}. Sessions ended: ${sessionCount}.`,
      'Everyone signs in again. Their phones then download the desk and send their unsent work.',
      'Review members and roles with list-members before you start the server: a restored backup undoes every ' +
        'remove-member, add-member and role change made since it was taken.',
    ].join('\n'),
  };
}

/** Called before the write, so that a missing mail variable changes nothing. */
function createMailContext(context) {
  const config = readMailConfig();
  return { ...context, mailer: createMailer(config), publicUrl: config.PUBLIC_URL };
}

// A failed mail is a warning: repeating create-desk would make a second desk.
async function sendInvitation(mailContext, desk, member) {
  for (const { error } of await sendInvitations(mailContext, desk, [member])) {
    process.stderr.write(
      `warning: the invitation to ${member.email} was not sent (${error.message}). ` +
        `Check SMTP_URL, and give them the desk identifier "${desk.identifier}" yourself.\n`,
    );
  }
}

function formatTable(headings, rows) {
  const lines = [headings, ...rows];
  const widths = headings.map((heading, index) => Math.max(...lines.map((cells) => cells[index].length)));
  return lines
    .map((cells) =>
      cells
        .map((cell, index) => cell.padEnd(widths[index]))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}
