import { expect } from '@playwright/test';
import { getExactButton, pressInDialog } from './controls.js';

/** Opens Edit ticket from Ticket Detail, and types `description`. */
export async function typeDescription(page, t, description) {
  await getExactButton(page, t('common:actions.moreActions')).click();
  await getExactButton(page, t('tickets:form.editTitle')).click();
  await page.getByRole('textbox', { name: t('tickets:fields.description') }).fill(description);
}

export async function saveTicketForm(page, t) {
  await getExactButton(page, t('tickets:form.save')).click();
  await expect(getExactButton(page, t('tickets:form.save'))).toBeHidden();
}

export async function completeOpenVisit(page, t) {
  await getExactButton(page, t('visitDetail:steps.complete')).click();
  await pressInDialog(page, t('completion:title'), t('completion:submit'));
}

/** Creates a visit on which the technician arrived `minutes` ago, with a ticket in progress. */
export async function createVisitOnSite(desk, minutes) {
  const ticket = await desk.manager.api.createTicket({ status: 'in_progress' });
  const { id } = await desk.technician.api.createVisit({ customerId: ticket.customerId, ticketId: ticket.id });
  const occurredAt = new Date(Date.now() - minutes * 60_000).toISOString();
  await desk.technician.api.runVisitAction(id, 'start-travel', { occurredAt });
  return { ticket, visit: await desk.technician.api.runVisitAction(id, 'arrive', { occurredAt }) };
}

export function completeVisitAfter(member, visit, minutes) {
  const occurredAt = new Date(Date.parse(visit.arrivedAt) + minutes * 60_000).toISOString();
  return member.api.runVisitAction(visit.id, 'complete', { occurredAt });
}
