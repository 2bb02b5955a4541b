import { listSummaryPhotoKeys } from '../work/workSummary.js';

const MAX_PHOTO_COUNT = 100;
const MAX_EDGE_PIXELS = 1200;
// The photos of a report share these pixels, so that the file stays below 10 MB whatever their number.
const TOTAL_PIXEL_COUNT = 18_000_000;
const JPEG_QUALITY_PERCENT = 70;

/**
 * Chooses the photos that a report prints, and the size to which a renderer reduces them.
 * @param {import('../work/workSummary.js').WorkSummary} workSummary
 * @returns {{ keys: string[], omittedCount: number, edgePixels: number, qualityPercent: number }}
 */
export function planReportPhotos(workSummary) {
  const allKeys = listSummaryPhotoKeys(workSummary);
  const keys = allKeys.slice(0, MAX_PHOTO_COUNT);
  return {
    keys,
    omittedCount: allKeys.length - keys.length,
    edgePixels: Math.min(MAX_EDGE_PIXELS, Math.floor(Math.sqrt(TOTAL_PIXEL_COUNT / keys.length))),
    qualityPercent: JPEG_QUALITY_PERCENT,
  };
}
