import { FITTED_TRANSFORM, panTransform, zoomTransform } from './zoomTransform';

const SIZE = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

it('keeps the content under the focal point in position', () => {
  expect(zoomTransform(FITTED_TRANSFORM, 2, { x: 100, y: 600 }, SIZE)).toEqual({ scale: 2, x: 100, y: -200 });
});

it('limits the scale to 6', () => {
  expect(zoomTransform(FITTED_TRANSFORM, 20, CENTER, SIZE).scale).toBe(6);
});

it('centers the content again when it is zoomed out fully', () => {
  expect(zoomTransform({ scale: 2, x: 150, y: 90 }, 0.1, CENTER, SIZE)).toEqual({ scale: 1, x: 0, y: 0 });
});

it("stops a pan at the content's edge", () => {
  const transform = panTransform({ scale: 2, x: 0, y: 0 }, { changeX: 900, changeY: -50 }, SIZE);

  expect(transform).toEqual({ scale: 2, x: 200, y: -50 });
});
