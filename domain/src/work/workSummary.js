import { roundCostTotal, sumCostTotals } from './costTotal.js';
import { sumMinutes } from './workItems.js';
import { listSiteAddresses } from './workSites.js';

/**
 * What the customer is shown and signs. It is stored with the signature, so it holds values and no ids.
 * @typedef {object} WorkSummary
 * @property {string} deskName
 * @property {string} customerName
 * @property {string} customerAddress
 * @property {string[]} [siteAddresses] where the work was done; absent in the summaries of release 1.0
 * @property {number|null} ticketNumber null while the ticket is unsent
 * @property {string} ticketTitle
 * @property {string} technicianName
 * @property {string} currency
 * @property {{ text: string }[]} tasks
 * @property {{ authorName: string, body: string, createdAt: string }[]} comments
 * @property {{ memberName: string, start: string, minutes: number }[]} timeEntries
 * @property {number} totalMinutes
 * @property {{ description: string, quantity: string, unitPrice: string, total: string }[]} costs
 * @property {string} costTotal
 */

/**
 * Copies only the listed fields, so internal comments, photos, time notes and billable flags never reach the customer.
 * @returns {WorkSummary}
 */
export function buildWorkSummary(records) {
  const { desk, customer, ticket, technician, members, visits, tasks, comments, timeEntries, costs } = records;
  const namesByUserId = new Map(members.map(({ userId, displayName }) => [userId, displayName]));

  function getMemberName(userId) {
    return namesByUserId.get(userId) ?? '';
  }

  return {
    deskName: desk.name,
    customerName: customer.name,
    customerAddress: customer.address,
    siteAddresses: listSiteAddresses(visits, { customer, technician, entries: [...timeEntries, ...costs] }),
    ticketNumber: ticket.number,
    ticketTitle: ticket.title,
    technicianName: technician.displayName,
    currency: desk.currency,
    tasks: tasks.filter(({ done }) => done).map(({ text }) => ({ text })),
    comments: comments
      .filter(({ internal }) => !internal)
      .map(({ authorId, body, createdAt }) => ({ authorName: getMemberName(authorId), body, createdAt })),
    timeEntries: timeEntries.map(({ userId, start, minutes }) => ({
      memberName: getMemberName(userId),
      start,
      minutes,
    })),
    totalMinutes: sumMinutes(timeEntries),
    costs: costs.map(({ description, quantity, unitPrice, total }) => ({
      description,
      quantity,
      unitPrice,
      total: roundCostTotal(total, desk.currency),
    })),
    costTotal: sumCostTotals(costs, desk.currency),
  };
}

/** @returns {string[]} the sites of a summary, or the customer's own address if it names none */
export function listShownAddresses({ siteAddresses = [], customerAddress }) {
  return siteAddresses.length > 0 ? siteAddresses : [customerAddress];
}
