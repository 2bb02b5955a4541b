import { buildVisit } from '../../dev/testing/recordFactories';
import { selectStartupVisits } from './startupVisits';

const PERIOD = { startMs: Date.parse('2026-03-10T00:00:00.000Z'), endMs: Date.parse('2026-03-15T00:00:00.000Z') };

function buildDayVisit(day, fields) {
  return buildVisit({ plannedStart: `${day}T09:00:00.000Z`, plannedEnd: `${day}T10:00:00.000Z`, ...fields });
}

function selectDays(visits) {
  return selectStartupVisits(visits, PERIOD).map(({ plannedStart }) => plannedStart.slice(0, 10));
}

it('keeps the finished visits of the last week only', () => {
  const visits = ['2026-03-02', '2026-03-03'].map((day) => buildDayVisit(day, { status: 'cancelled' }));

  expect(selectDays(visits)).toEqual(['2026-03-03']);
});

it('keeps an overdue visit of any age', () => {
  expect(selectDays([buildDayVisit('2025-01-05')])).toEqual(['2025-01-05']);
});

it('keeps every visit up to a week after the period', () => {
  expect(selectDays(Array.from({ length: 30 }, () => buildDayVisit('2026-03-21')))).toHaveLength(30);
});

it('keeps the first 10 later visits', () => {
  const visits = Array.from({ length: 12 }, (_, index) => buildDayVisit(`2026-04-${21 - index}`));

  const days = selectDays(visits);

  expect([days.length, days.at(-1)]).toEqual([10, '2026-04-19']);
});
