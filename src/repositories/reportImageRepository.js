import { planReportPhotos } from '@waydesk/domain';
import { getImageUri, readImageBase64 } from './mediaRepository';

const PNG_BASE64_PREFIX = 'iVBOR';

/**
 * Reads the images of a signature's report, downloading those that the phone lacks. It rejects without the signature's
 * own image; a logo or photo that cannot be read is left out.
 * @returns {Promise<Map<string, string>>} data URIs by media key
 */
export async function readReportImages(workspace, { imageKey, workSummary }) {
  const { documentSharing, logger } = workspace.services;
  const { keys, edgePixels, qualityPercent } = planReportPhotos(workSummary);
  const logoKey = workSummary.letterhead?.logoKey;
  const images = new Map([[imageKey, await readDataUri(workspace, imageKey, 'signature')]]);

  function logFailure(error) {
    logger.warn('report image could not be read', error);
  }

  // The downloads overlap, so that a dead connection costs one timeout.
  const [logo, ...photoUris] = await Promise.all([
    logoKey && readDataUri(workspace, logoKey, 'thumbnail').catch(logFailure),
    ...keys.map((key) => getImageUri(workspace, key, 'thumbnail').catch(logFailure)),
  ]);
  if (logo) images.set(logoKey, logo);

  // An unsent photo has its full size, so only one is decoded at a time.
  for (const [index, uri] of photoUris.entries()) {
    const photo =
      uri && (await documentSharing.readReducedPhoto(uri, { edgePixels, qualityPercent }).catch(logFailure));
    if (photo) images.set(keys[index], photo);
  }
  return images;
}

async function readDataUri(workspace, key, variant) {
  const base64 = await readImageBase64(workspace, key, variant);
  return `data:image/${base64.startsWith(PNG_BASE64_PREFIX) ? 'png' : 'jpeg'};base64,${base64}`;
}
