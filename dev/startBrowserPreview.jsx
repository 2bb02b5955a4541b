import { createRoot } from 'react-dom/client';
import { registerApp } from '../App';
import { API_PORT, TOOLS_PORT } from './devPorts';
import { createBrowserServices } from './fakes/browser/createBrowserServices';
import { loadEmbeddedFonts } from './fakes/browser/loadEmbeddedFonts';
import { createSettingsStore } from './fakes/createSettingsStore';
import { CollapsedPanel } from './panel/CollapsedPanel';
import { createDevTools } from './panel/createDevTools';
import { FramedPreview } from './panel/FramedPreview';

const MIN_FRAMED_WIDTH_PX = 820;
const SETTINGS_KEY = 'waydesk-dev-settings';
// A phone's screen cannot scroll, but the page could, to the toast that waits below its edge.
// On a phone a covered screen keeps its size. Under `display: none` its rows measure 0, and FlashList mounts them all.
const PHONE_LAYOUT_CSS = `
  #root { overflow: clip }
  #root :is(input, textarea) { outline: none }
  #root [aria-hidden='true'][style*='display: none'] { display: flex !important; content-visibility: hidden }
`;

/**
 * A wide window shows the panel beside an iframe that loads this page again with `panel=off`, so the app has a
 * phone-sized viewport of its own. `apiPort` and `toolsPort` in the query string override the default ports.
 */
export function startBrowserPreview() {
  const query = new URLSearchParams(window.location.search);
  const hasPanel = query.get('panel') !== 'off';
  if (hasPanel && window.innerWidth >= MIN_FRAMED_WIDTH_PX) {
    query.set('panel', 'off');
    renderPanel(document.getElementById('root'), <FramedPreview appUrl={`?${query}`} />);
    return;
  }

  loadEmbeddedFonts();
  const settings = createSettingsStore(JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}'));
  settings.subscribe((values) => localStorage.setItem(SETTINGS_KEY, JSON.stringify(values)));
  const services = createBrowserServices({ apiUrl: buildLocalUrl(query.get('apiPort') ?? API_PORT), settings });
  const devTools = createDevTools({
    services,
    settings,
    toolsUrl: buildLocalUrl(query.get('toolsPort') ?? TOOLS_PORT),
  });
  globalThis.waydeskDevTools = devTools;
  document.head.appendChild(document.createElement('style')).textContent = PHONE_LAYOUT_CSS;
  registerApp(services);

  if (hasPanel) {
    const panelContainer = document.body.appendChild(document.createElement('div'));
    renderPanel(panelContainer, <CollapsedPanel devTools={devTools} />);
  }
}

function renderPanel(container, panel) {
  createRoot(container).render(
    <>
      <link rel="stylesheet" href="/dev-panel.css" precedence="default" />
      {panel}
    </>,
  );
}

function buildLocalUrl(port) {
  return `http://${window.location.hostname}:${Number(port)}`;
}
