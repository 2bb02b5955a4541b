import { BLANK_INK, clampPoint, countInkPoints, endStroke, extendStroke, startStroke } from './signatureInk';

function beginStroke(ink, [firstPoint, ...otherPoints]) {
  return otherPoints.reduce(extendStroke, startStroke(ink, firstPoint));
}

function buildLine(pointCount) {
  return Array.from({ length: pointCount }, (_, index) => ({ x: 10 + index * 2, y: 50 }));
}

describe('strokes', () => {
  it('draws a tap as a dot', () => {
    const ink = endStroke(startStroke(BLANK_INK, { x: 10, y: 20 }));

    expect(ink.settledPath).toBe('M10.0 20.0l0.1 0L10.0 20.0');
  });

  it('curves through the midpoints and ends at the last point', () => {
    const points = [
      { x: 0, y: 0 },
      { x: 10, y: 0 },
      { x: 10, y: 10 },
    ];

    expect(endStroke(beginStroke(BLANK_INK, points)).settledPath).toBe(
      'M0.0 0.0l0.1 0Q0.0 0.0 5.0 0.0Q10.0 0.0 10.0 5.0L10.0 10.0',
    );
  });

  it('ignores a move outside a stroke', () => {
    expect(endStroke(extendStroke(BLANK_INK, { x: 10, y: 20 }))).toBe(BLANK_INK);
  });

  it('keeps the active path short during a stroke of 5,000 points', () => {
    expect(beginStroke(BLANK_INK, buildLine(5000)).activePath.length).toBeLessThan(1300);
  });

  it('continues the active path where the settled path ends', () => {
    const ink = beginStroke(BLANK_INK, buildLine(51));

    expect(ink.settledPath).toMatch(/ 107\.0 50\.0$/);
    expect(ink.activePath).toBe('M107.0 50.0Q108.0 50.0 109.0 50.0');
  });
});

describe('countInkPoints', () => {
  function countPoints(strokes) {
    return countInkPoints(strokes.reduce((ink, points) => endStroke(beginStroke(ink, points)), BLANK_INK));
  }

  function buildSegment([startX, startY], [endX, endY], pointCount) {
    return Array.from({ length: pointCount }, (_, index) => ({
      x: startX + ((endX - startX) * index) / (pointCount - 1),
      y: startY + ((endY - startY) * index) / (pointCount - 1),
    }));
  }

  it.each([2, 9, 51])('counts 21 points on a line of 100 that is reported as %i touches', (touchCount) => {
    expect(countPoints([buildSegment([10, 50], [110, 50], touchCount)])).toBe(21);
  });

  it('counts more than 20 points in a large X of 18 touches', () => {
    const strokes = [buildSegment([20, 20], [120, 120], 9), buildSegment([120, 20], [20, 120], 9)];

    expect(countPoints(strokes)).toBeGreaterThan(20);
  });

  it('counts nothing for 20 taps', () => {
    expect(countPoints(Array.from({ length: 20 }, () => [{ x: 50, y: 50 }]))).toBe(0);
  });

  it('counts 20 taps that slip on one spot as one', () => {
    expect(countPoints(Array.from({ length: 20 }, () => buildSegment([50, 50], [56, 50], 3)))).toBe(2);
  });

  it('counts nothing for a finger that trembles', () => {
    expect(countPoints([Array.from({ length: 200 }, (_, index) => ({ x: 10 + (index % 2) * 3, y: 20 }))])).toBe(0);
  });
});

describe('clampPoint', () => {
  it.each([
    [
      { x: 50, y: 40 },
      { x: 50, y: 40 },
    ],
    [
      { x: -20, y: 500 },
      { x: 6, y: 94 },
    ],
    [
      { x: 900, y: -1 },
      { x: 294, y: 6 },
    ],
  ])('maps %j to %j', (point, expectedPoint) => {
    expect(clampPoint(point, { width: 300, height: 100 }, 6)).toEqual(expectedPoint);
  });
});
