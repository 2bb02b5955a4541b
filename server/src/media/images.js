import sharp from 'sharp';
import { LIMITS, RuleError } from '@waydesk/domain';

const IMAGE_EDGE_PIXELS = 4096;
const THUMBNAIL_EDGE_PIXELS = 480;
// The decoder buffers whole rows, and all of an interlaced or progressive image. These two bound its memory.
const MAX_INPUT_EDGE_PIXELS = 20_000;
const MAX_PROGRESSIVE_BYTES = 200_000_000;

// No image is processed twice, so the cache would only keep decoded pixels in memory.
sharp.cache(false);
// On some platforms the default is a thread per core for each image, which would leave none for other requests.
sharp.concurrency(1);

const FILE_SIGNATURES = {
  jpeg: Buffer.from([0xff, 0xd8, 0xff]),
  png: Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]),
};

/**
 * Checks an upload by its header alone.
 * @returns {Promise<{ format: string, isLarge: boolean }>} a large image is larger than the app's photos
 */
export async function inspectImage(file) {
  const format = detectFormat(file);
  const metadata = await sharp(file, { limitInputPixels: false }).metadata().catch(rejectUnreadableImage);
  assertDecodableSize(metadata);
  return { format, isLarge: Math.max(metadata.width, metadata.height) > LIMITS.photoEdgePixels.max };
}

/** Encodes an inspected upload again in its own format: upright, without metadata, and with a thumbnail. */
export async function processImage(file, format) {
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

function assertDecodableSize(metadata) {
  const { width, height, isProgressive } = metadata;
  const createError = (limit) =>
    new RuleError('image_too_large', `file has ${width} x ${height} pixels; the limit is ${limit}`);

  if (width * height > LIMITS.imagePixels.max) throw createError(`${LIMITS.imagePixels.max} pixels`);
  if (Math.max(width, height) > MAX_INPUT_EDGE_PIXELS) throw createError(`${MAX_INPUT_EDGE_PIXELS} pixels an edge`);
  if (isProgressive && estimateDecodedBytes(metadata) > MAX_PROGRESSIVE_BYTES) {
    throw createError(`${MAX_PROGRESSIVE_BYTES} decoded bytes for an interlaced or progressive image`);
  }
}

/** A progressive JPEG is held as 16-bit coefficients, of which chroma subsampling leaves half. */
function estimateDecodedBytes({ format, width, height, channels, depth, chromaSubsampling }) {
  const hasTwoByteSamples = format === 'jpeg' ? chromaSubsampling !== '4:2:0' : depth === 'ushort';
  return width * height * channels * (hasTwoByteSamples ? 2 : 1);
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
