// The form's values are a VisitPlan with `pin`, a FormPin, in place of `lat` and `lng`. `newSite` is null, or the name
// and access notes with which the address is to be saved as a site.

import { addDays } from 'date-fns/addDays';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { object } from 'yup';
import { findConflicts } from '@calculations/availability';
import { getVisitPin } from '@calculations/sitePin';
import { getNextVisitLocation } from '@calculations/visitLocation';
import { siteSchema } from '@formatters/input/customerSchemas';
import { createRequiredSchema, createTextSchema } from '@formatters/input/inputSchemas';
import { plannedEndSchema } from '@formatters/input/plannedEndSchema';
import { isManager, isSameAddress, isSamePin, LIMITS } from '@waydesk/domain';

const DEFAULT_DURATION_MINUTES = 60;
const START_STEP_MINUTES = 30;

export const visitSchema = object({
  customerId: createRequiredSchema('visits:edit.customerRequired'),
  address: createTextSchema(LIMITS.address).when('newSite', ([newSite], schema) =>
    newSite ? siteSchema.fields.address : schema,
  ),
  newSite: siteSchema.pick(['name', 'accessNotes']).nullable(),
  notes: createTextSchema(LIMITS.notes),
  plannedEnd: plannedEndSchema,
});

/**
 * @param {object} records the result of `getVisitFormRecords`
 * @param {{ findLastPin: Function, nowMs: number, prefills?: { technicianId?: string, plannedStart?: string } }} context
 */
export function buildInitialValues(records, { findLastPin, nowMs, prefills = {} }) {
  const { visit, copiedVisit, ticket, customer, site } = records;
  if (visit) return readVisitValues(visit, site, findLastPin);

  if (copiedVisit) {
    const values = readVisitValues({ ...copiedVisit, ...getNextVisitLocation(copiedVisit, site) }, site, findLastPin);
    const dayCount = Math.max(differenceInCalendarDays(nowMs, copiedVisit.plannedStart), 0) + 1;
    return {
      ...moveStart(values, addDays(copiedVisit.plannedStart, dayCount).toISOString()),
      technicianId: chooseTechnicianId(records, copiedVisit.technicianId),
    };
  }

  const technicianId = chooseTechnicianId(records, prefills.technicianId ?? ticket?.assigneeId);
  const times = prefills.plannedStart
    ? buildDefaultTimes(new Date(prefills.plannedStart))
    : suggestPlannedTimes(records.visits, technicianId, nowMs);
  const values = {
    customerId: customer?.id ?? ticket?.customerId ?? null,
    ticketId: ticket?.id ?? null,
    technicianId,
    ...times,
    notes: '',
  };
  return changeSite(values, { site, customer }, findLastPin);
}

function readVisitValues(visit, site, findLastPin) {
  const {
    customerId,
    ticketId,
    technicianId,
    siteId = null,
    address,
    lat,
    lng,
    plannedStart,
    plannedEnd,
    notes,
  } = visit;
  const isReused = isSamePin(visit, site) || isSamePin(visit, findLastPin(address));
  const pin = lat === null ? null : { lat, lng, address, isReused };
  return { customerId, ticketId, technicianId, siteId, newSite: null, address, pin, plannedStart, plannedEnd, notes };
}

/** The technician's next free hour today, or else the next hour even though it overlaps. */
export function suggestPlannedTimes(visits, technicianId, nowMs) {
  const firstStart = roundToNearestMinutes(nowMs, { nearestTo: START_STEP_MINUTES, roundingMethod: 'ceil' });
  for (let start = firstStart; isSameDay(start, nowMs); start = addMinutes(start, START_STEP_MINUTES)) {
    const times = buildDefaultTimes(start);
    if (findConflicts(visits, { technicianId, ...times }, { nowMs }).length === 0) return times;
  }
  return buildDefaultTimes(firstStart);
}

function buildDefaultTimes(start) {
  return { plannedStart: start.toISOString(), plannedEnd: addMinutes(start, DEFAULT_DURATION_MINUTES).toISOString() };
}

function chooseTechnicianId({ member, members }, suggestedUserId) {
  const isAvailable = members.some(({ userId, removedAt }) => userId === suggestedUserId && !removedAt);
  return isManager(member) && isAvailable ? suggestedUserId : member.userId;
}

/** A pin that someone placed stays. Otherwise it is the site's, or that of the last visit at the new address, if any. */
function moveToAddress(values, { address, site }, findLastPin) {
  const movedValues = { ...values, address, siteId: site?.id ?? null, newSite: site ? null : values.newSite };
  if (values.pin && !values.pin.isReused) return movedValues;
  const knownPin = (site && getVisitPin(site)) ?? findLastPin(address);
  return { ...movedValues, pin: knownPin && { ...knownPin, address, isReused: true } };
}

/** The visit belongs to the site that has the typed address, so that it never shows another one's access notes. */
export function changeAddress(values, address, { findLastPin, customer, sites = [] }) {
  const matchingSites = sites.filter((site) => isSameAddress(site.address, address));
  const isMainAddress = isSameAddress(customer?.address ?? '', address);
  const site = matchingSites.find(({ id }) => id === values.siteId) ?? (isMainAddress ? null : matchingSites[0]);
  return moveToAddress(values, { address, site }, findLastPin);
}

/** Takes the address and pin of `site`, or without it the customer's own address. */
export function changeSite(values, { site, customer }, findLastPin) {
  const address = (site ?? customer)?.address ?? '';
  return moveToAddress({ ...values, pin: null, newSite: null }, { address, site }, findLastPin);
}

/** Clears the ticket and site, and takes the customer's address unless `isAddressTyped`. */
export function changeCustomer(values, customer, { findLastPin, isAddressTyped }) {
  const nextValues = { ...values, customerId: customer.id, ticketId: null, siteId: null };
  if (isAddressTyped && values.address.trim() !== '') return nextValues;
  // A pin placed before any customer was chosen is meant for this address; one for the previous customer is not.
  const pin = values.customerId ? null : values.pin;
  return moveToAddress({ ...nextValues, pin, newSite: null }, { address: customer.address }, findLastPin);
}

/** Keeps the duration, or restores the default one if the end was not after the start. */
export function moveStart(values, plannedStart) {
  const durationMs = Date.parse(values.plannedEnd) - Date.parse(values.plannedStart);
  if (durationMs <= 0) return { ...values, ...buildDefaultTimes(new Date(plannedStart)) };
  return { ...values, plannedStart, plannedEnd: addMilliseconds(plannedStart, durationMs).toISOString() };
}
