import { BLANK_INK, clampPoint, endStroke, extendStroke, startStroke } from './signatureInk';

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

  it('counts the points of all finished strokes', () => {
    const firstStrokeInk = endStroke(beginStroke(BLANK_INK, buildLine(12)));

    expect(endStroke(beginStroke(firstStrokeInk, buildLine(8))).pointCount).toBe(20);
  });

  it('counts a resting finger as one point', () => {
    const points = Array.from({ length: 50 }, (_, index) => ({ x: 10 + (index % 2) * 0.4, y: 20 }));

    expect(endStroke(beginStroke(BLANK_INK, points)).pointCount).toBe(1);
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
