/**
 * The form's values are a VisitPlan with `pin` in place of `lat` and `lng`.
 * @typedef {object} FormPin
 * @property {number} lat
 * @property {number} lng
 * @property {boolean} isReused it came from another visit, so it is dropped when the address changes
 * @property {string} address the address that it was set for
 */

import {
  addDays,
  addMilliseconds,
  addMinutes,
  differenceInCalendarDays,
  isSameDay,
  roundToNearestMinutes,
} from 'date-fns';
import { object } from 'yup';
import { isSamePin } from '@calculations/sitePin';
import { findOverlappingVisits } from '@calculations/visitOverlap';
import { createRequiredSchema, createTextSchema } from '@formatters/input/inputSchemas';
import { plannedEndSchema } from '@formatters/input/plannedEndSchema';
import { getAddressKey, isManager, LIMITS } from '@waydesk/domain';

const DEFAULT_DURATION_MINUTES = 60;
const START_STEP_MINUTES = 30;

export const visitSchema = object({
  customerId: createRequiredSchema('visits:edit.customerRequired'),
  address: createTextSchema(LIMITS.address),
  notes: createTextSchema(LIMITS.notes),
  plannedEnd: plannedEndSchema,
});

/**
 * @param {object} records the result of `getVisitFormRecords`
 * @param {{ findLastPin: Function, nowMs: number }} context
 */
export function buildInitialValues(records, { findLastPin, nowMs }) {
  const { visit, copiedVisit, ticket, customer } = records;
  if (visit) return readVisitValues(visit, findLastPin);

  if (copiedVisit) {
    const values = readVisitValues(copiedVisit, findLastPin);
    const dayCount = Math.max(differenceInCalendarDays(nowMs, copiedVisit.plannedStart), 0) + 1;
    return {
      ...moveStart(values, addDays(copiedVisit.plannedStart, dayCount).toISOString()),
      technicianId: chooseTechnicianId(records, copiedVisit.technicianId),
    };
  }

  const technicianId = chooseTechnicianId(records, ticket?.assigneeId);
  const values = {
    customerId: customer?.id ?? ticket?.customerId ?? null,
    ticketId: ticket?.id ?? null,
    technicianId,
    pin: null,
    ...suggestPlannedTimes(records.visits, technicianId, nowMs),
    notes: '',
  };
  return changeAddress(values, customer?.address ?? '', findLastPin);
}

function readVisitValues(visit, findLastPin) {
  const { customerId, ticketId, technicianId, address, lat, lng, plannedStart, plannedEnd, notes } = visit;
  const pin = lat === null ? null : { lat, lng, address, isReused: isSamePin(visit, findLastPin(address)) };
  return { customerId, ticketId, technicianId, address, pin, plannedStart, plannedEnd, notes };
}

/** The technician's next free hour today, or else the next hour even though it overlaps. */
function suggestPlannedTimes(visits, technicianId, nowMs) {
  const firstStart = roundToNearestMinutes(nowMs, { nearestTo: START_STEP_MINUTES, roundingMethod: 'ceil' });
  for (let start = firstStart; isSameDay(start, nowMs); start = addMinutes(start, START_STEP_MINUTES)) {
    const times = buildDefaultTimes(start);
    if (findOverlappingVisits(visits, { technicianId, ...times }).length === 0) return times;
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

/** A pin that someone placed stays. Otherwise the pin is that of the last visit at the new address, if any. */
export function changeAddress(values, address, findLastPin) {
  if (values.pin && !values.pin.isReused) return { ...values, address };
  const lastPin = findLastPin(address);
  return { ...values, address, pin: lastPin && { ...lastPin, address, isReused: true } };
}

/** Clears the ticket, and takes the customer's site unless `isAddressTyped`. */
export function changeCustomer(values, customer, { findLastPin, isAddressTyped }) {
  const nextValues = { ...values, customerId: customer.id, ticketId: null };
  if (isAddressTyped && values.address.trim() !== '') return nextValues;
  // A pin placed before any customer was chosen is meant for this site; one for the previous customer is not.
  const pin = values.customerId ? null : values.pin;
  return changeAddress({ ...nextValues, pin }, customer.address, findLastPin);
}

/** Keeps the duration, or restores the default one if the end was not after the start. */
export function moveStart(values, plannedStart) {
  const durationMs = Date.parse(values.plannedEnd) - Date.parse(values.plannedStart);
  if (durationMs <= 0) return { ...values, ...buildDefaultTimes(new Date(plannedStart)) };
  return { ...values, plannedStart, plannedEnd: addMilliseconds(plannedStart, durationMs).toISOString() };
}

export function isPinForAnotherAddress({ pin, address }) {
  return Boolean(pin?.address) && getAddressKey(pin.address) !== getAddressKey(address);
}

/** @returns {import('@repositories/visitRepository').VisitPlan} */
export function buildVisitPlan({ pin, ...values }) {
  return { ...values, lat: pin?.lat ?? null, lng: pin?.lng ?? null };
}
