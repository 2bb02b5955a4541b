import sharp from 'sharp';
import { LIMITS, RuleError } from '@waydesk/domain';

const IMAGE_EDGE_PIXELS = 4096;
const THUMBNAIL_EDGE_PIXELS = 480;

const FILE_SIGNATURES = {
  jpeg: Buffer.from([0xff, 0xd8, 0xff]),
  png: Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]),
};

/** Encodes an upload again in its own format: upright, without metadata, and with a thumbnail. */
export async function processImage(file) {
  const format = detectFormat(file);
  const { width, height } = await sharp(file, { limitInputPixels: false }).metadata().catch(rejectUnreadableImage);
  if (width * height > LIMITS.imagePixels.max) {
    throw new RuleError(
      'image_too_large',
      `file has ${width} x ${height} pixels; the limit is ${LIMITS.imagePixels.max}`,
    );
  }

  const content = await encodeImage(file, format, IMAGE_EDGE_PIXELS).catch(rejectUnreadableImage);
  const thumbnail = await encodeImage(content, format, THUMBNAIL_EDGE_PIXELS);
  return { contentType: `image/${format}`, content, thumbnail };
}

// Checked before sharp sees the bytes, so that none of its other decoders (SVG, TIFF, HEIF) runs on an upload.
function detectFormat(file) {
  for (const [format, signature] of Object.entries(FILE_SIGNATURES)) {
    if (file.subarray(0, signature.length).equals(signature)) return format;
  }
  throw new RuleError('unsupported_image', 'file must be a JPEG or PNG image');
}

function encodeImage(input, format, edgePixels) {
  // Some cameras write JPEG files that decode with warnings, which the default setting refuses.
  return sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .toFormat(format)
    .toBuffer();
}

function rejectUnreadableImage(error) {
  throw new RuleError('unsupported_image', `file cannot be decoded: ${error.message}`);
}
