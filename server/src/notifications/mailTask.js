import { createHash } from 'node:crypto';
import { indexById, isTicketOpen, listNetNotifications, NOTIFICATION_GRACE_MS } from '@waydesk/domain';
import { getDeskSettings } from '../desk-settings/sql.js';
import { findRefusalReason, isDeferral } from '../mail/smtpErrors.js';
import { listDeskMembers } from '../members/sql.js';
import { TICKETS } from '../tickets/sql.js';
import { VISITS } from '../visits/sql.js';
import { buildNotificationMail } from './mail.js';
import {
  claimNotifications,
  listMailRecipients,
  listRecordsByIds,
  listUnmailedNotifications,
  releaseNotifications,
} from './mailSql.js';

const MAIL_WINDOW_MS = 48 * 60 * 60 * 1000;
// Longer than any delivery, so only the claim of a killed instance or of a deferred mail expires.
const CLAIM_TIMEOUT_MS = 5 * 60 * 1000;

/**
 * Mails each member the changes that they have not seen. It runs every minute rather than once for each write, so a
 * write adds no job, and a change that comes within 48 hours or becomes urgent later needs no second mechanism.
 */
export async function mailUnseenNotifications(context, payload, { abortSignal }) {
  for (const recipient of await listMailRecipients(context.pool, getMailTimes(context.clock))) {
    if (abortSignal.aborted) return;
    await mailRecipient(context, recipient);
  }
}

function getMailTimes(clock) {
  const getInstant = (offsetMs) => new Date(clock.now() + offsetMs).toISOString();
  return {
    now: getInstant(0),
    createdBefore: getInstant(-NOTIFICATION_GRACE_MS),
    windowEnd: getInstant(MAIL_WINDOW_MS),
    claimedBefore: getInstant(-CLAIM_TIMEOUT_MS),
  };
}

async function mailRecipient(context, recipient) {
  const { pool, clock, publicUrl } = context;
  const { deskId } = recipient;
  const times = getMailTimes(clock);
  const notifications = (await listMailCandidates(pool, recipient)).filter((candidate) =>
    isUrgentOrImminent(candidate, times),
  );
  const sources = notifications.flatMap((notification) => notification.sources);
  // Younger changes go along with one that is due, or one edit of the day would arrive as several mails.
  if (!sources.some(({ createdAt }) => createdAt <= times.createdBefore)) return;

  const settings = await getDeskSettings(pool, deskId);
  const membersById = indexById(await listDeskMembers(pool, deskId));
  const claim = { deskId, ids: sources.map(({ id }) => id) };
  if (!(await claimNotifications(pool, claim, times))) return;
  await deliverMail(
    context,
    claim,
    buildNotificationMail({ recipient, notifications, membersById, settings, publicUrl }),
  );
}

async function listMailCandidates(pool, recipient) {
  const notifications = await listUnmailedNotifications(pool, recipient);
  async function indexNamedRecords(table, idField) {
    const ids = notifications.map((notification) => notification[idField]);
    return indexById(await listRecordsByIds(pool, table, recipient.deskId, ids));
  }
  const visitsById = await indexNamedRecords(VISITS, 'visitId');
  const ticketsById = await indexNamedRecords(TICKETS, 'ticketId');

  return listNetNotifications(notifications, { visitsById, ticketsById }).map((notification) => {
    const ticket = ticketsById.get(notification.ticketId);
    const isUrgent = ticket?.priority === 'urgent' && isTicketOpen(ticket);
    return { ...notification, visit: visitsById.get(notification.visitId), ticket, isUrgent };
  });
}

function isUrgentOrImminent({ isUrgent, plannedStart, plannedEnd, previousStart, previousEnd }, { now, windowEnd }) {
  const isInWindow = (start, end) => Boolean(start) && end > now && start <= windowEnd;
  return isUrgent || isInWindow(plannedStart, plannedEnd) || isInWindow(previousStart, previousEnd);
}

async function deliverMail({ pool, mailer, clock, logger }, claim, mail) {
  const messageKey = createHash('sha256').update(claim.ids.toSorted().join()).digest('hex').slice(0, 32);
  try {
    await mailer.sendMail({ ...mail, messageKey });
  } catch (error) {
    if (!findRefusalReason(error) && !isDeferral(error)) {
      // An outage would fail the other mails too. The next run starts over.
      await releaseNotifications(pool, claim, null);
      throw error;
    }
    const details = { deskId: claim.deskId, errorCode: error.code, smtpStatus: error.responseCode };
    logger.error(details, 'notification mail refused');
    // A deferred mail is tried again when its claim expires. A permanent refusal counts as its one delivery.
    if (isDeferral(error)) return;
  }
  await releaseNotifications(pool, claim, new Date(clock.now()));
}
