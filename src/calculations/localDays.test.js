/** @jest-environment ./dev/jest/timeZoneEnvironment.js */
/* global setTimeZone */

import { calculateDailyMinutes, getDayRange, getLocalDay, selectWorkItems } from '@waydesk/domain';
import { buildContract, buildCost, buildTicket, buildTimeEntry } from '../../dev/testing/recordFactories';
import { calculateCustomerInsights } from './customerInsights';

const TICKET = buildTicket();
const NO_RECORDS = { tickets: [TICKET], visits: [], contracts: [], timeEntries: [], costs: [] };

describe.each([
  { timeZone: 'America/Los_Angeles', offset: '-08:00', offsetMinutes: 480 },
  { timeZone: 'Pacific/Auckland', offset: '+13:00', offsetMinutes: -780 },
])('in $timeZone', ({ timeZone, offset, offsetMinutes }) => {
  beforeAll(() => setTimeZone(timeZone));

  /** Builds a time entry and a cost at each local time, with that time as their text. */
  function buildRecordsAt(localTimes) {
    const moments = localTimes.map((text) => ({ text, instant: new Date(`${text}${offset}`).toISOString() }));
    return {
      ...NO_RECORDS,
      timeEntries: moments.map(({ text, instant }) =>
        buildTimeEntry({ ticketId: TICKET.id, start: instant, note: text }),
      ),
      costs: moments.map(({ text, instant }) =>
        buildCost({ ticketId: TICKET.id, createdAt: instant, description: text }),
      ),
    };
  }

  function listTexts(items) {
    return items.map(({ text }) => text);
  }

  it('runs with the UTC offset of the time zone', () => {
    expect(new Date('2027-01-12T00:00:00Z').getTimezoneOffset()).toBe(offsetMinutes);
  });

  it.each(['2027-01-12T00:00', '2027-01-12T23:59'])('takes local time %s as 12 January', (localTime) => {
    expect(getLocalDay(Date.parse(`${localTime}${offset}`))).toBe('2027-01-12');
  });

  it("bounds the month's costs by local midnights", () => {
    const records = buildRecordsAt(['2026-12-31T23:59', '2027-01-01T00:00', '2027-01-31T23:59', '2027-02-01T00:00']);

    const { monthCosts } = calculateCustomerInsights(records, '2027-01-12');

    expect(listTexts(monthCosts.items)).toEqual(['2027-01-31T23:59', '2027-01-01T00:00']);
  });

  it('bounds the last 30 days by local midnights', () => {
    const records = buildRecordsAt(['2026-12-13T23:59', '2026-12-14T00:00', '2027-01-12T23:59', '2027-01-13T00:00']);

    const { recentHours } = calculateCustomerInsights(records, '2027-01-12');

    expect(listTexts(recentHours.items)).toEqual(['2027-01-12T23:59', '2026-12-14T00:00']);
  });

  it("includes both of a contract's end dates", () => {
    const records = buildRecordsAt(['2026-11-30T23:59', '2026-12-01T00:00', '2027-01-12T23:59', '2027-01-13T00:00']);
    const contracts = [buildContract({ startDate: '2026-12-01', endDate: '2027-01-12' })];

    const { contractHours } = calculateCustomerInsights({ ...records, contracts }, '2027-01-12');

    expect(listTexts(contractHours.items)).toEqual(['2027-01-12T23:59', '2026-12-01T00:00']);
  });

  it("puts the work log's time on local days", () => {
    const records = buildRecordsAt(['2027-01-10T23:59', '2027-01-11T00:00', '2027-01-17T23:59', '2027-01-18T00:00']);
    const filter = { firstDay: '2027-01-11', lastDay: '2027-01-17' };

    const days = calculateDailyMinutes(selectWorkItems(records, filter), filter);

    expect(days.map(({ minutes }) => minutes)).toEqual([30, 0, 0, 0, 0, 0, 30]);
  });
});

describe('where daylight saving time begins at midnight', () => {
  beforeAll(() => setTimeZone('America/Santiago'));

  it('gives that day 23 hours', () => {
    expect(getDayRange('2022-09-11', '2022-09-11')).toEqual({
      start: '2022-09-11T04:00:00.000Z',
      end: '2022-09-12T03:00:00.000Z',
    });
  });

  it('gives a week that starts on that day 7 bars', () => {
    expect(calculateDailyMinutes([], { firstDay: '2022-09-11', lastDay: '2022-09-17' })).toHaveLength(7);
  });
});
