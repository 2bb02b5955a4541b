import { captureRef } from 'react-native-view-shot';

const SVG_EXPORT_TIMEOUT_MS = 3000;

class CaptureError extends Error {
  name = 'CaptureError';
  code = 'capture_failed';
}

/**
 * view-shot reaches iOS through the bridge interop layer, where its module has been reported missing, so the SVG's own
 * export is the fallback.
 * @returns {Promise<string>} a PNG as base64
 */
export async function captureSignatureImage({ view, svg, clock, logger }) {
  try {
    return await captureRef(view, { format: 'png', result: 'base64' });
  } catch (viewShotError) {
    logger.warn('capturing the signature view failed', viewShotError);
    const imageBase64 = await exportSvg(svg, clock);
    if (imageBase64) return imageBase64;
    throw new CaptureError('captureRef failed and Svg.toDataURL returned no image', { cause: viewShotError });
  }
}

// toDataURL has no error callback: on a failure it passes no image, or never calls back.
function exportSvg(svg, clock) {
  return new Promise((resolve) => {
    const timeoutHandle = clock.setTimeout(resolve, SVG_EXPORT_TIMEOUT_MS);
    svg.toDataURL((imageBase64) => {
      clock.clearTimeout(timeoutHandle);
      resolve(imageBase64);
    });
  });
}
