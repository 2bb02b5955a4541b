import { listMonthWeeks, listWeekDays } from './calendarDays';

describe('listWeekDays', () => {
  it.each([
    [0, '2026-12-27', '2027-01-02'],
    [1, '2026-12-28', '2027-01-03'],
    [6, '2026-12-26', '2027-01-01'],
  ])('lists the week of 1 January 2027 with weekStartsOn %i', (weekStartsOn, expectedFirstDay, expectedLastDay) => {
    const days = listWeekDays('2027-01-01', weekStartsOn);

    expect([days[0], days[6]]).toEqual([expectedFirstDay, expectedLastDay]);
  });
});

describe('listMonthWeeks', () => {
  it('reaches the last day of a month that needs six rows', () => {
    const weeks = listMonthWeeks('2027-01-20', 0);

    expect(weeks.map(([firstDay]) => firstDay)).toEqual([
      '2026-12-27',
      '2027-01-03',
      '2027-01-10',
      '2027-01-17',
      '2027-01-24',
      '2027-01-31',
    ]);
  });
});
