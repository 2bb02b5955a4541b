import {
  calculateOverlapMinutes,
  createInterval,
  findOverlappingEntries,
  listUnloggedIntervals,
} from './timeIntervals';

function buildInterval(startTime, endTime) {
  return createInterval(`2027-01-12T${startTime}Z`, `2027-01-12T${endTime}Z`);
}

function buildEntry(startTime, minutes) {
  return { start: `2027-01-12T${startTime}Z`, minutes };
}

it.each([
  ['shares 34 minutes', '11:20', 1],
  ['starts at its end', '11:54', 0],
  ['shares only the seconds that its duration was rounded by', '11:53:35', 0],
])('compares an entry with an interval that %s', (_, startTime, expectedCount) => {
  const interval = buildInterval(startTime, '12:30');

  expect(findOverlappingEntries([buildEntry('11:13', 41)], interval)).toHaveLength(expectedCount);
});

it.each([
  ['an entry before it', [buildEntry('08:30', 15)], [['09:00', '10:30']]],
  [
    'an entry inside it',
    [buildEntry('09:30', 15)],
    [
      ['09:00', '09:30'],
      ['09:45', '10:30'],
    ],
  ],
  ['an entry inside another', [buildEntry('09:10', 5), buildEntry('08:50', 70)], [['10:00', '10:30']]],
  ['an entry that covers all but seconds', [buildEntry('09:00:40', 89)], []],
])('lists what is unlogged of 09:00 to 10:30 with %s', (_, timeEntries, expectedTimes) => {
  expect(listUnloggedIntervals(timeEntries, buildInterval('09:00', '10:30'))).toEqual(
    expectedTimes.map((times) => buildInterval(...times)),
  );
});

describe('an entry of 60 minutes from 09:00 with a 30-minute break', () => {
  const timeEntry = { ...buildEntry('09:00', 60), breakMinutes: 30 };

  it('overlaps an interval that starts at 10:15', () => {
    expect(calculateOverlapMinutes(timeEntry, buildInterval('10:15', '11:00'))).toBe(15);
  });

  it('counts no more than its 60 minutes a second time', () => {
    expect(calculateOverlapMinutes(timeEntry, buildInterval('08:00', '12:00'))).toBe(60);
  });

  it('leaves no unlogged time until 10:30', () => {
    expect(listUnloggedIntervals([timeEntry], buildInterval('09:00', '10:30'))).toEqual([]);
  });
});
