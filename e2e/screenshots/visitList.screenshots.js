import { addMinutes } from 'date-fns';
import { getButton } from '../steps/controls.js';
import { expect, test } from '../support/screenshotFixtures.js';

const LONG_NAME = 'Cooperativa Nacional de Productores y Distribuidores de Equipamiento Odontológico del Litoral';

function getInstant(offsetMinutes) {
  return addMinutes(Date.now(), offsetMinutes).toISOString();
}

test('my day and the calendar', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.technician);
  await expect(page.getByRole('heading', { name: t('visits:next.title') })).toBeVisible();
  await expect(getButton(page, t('changes:count', { count: 2 }))).toBeVisible();
  await capture('mine-today');

  await page
    .getByRole('radiogroup', { name: t('visits:calendar.week') })
    .getByRole('radio', { checked: false })
    .last()
    .click();
  await expect(page.getByRole('heading', { name: t('visits:next.title') })).not.toBeInViewport();
  await capture('mine-other-day');

  await getButton(page, t('visits:calendar.open', { month: '' })).click();
  await capture('mine-month');
});

test('an urgent two-person job across days', { tag: '@main' }, async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk();
  const { api } = desk.manager;
  const { id: customerId } = await api.createCustomer({ name: LONG_NAME, phone: '+598 2900 1234' });
  const ticket = await api.createTicket({ customerId, title: 'Server room overheating', priority: 'urgent' });
  const plan = { customerId, ticketId: ticket.id, plannedStart: getInstant(25), plannedEnd: getInstant(1500) };
  await api.createVisit({ ...plan, technicianId: desk.technician.id });
  await api.createVisit({ ...plan, technicianId: desk.manager.id });
  await phone.launchSignedIn(desk.technician);
  await expect(page.getByText(t('visits:list.new'), { exact: true }).first()).toBeVisible();
  await capture('mine-urgent');
});

test("a member's visits", { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.manager);
  await page.getByRole('radio', { name: t('visits:list.team') }).click();
  await getButton(page, /^Ana Ribeiro,/).click();
  await expect(getButton(page, t('visits:member.moveWork'))).toBeVisible();
  await capture('member-visits');
});

test('the reminder switch', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('more');
  await getButton(page, t('more:about.title')).scrollIntoViewIfNeeded();
  await expect(page.getByRole('switch', { name: t('reminders:title') })).toBeChecked();
  await capture('more-reminders');

  await phone.devTools.setNotificationPermission('denied');
  await expect(page.getByText(t('reminders:blocked.title'))).toBeVisible();
  await capture('more-reminders-blocked');
});
