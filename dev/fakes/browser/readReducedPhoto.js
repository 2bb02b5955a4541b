/** Does with a canvas what expo-image-manipulator does on a phone. */
export async function readReducedPhoto(uri, { edgePixels, qualityPercent }) {
  const image = await window.createImageBitmap(await (await window.fetch(uri)).blob());
  const scale = Math.min(1, edgePixels / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(image.width * scale);
  canvas.height = Math.round(image.height * scale);
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', qualityPercent / 100);
}
