// Builds assets/map/page.html from src/map/page/ and the map libraries. With --check, only compares.
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_PATH = 'assets/map/page.html';
const STYLE_PATH = 'node_modules/maplibre-gl/dist/maplibre-gl.css';
const SCRIPT_PATHS = [
  'node_modules/maplibre-gl/dist/maplibre-gl.js',
  'node_modules/pmtiles/dist/pmtiles.js',
  'node_modules/@protomaps/basemaps/dist/basemaps.js',
  'src/map/page/bridge.js',
  'src/map/page/style.js',
  'src/map/page/main.js',
];

function resolveProjectPath(relativePath) {
  return path.join(path.dirname(require.main.filename), '..', relativePath);
}

function readProjectFile(relativePath) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

function createScriptElement(scriptPath) {
  const code = readProjectFile(scriptPath).replace(/^\/\/# sourceMappingURL=.*$/gm, '');
  return `<script>\n${code}\n</script>`;
}

// Replacer functions keep `$` sequences in the libraries from being read as replacement patterns.
const page = readProjectFile('src/map/page/template.html')
  .replace('<!-- styles -->', () => `<style>${readProjectFile(STYLE_PATH)}</style>`)
  .replace('<!-- scripts -->', () => SCRIPT_PATHS.map(createScriptElement).join('\n'));

if (!process.argv.includes('--check')) {
  writeFileSync(resolveProjectPath(OUTPUT_PATH), page);
} else if (readProjectFile(OUTPUT_PATH) !== page) {
  console.error(`${OUTPUT_PATH} is out of date; run "npm run generate:map"`);
  process.exitCode = 1;
}
