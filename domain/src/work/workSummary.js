import { roundCostTotal, sumCostTotals } from './costTotal.js';
import { sumMinutes } from './workItems.js';
import { listWorkSites } from './workSites.js';

const WORK_SUMMARY_VERSION = 2;

/**
 * What the customer is shown and signs. It is stored with the signature, so it holds values and media keys, and
 * no record ids. One without `version` is from release 1.0, and lacks the other optional fields too.
 * @typedef {object} WorkSummary
 * @property {2} [version]
 * @property {string} deskName
 * @property {{ phone: ?string, email: ?string, address: ?string, logoKey: ?string }} [letterhead]
 * @property {string} customerName
 * @property {string} customerAddress
 * @property {string[]} [siteAddresses] where the work was done
 * @property {(?string)[]} [siteNames] for each of `siteAddresses`, the name of its site
 * @property {number|null} ticketNumber null while the ticket is unsent
 * @property {string} ticketTitle
 * @property {string} technicianName
 * @property {string} currency
 * @property {{ text: string }[]} tasks
 * @property {{ authorName: string, body: string, createdAt: string, photoKeys?: string[] }[]} comments
 * @property {{ memberName: string, start: string, minutes: number }[]} timeEntries
 * @property {number} totalMinutes
 * @property {{ description: string, quantity: string, unitPrice: string, total: string }[]} costs
 * @property {string} costTotal
 */

/**
 * Copies only the listed fields, so internal comments, access notes, time notes and rates never reach the customer.
 * @param {object} records `desk` is the desk's settings
 * @returns {WorkSummary}
 */
export function buildWorkSummary(records) {
  const {
    desk,
    customer,
    ticket,
    technician,
    members,
    sites = [],
    visits,
    tasks,
    comments,
    timeEntries,
    costs,
  } = records;
  const { phone = null, email = null, address = null, logoKey = null } = desk;
  const workSites = listWorkSites(visits, { customer, technician, sites, entries: [...timeEntries, ...costs] });
  const namesByUserId = new Map(members.map(({ userId, displayName }) => [userId, displayName]));

  function getMemberName(userId) {
    return namesByUserId.get(userId) ?? '';
  }

  return {
    version: WORK_SUMMARY_VERSION,
    deskName: desk.name,
    letterhead: { phone, email, address, logoKey },
    customerName: customer.name,
    customerAddress: customer.address,
    siteAddresses: workSites.map((site) => site.address),
    siteNames: workSites.map((site) => site.name),
    ticketNumber: ticket.number,
    ticketTitle: ticket.title,
    technicianName: technician.displayName,
    currency: desk.currency,
    tasks: tasks.filter(({ done }) => done).map(({ text }) => ({ text })),
    comments: comments
      .filter(({ internal }) => !internal)
      .map(({ authorId, body, createdAt, photoKeys }) => ({
        authorName: getMemberName(authorId),
        body,
        createdAt,
        photoKeys,
      })),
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

/** @returns {string[]} the sites of a summary, like "Annex · Rimac 1542", or the customer's own address if it names none */
export function listShownAddresses({ siteAddresses = [], siteNames = [], customerAddress }) {
  if (siteAddresses.length === 0) return [customerAddress];
  // An imported site without a name of its own is named by its address.
  return siteAddresses.map((address, index) => [...new Set([siteNames[index], address])].filter(Boolean).join(' · '));
}

/** @returns {string[]} */
export function listSummaryPhotoKeys({ comments }) {
  return comments.flatMap(({ photoKeys = [] }) => photoKeys);
}

/** @returns {string[]} the keys of the logo and the photos */
export function listSummaryMediaKeys(workSummary) {
  return [workSummary.letterhead?.logoKey, ...listSummaryPhotoKeys(workSummary)].filter(Boolean);
}

/** @returns {WorkSummary} a summary of version 2 without the logo and photos that `mediaKeys` name */
export function removeSummaryMedia(workSummary, mediaKeys) {
  const { letterhead, comments } = workSummary;
  return {
    ...workSummary,
    letterhead: mediaKeys.includes(letterhead.logoKey) ? { ...letterhead, logoKey: null } : letterhead,
    comments: comments.map((comment) => ({
      ...comment,
      photoKeys: comment.photoKeys.filter((key) => !mediaKeys.includes(key)),
    })),
  };
}
