import { getLastEventTime } from '@waydesk/domain';

/**
 * A locked phone shows these texts, so they hold no notes. They give clock times, because Android can deliver them
 * late, and no relative day, because they are written days ahead.
 */
export function createReminderFormatters({ t, formatTicketLabel, formatTime }) {
  /** @param {object} reminder an item of `listReminders` */
  function formatReminder({ kind, visit, customer, ticket }) {
    const values = {
      customer: customer?.name ?? t('words.visit'),
      time: formatTime(getLastEventTime(visit) ?? visit.plannedStart),
    };
    const title = t(`reminders:${kind}.title`, values);
    if (kind !== 'start') return { title, body: t(`reminders:${kind}.body`, values) };

    const lines = [ticket && formatTicketLabel(ticket), visit.address].filter(Boolean);
    return { title, body: lines.join('\n') || t('reminders:start.body') };
  }

  return { channelName: t('reminders:title'), formatReminder };
}
