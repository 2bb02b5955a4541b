import { createPinFinder } from '@calculations/sitePin';
import { getLocalInstant } from '../../../../../dev/testing/getLocalInstant';
import {
  buildCustomer,
  buildMember,
  buildTicket,
  buildVisit,
  CUSTOMER,
  MANAGER,
  TECHNICIAN,
} from '../../../../../dev/testing/recordFactories';
import { buildInitialValues, changeAddress, changeCustomer, moveStart } from './visitFormValues';

const LAST_PIN = { lat: -34.9, lng: -56.2 };
const PLACED_PIN = { lat: 1, lng: 2, isReused: false, address: CUSTOMER.address };
const BAKERY = buildCustomer({ name: 'Kiln Bakery', address: 'José Martí 3240' });
const findLastPin = createPinFinder([buildVisit(LAST_PIN)]);

function buildValues(records) {
  const context = { findLastPin, nowMs: Date.parse(getLocalInstant(12, 9, 10)) };
  return buildInitialValues({ member: TECHNICIAN, members: [TECHNICIAN, MANAGER], visits: [], ...records }, context);
}

describe('buildInitialValues', () => {
  it('plans a new visit for one hour from the next half hour', () => {
    expect(buildValues()).toMatchObject({
      plannedStart: getLocalInstant(12, 9, 30),
      plannedEnd: getLocalInstant(12, 10, 30),
    });
  });

  it("skips the times of the technician's other visits", () => {
    const visits = [buildVisit({ plannedStart: getLocalInstant(12, 10), plannedEnd: getLocalInstant(12, 11, 15) })];

    expect(buildValues({ visits }).plannedStart).toBe(getLocalInstant(12, 11, 30));
  });

  it('stays on today when no hour is free', () => {
    const visits = [buildVisit({ plannedStart: getLocalInstant(12, 8), plannedEnd: getLocalInstant(14, 17) })];

    expect(buildValues({ visits }).plannedStart).toBe(getLocalInstant(12, 9, 30));
  });

  it("takes the customer's address and the last pin there", () => {
    expect(buildValues({ customer: CUSTOMER })).toMatchObject({
      address: 'Alzaibar 1320, Ciudad Vieja',
      pin: { ...LAST_PIN, isReused: true },
    });
  });

  it("suggests a ticket's assignee to a manager", () => {
    const ticket = buildTicket({ assigneeId: TECHNICIAN.id });

    expect(buildValues({ member: MANAGER, ticket }).technicianId).toBe(TECHNICIAN.id);
  });

  it("keeps a technician's visit their own when the ticket has another assignee", () => {
    expect(buildValues({ ticket: buildTicket({ assigneeId: MANAGER.id }) }).technicianId).toBe(TECHNICIAN.id);
  });

  it('takes the technician and start of prefills, with the default duration', () => {
    const technician = buildMember();
    const prefills = { technicianId: technician.id, plannedStart: '2027-01-14T15:30:00.000Z' };
    const records = { member: MANAGER, members: [technician], visits: [] };

    expect(buildInitialValues(records, { findLastPin: () => null, nowMs: 0, prefills })).toMatchObject({
      ...prefills,
      plannedEnd: '2027-01-14T16:30:00.000Z',
    });
  });

  it('does not suggest a removed member', () => {
    const removedMember = buildMember({ removedAt: '2027-01-01T00:00:00.000Z' });
    const copiedVisit = buildVisit({ technicianId: removedMember.id });

    expect(buildValues({ member: MANAGER, members: [removedMember], copiedVisit }).technicianId).toBe(MANAGER.id);
  });

  it('reschedules a past visit to the same times tomorrow', () => {
    const copiedVisit = buildVisit({ plannedStart: getLocalInstant(8, 14), plannedEnd: getLocalInstant(8, 16) });

    expect(buildValues({ copiedVisit })).toMatchObject({
      plannedStart: getLocalInstant(13, 14),
      plannedEnd: getLocalInstant(13, 16),
    });
  });
});

describe('changeAddress', () => {
  it('drops a reused pin', () => {
    expect(changeAddress(buildValues({ customer: CUSTOMER }), 'Colonia 1815', { findLastPin }).pin).toBeNull();
  });

  it("drops a stored visit's pin that equals the last visit's", () => {
    expect(changeAddress(buildValues({ visit: buildVisit(LAST_PIN) }), 'Colonia 1815', { findLastPin }).pin).toBeNull();
  });

  it('keeps a pin that the user placed', () => {
    expect(changeAddress({ pin: PLACED_PIN }, 'Colonia 1815', { findLastPin }).pin).toBe(PLACED_PIN);
  });

  it('reuses the pin of a known address', () => {
    expect(changeAddress(buildValues(), 'alzaibar 1320 ciudad vieja', { findLastPin }).pin).toMatchObject(LAST_PIN);
  });
});

describe('changeCustomer', () => {
  it("replaces the previous customer's ticket, address and pin", () => {
    const values = { ...buildValues({ ticket: buildTicket(), customer: CUSTOMER }), pin: PLACED_PIN };

    expect(changeCustomer(values, BAKERY, { findLastPin, isAddressTyped: false })).toMatchObject({
      customerId: BAKERY.id,
      ticketId: null,
      address: 'José Martí 3240',
      pin: null,
    });
  });

  it('keeps an address that the user typed', () => {
    const values = { ...buildValues(), address: 'Warehouse, Ruta 1' };

    expect(changeCustomer(values, BAKERY, { findLastPin, isAddressTyped: true }).address).toBe('Warehouse, Ruta 1');
  });
});

describe('moveStart', () => {
  it('keeps the duration', () => {
    const values = { plannedStart: '2027-01-12T10:00:00.000Z', plannedEnd: '2027-01-12T11:30:00.000Z' };

    expect(moveStart(values, '2027-01-14T23:00:00.000Z').plannedEnd).toBe('2027-01-15T00:30:00.000Z');
  });

  it('restores one hour when plannedEnd was not after plannedStart', () => {
    const values = { plannedStart: '2027-01-12T10:00:00.000Z', plannedEnd: '2027-01-12T09:00:00.000Z' };

    expect(moveStart(values, '2027-01-12T08:00:00.000Z').plannedEnd).toBe('2027-01-12T09:00:00.000Z');
  });
});
