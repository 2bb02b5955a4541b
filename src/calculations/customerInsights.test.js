import { buildContract, buildCost, buildTicket, buildTimeEntry, buildVisit } from '../../dev/testing/recordFactories';
import { calculateCustomerInsights } from './customerInsights';

const TICKET = buildTicket();
const ticketId = TICKET.id;

function calculateInsights(records, currency = 'USD') {
  const defaults = { tickets: [TICKET], visits: [], contracts: [], timeEntries: [], costs: [] };
  return calculateCustomerInsights({ ...defaults, ...records }, '2027-01-12', currency);
}

describe('openTickets', () => {
  it('counts tickets that are neither resolved nor closed', () => {
    const statuses = ['new', 'open', 'in_progress', 'on_hold', 'resolved', 'closed'];

    expect(calculateInsights({ tickets: statuses.map((status) => buildTicket({ status })) }).openTickets.count).toBe(4);
  });

  it('counts priorities among open tickets only', () => {
    const tickets = [buildTicket({ priority: 'high' }), buildTicket({ priority: 'urgent', status: 'resolved' })];

    expect(calculateInsights({ tickets }).openTickets).toMatchObject({ highCount: 1, urgentCount: 0 });
  });
});

describe('recentHours', () => {
  it('rounds the sum of minutes once, to 2 decimals', () => {
    const timeEntries = [buildTimeEntry({ ticketId, minutes: 20 }), buildTimeEntry({ ticketId, minutes: 20 })];

    expect(calculateInsights({ timeEntries }).recentHours.hours).toBe(0.67);
  });

  it('includes time that is not billable', () => {
    const timeEntries = [buildTimeEntry({ ticketId, billable: false })];

    expect(calculateInsights({ timeEntries }).recentHours.hours).toBe(0.5);
  });

  it('counts an entry that crosses midnight in the bar of its start', () => {
    const timeEntries = [buildTimeEntry({ ticketId, start: '2027-01-09T23:30:00.000Z', minutes: 90 })];

    expect(calculateInsights({ timeEntries }).recentHours.barMinutes).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 90, 0]);
  });
});

describe('a visit without a ticket', () => {
  const visit = buildVisit({ status: 'completed' });
  const records = {
    visits: [visit],
    contracts: [buildContract()],
    timeEntries: [buildTimeEntry({ visitId: visit.id, minutes: 45 })],
    costs: [buildCost({ visitId: visit.id, unitPrice: '8.40' })],
  };

  it('counts towards the 30-day hours', () => {
    expect(calculateInsights(records).recentHours.hours).toBe(0.75);
  });

  it("counts towards the month's costs", () => {
    expect(calculateInsights(records).monthCosts.total).toBe('8.40');
  });

  it('does not count towards contract hours', () => {
    expect(calculateInsights(records).contractHours.hours).toBe(0);
  });
});

describe('contractHours', () => {
  it('counts 15 billable minutes as 0.25 h', () => {
    const timeEntries = [buildTimeEntry({ ticketId, minutes: 15 })];

    expect(calculateInsights({ contracts: [buildContract()], timeEntries }).contractHours.hours).toBe(0.25);
  });

  it('is null when no contract is in force', () => {
    const contracts = [buildContract({ endDate: '2027-01-11' }), buildContract({ startDate: '2027-01-13' })];

    expect(calculateInsights({ contracts }).contractHours).toBeNull();
  });

  it('uses a contract that starts and ends today', () => {
    const contract = buildContract({ startDate: '2027-01-12', endDate: '2027-01-12' });

    expect(calculateInsights({ contracts: [contract] }).contractHours.contract).toBe(contract);
  });

  it('uses the later start when several contracts are in force', () => {
    const contracts = ['2026-01-01', '2027-01-05', '2026-06-01'].map((startDate) => buildContract({ startDate }));

    expect(calculateInsights({ contracts }).contractHours.contract.startDate).toBe('2027-01-05');
  });

  it.each([
    [null, 0],
    [2, 0],
    [1.1, 0],
    [1, 0.1],
    [0, 1.1],
  ])('with includedHours %s, reports 1.1 h as %s h over', (includedHours, expectedOverrunHours) => {
    const records = {
      contracts: [buildContract({ includedHours })],
      timeEntries: [buildTimeEntry({ ticketId, minutes: 66 })],
    };

    expect(calculateInsights(records).contractHours.overrunHours).toBe(expectedOverrunHours);
  });
});

describe('monthCosts', () => {
  it('adds lines that are rounded to the unit of the currency', () => {
    const costs = [buildCost({ ticketId, unitPrice: '0.50' }), buildCost({ ticketId, unitPrice: '0.50' })];

    expect(calculateInsights({ costs }, 'CLP').monthCosts.total).toBe('2.00');
  });

  it('adds totals in decimal arithmetic', () => {
    const costs = [buildCost({ ticketId, unitPrice: '0.10' }), buildCost({ ticketId, unitPrice: '0.20' })];

    expect(calculateInsights({ costs }).monthCosts.total).toBe('0.30');
  });
});
