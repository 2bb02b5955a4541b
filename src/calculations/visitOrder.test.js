import { buildVisit } from '../../dev/testing/recordFactories';
import { getListedTimes, sortUnfinishedFirst } from './visitOrder';

const YESTERDAY = '2027-01-11T10:00:00.000Z';

describe('getListedTimes', () => {
  it('returns the planned times of a visit that was done on its day', () => {
    expect(getListedTimes(buildVisit({ status: 'completed' }))).toEqual({
      start: '2027-01-12T10:00:00.000Z',
      end: '2027-01-12T11:00:00.000Z',
      isOffPlan: false,
    });
  });

  it('returns the arrival and finish of a visit that was done on another day', () => {
    expect(getListedTimes(buildVisit({ status: 'completed', plannedStart: YESTERDAY }))).toEqual({
      start: '2027-01-12T08:15:00.000Z',
      end: '2027-01-12T08:45:00.000Z',
      isOffPlan: true,
    });
  });

  it('returns no end while a visit from another day is under way', () => {
    expect(getListedTimes(buildVisit({ status: 'travelling', plannedStart: YESTERDAY })).end).toBeNull();
  });
});

it('sorts finished visits by when they were done', () => {
  const visits = [
    buildVisit({ id: 'cancelled', status: 'cancelled', plannedStart: '2027-01-11T15:00:00.000Z' }),
    buildVisit({ id: 'doneToday', status: 'completed', plannedStart: YESTERDAY }),
  ];

  expect(sortUnfinishedFirst(visits).map(({ id }) => id)).toEqual(['doneToday', 'cancelled']);
});
