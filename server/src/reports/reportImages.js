import sharp from 'sharp';
import { planReportPhotos } from '@waydesk/domain';
import { findImage } from '../media/sql.js';

const LOGO_ENCODING = { edgePixels: 480, format: 'png' };
const SIGNATURE_ENCODING = { edgePixels: 800, format: 'png' };

/**
 * Loads and reduces one image at a time, so that only one original is in memory.
 * @returns {Promise<Map<string, string>>} data URIs by media key; a key that the desk does not have is absent
 */
export async function loadReportImages({ pool, logger }, { deskId, imageKey, workSummary }) {
  const { keys, edgePixels, qualityPercent } = planReportPhotos(workSummary);
  const logoKey = workSummary.letterhead?.logoKey;
  const encodingsByKey = new Map(keys.map((key) => [key, { edgePixels, format: 'jpeg', quality: qualityPercent }]));
  if (logoKey) encodingsByKey.set(logoKey, LOGO_ENCODING);
  encodingsByKey.set(imageKey, SIGNATURE_ENCODING);

  const images = new Map();
  for (const [key, encoding] of encodingsByKey) {
    const image = await findImage(pool, { key, deskIds: [deskId], isThumbnail: false });
    if (image) images.set(key, await encodeDataUri(image.content, encoding));
    else logger.warn({ deskId, key }, 'report image not found');
  }
  return images;
}

async function encodeDataUri(content, { edgePixels, format, quality }) {
  const bytes = await sharp(content)
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toFormat(format, { quality })
    .toBuffer();
  return `data:image/${format};base64,${bytes.toString('base64')}`;
}
