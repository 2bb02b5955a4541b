import { existsSync } from 'node:fs';
import path from 'node:path';
import { readDevelopmentEnvironment } from '../server/environment.mjs';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH or the first Chromium on PATH; undefined if that file does not exist. */
export function findChromium() {
  const { CHROMIUM_PATH, PATH } = readDevelopmentEnvironment();
  const pathCandidates = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  );
  return (CHROMIUM_PATH ? [CHROMIUM_PATH] : pathCandidates).find((candidate) => existsSync(candidate));
}
