import { isVisitRemoval } from '@waydesk/domain';
import { buildOpenUrl } from '../dashboard/open/routes.js';
import { getDeskLocale } from '../desk-settings/locale.js';
import { getMailTranslator } from '../mail/messages.js';
import { renderNotificationMail } from './mailLayout.js';

// Gmail clips a mail above 100 KB.
const MAX_LISTED_COUNT = 20;

/**
 * Of a visit it takes only the address, so that no note reaches a mailbox.
 * @param {object[]} options.notifications net notifications, each with `visit`, `ticket` and `isUrgent`
 */
export function buildNotificationMail({ recipient, notifications, membersById, settings, publicUrl }) {
  const { language, timeZone, name: desk } = settings;
  const t = getMailTranslator(language);
  const context = { t, membersById, publicUrl, formatTimeRange: createTimeRangeFormatter(settings) };
  const urgentFirst = notifications.toSorted((first, second) => second.isUrgent - first.isUrgent);
  const items = urgentFirst.slice(0, MAX_LISTED_COUNT).map((notification) => describeChange(context, notification));
  const count = notifications.length;
  const [{ label, title, time }] = items;
  const subject =
    count > 1 ? t('changes.subject', { count, desk }) : `${label}: ${[title, time].filter(Boolean).join(', ')}`;

  return renderNotificationMail({
    user: recipient,
    language,
    subject: urgentFirst[0].isUrgent ? t('changes.urgentSubject', { subject }) : subject,
    opening: [t('greeting', { name: recipient.displayName }), t('changes.intro', { count, desk })],
    items,
    closing: count > items.length ? [t('changes.more', { count: count - items.length })] : [],
    footer: [timeZone && t('changes.timeZone', { timeZone: timeZone.replaceAll('_', ' ') }), t('changes.footer')]
      .filter(Boolean)
      .join(' '),
  });
}

function describeChange({ t, membersById, publicUrl, formatTimeRange }, notification) {
  const { kind, deskId, visitId, ticketId, visit, ticket, customerName, actorId, newTechnicianId } = notification;
  const { plannedStart, plannedEnd, previousStart, previousEnd } = notification;
  const isRemoval = isVisitRemoval(notification);
  const ticketLabel = ticket && `#${ticket.number} ${ticket.title}`;
  const getName = (userId) => membersById.get(userId).displayName;
  const link = { resource: visitId ? 'visits' : 'tickets', recordId: visitId ?? ticketId, deskId };

  return {
    kind,
    label: t(`changes.kind.${kind}`),
    urgentLabel: notification.isUrgent ? t('changes.urgent') : null,
    title: visitId ? customerName : ticketLabel,
    time: visitId && formatTimeRange(plannedStart, plannedEnd),
    isRemoval,
    details: [
      previousStart && t('changes.previousTime', { time: formatTimeRange(previousStart, previousEnd) }),
      newTechnicianId && t('changes.newTechnician', { name: getName(newTechnicianId) }),
      visitId ? ticketLabel : customerName,
      !isRemoval && visit?.address,
      actorId ? t('changes.actor', { name: getName(actorId) }) : t('changes.noActor'),
    ].filter(Boolean),
    linkLabel: t(isRemoval ? 'changes.open.removal' : `changes.open.${link.resource}`),
    url: buildOpenUrl(publicUrl, link),
  };
}

function createTimeRangeFormatter(settings) {
  const format = new Intl.DateTimeFormat(getDeskLocale(settings.language, settings), {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
    timeZone: settings.timeZone ?? 'UTC',
    // Nobody would guess UTC.
    timeZoneName: settings.timeZone ? undefined : 'short',
  });
  return (start, end) => format.formatRange(new Date(start), new Date(end));
}
