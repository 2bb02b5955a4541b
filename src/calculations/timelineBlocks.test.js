import { buildDayAxis } from './dayAxis';
import { findPressedBlocks, getExtent, layOutBlocks } from './timelineBlocks';

const HOUR_MS = 3_600_000;
const DAY = new Date(2027, 0, 12);
// It runs from 08:00 to 18:00, so an hour is 0.1 wide.
const AXIS = buildDayAxis(DAY, []);

function buildBooking([startHour, endHour]) {
  return { startHour, startMs: DAY.getTime() + startHour * HOUR_MS, endMs: DAY.getTime() + endHour * HOUR_MS };
}

function layOutHours(...hourPairs) {
  return layOutBlocks(AXIS, hourPairs.map(buildBooking));
}

describe('getExtent', () => {
  it('widens a very short visit', () => {
    expect(getExtent(AXIS, buildBooking([9, 9.01])).width).toBe(0.02);
  });

  it('keeps a widened visit inside the axis', () => {
    expect(getExtent(AXIS, buildBooking([17.99, 18])).left).toBe(0.98);
  });

  it('cuts a visit that spans days', () => {
    expect(getExtent(AXIS, buildBooking([-5, 30]))).toEqual({
      left: 0,
      width: 1,
      isCutAtStart: true,
      isCutAtEnd: true,
    });
  });
});

describe('layOutBlocks', () => {
  it('keeps consecutive visits in one lane', () => {
    expect(layOutHours([9, 10], [10, 11]).laneCount).toBe(1);
  });

  it('puts an overlapping visit in the first free lane', () => {
    const { blocks } = layOutHours([9, 11], [10, 13], [12, 14]);

    expect(blocks.map(({ laneIndex }) => laneIndex)).toEqual([0, 1, 0]);
  });

  it('uses at most four lanes', () => {
    expect(layOutHours(...Array(9).fill([9, 10])).laneCount).toBe(4);
  });
});

describe('findPressedBlocks', () => {
  function listPressedHours(position, ...hourPairs) {
    return findPressedBlocks(layOutHours(...hourPairs).blocks, position, 0.14).map(({ startHour }) => startHour);
  }

  it('finds nothing in a gap', () => {
    expect(listPressedHours(0.5, [9, 10])).toEqual([]);
  });

  it('finds a short visit from a press beside it', () => {
    expect(listPressedHours(0.16, [9, 9.25])).toEqual([9]);
  });

  it("prefers the visit under the finger to its neighbour's target", () => {
    expect(listPressedHours(0.19, [9, 10], [10, 11])).toEqual([9]);
  });

  it('includes a neighbour that is too narrow to aim at', () => {
    expect(listPressedHours(0.19, [9, 10], [10, 10.25])).toEqual([9, 10]);
  });

  it('finds both of two overlapping visits', () => {
    expect(listPressedHours(0.25, [9, 11], [10, 12])).toEqual([9, 10]);
  });
});
