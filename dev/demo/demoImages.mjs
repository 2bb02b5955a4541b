import path from 'node:path';
import sharp from 'sharp';
import { ROOT_DIRECTORY } from '../server/directories.cjs';

/** Returns dev/demo/images/`imageName`.svg as PNG bytes, since the server accepts only PNG and JPEG. */
export function renderDemoImage(imageName) {
  return sharp(path.join(ROOT_DIRECTORY, 'dev/demo/images', `${imageName}.svg`))
    .png()
    .toBuffer();
}
