import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpoExport } from './expoProcess.mjs';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|bench)\/|\.test\.jsx?$/;

/** Returns the bundle's source paths, which are relative to the repository root. */
async function readBundleSources(outputDirectory, platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
  const mapTexts = await Promise.all(mapNames.map((name) => readFile(path.join(bundleDirectory, name), 'utf8')));
  return mapTexts.flatMap((mapText) => JSON.parse(mapText).sources);
}

function assertOnlyProductionSources(platform, sources) {
  // Without this check, a change of the path format would make the pattern match nothing and pass.
  if (!sources.includes('/App.js')) {
    throw new Error(`The ${platform} source map does not list /App.js among its ${sources.length} sources`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(', ')}`);
  }
}

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'waydesk-export-'));
const outputDirectory = path.join(temporaryDirectory, 'bundles');
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // React Native ships no Hermes compiler for Linux on Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpoExport([...platformArguments, ...bytecodeArguments, '--source-maps', '--output-dir', outputDirectory], {
    EXPO_PUBLIC_API_URL: 'https://api.waydesk.example',
    // Metro caches inlined variables in TMPDIR, and a later release build must not inherit this address.
    TMPDIR: temporaryDirectory,
  });
  for (const platform of PLATFORMS) {
    const sources = await readBundleSources(outputDirectory, platform);
    assertOnlyProductionSources(platform, sources);
    console.log(`${platform}: ${sources.length} sources, none of them development code`);
  }
} finally {
  await rm(temporaryDirectory, { recursive: true });
}
