import { listReminders, REMINDER_RESOURCES } from '@repositories/reminderRepository';
import { createCoalescedTask } from '@sync/coalescedTask';

// iOS rejects a trigger that has passed by the time that it is scheduled.
const MIN_TRIGGER_DELAY_MS = 5000;

/**
 * @typedef {object} ReminderSource
 * @property {import('@sync/workspace').Workspace} workspace
 * @property {ReturnType<import('@formatters/display/reminderFormatters').createReminderFormatters>} formatters
 */

/**
 * Keeps the phone's notifications equal to the expected reminders. It follows the records, not the buttons, so a local
 * change, a synced one and a discarded one all take the same path. A failed run is repeated at the next change or resume.
 */
export function createReminderReconciler({ appLifecycle, clock, localNotifications, logger }) {
  const task = createCoalescedTask(reconcileReminders, (error) => logger.warn('reconciling reminders failed', error));
  let currentSource = null;
  const textsByVisit = new WeakMap();

  /** Any ticket's change causes a run, and most leave every text as it is. */
  function getTexts(reminder, formatters) {
    const { visit, customer, ticket } = reminder;
    const cached = textsByVisit.get(visit);
    if (cached && cached.customer === customer && cached.ticket === ticket && cached.formatters === formatters)
      return cached.texts;
    const texts = formatters.formatReminder(reminder);
    textsByVisit.set(visit, { customer, ticket, formatters, texts });
    return texts;
  }

  async function listExpectedNotifications({ workspace, formatters }) {
    return (await listReminders(workspace)).map((reminder) => ({
      id: reminder.id,
      visitId: reminder.visit.id,
      triggerMs: reminder.triggerMs,
      ...getTexts(reminder, formatters),
    }));
  }

  async function reconcileReminders() {
    const source = currentSource;
    const expected = source ? await listExpectedNotifications(source) : [];
    const expectedIds = new Set(expected.map(({ id }) => id));
    const isOutdated = ({ id }) => !expectedIds.has(id);

    const scheduled = await localNotifications.listScheduled();
    await Promise.all(scheduled.filter(isOutdated).map(({ id }) => localNotifications.cancelNotification(id)));
    const presented = await localNotifications.listPresented();
    await Promise.all(presented.filter(isOutdated).map(({ id }) => localNotifications.dismissNotification(id)));

    const missing = expected.filter(
      (notification) => !scheduled.some((other) => isSameNotification(notification, other)),
    );
    if (missing.length > 0) await localNotifications.setChannelName(source.formatters.channelName);
    for (const notification of missing) {
      const isAhead = notification.triggerMs >= clock.now() + MIN_TRIGGER_DELAY_MS;
      if (isAhead) await localNotifications.scheduleNotification(notification);
    }
  }

  /**
   * Reconciles now and after each change, until the returned function is called. That leaves the notifications as they
   * are, as the end of the process does.
   * @param {ReminderSource|null} source null removes every reminder
   */
  function followSource(source) {
    currentSource = source;
    task.requestRun();
    const unsubscribeFromLifecycle = appLifecycle.subscribe((isActive) => isActive && task.requestRun());
    const unsubscribeFromRecords = source?.workspace.records.subscribe((resources) => {
      if (resources.some((resource) => REMINDER_RESOURCES.includes(resource))) task.requestRun();
    });
    return () => {
      unsubscribeFromLifecycle();
      unsubscribeFromRecords?.();
    };
  }

  return { followSource, waitUntilIdle: task.waitUntilIdle };
}

function isSameNotification(first, second) {
  return first.id === second.id && first.title === second.title && first.body === second.body;
}
