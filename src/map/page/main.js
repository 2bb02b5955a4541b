/* global maplibregl, pmtiles */
/* global postToApp, openArchive, settleRangeRequest, createStyle, createTrackData, REGION_LABEL_ZOOM */

const STREET_ZOOM = 15;
const WORLD_ZOOM = 6;
const MAX_ZOOM = 18;

let pinMarker = null;
let regionBounds = null;
let map = null;
let scene = null;
let isCameraAutomatic = true;

function fitCamera() {
  // The small preview frames what is left of the drive, so it closes in on the site as the technician approaches.
  const isApproach = scene.pin && !scene.isInteractive && regionBounds.contains(scene.pin);
  const framedTrack = isApproach ? scene.track.slice(-1) : scene.track;
  const coordinates = scene.pin ? [scene.pin, ...framedTrack] : framedTrack;
  if (coordinates.length === 0) {
    map.fitBounds(regionBounds, { animate: false });
    return;
  }
  const bounds = coordinates.reduce((result, coordinate) => result.extend(coordinate), new maplibregl.LngLatBounds());
  const hasDetail = scene.track.length > 1 || regionBounds.contains(bounds.getCenter());
  map.fitBounds(bounds, { padding: scene.padding, maxZoom: hasDetail ? STREET_ZOOM : WORLD_ZOOM, animate: false });
}

function reportCoverage() {
  const isInRegion = regionBounds.contains(map.getCenter());
  postToApp({ type: 'coverage', isInRegion, hasWorldLabels: map.getZoom() < REGION_LABEL_ZOOM });
}

function drawScene() {
  document.body.style.setProperty('--pin', scene.colors.pin);
  document.body.style.setProperty('--pin-outline', scene.colors.pinOutline);
  if (scene.pin) pinMarker.setLngLat(scene.pin).addTo(map);
  else pinMarker.remove();
  map.getSource('track')?.setData(createTrackData(scene.track));
  if (isCameraAutomatic) fitCamera();
}

function createMap() {
  map = new maplibregl.Map({
    container: 'map',
    style: createStyle(scene),
    interactive: scene.isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    maxZoom: MAX_ZOOM,
  });
  map.touchZoomRotate.disableRotation();
  map.on('style.load', drawScene);
  map.on('resize', drawScene);
  map.on('moveend', reportCoverage);
  map.on('movestart', (event) => {
    if (event.originalEvent) isCameraAutomatic = false;
  });
  map.on('click', (event) => {
    if (!scene.isPicking) return;
    isCameraAutomatic = false;
    const { lat, lng } = event.lngLat.wrap();
    postToApp({ type: 'pinPicked', lat, lng });
  });
  map.once('load', () => postToApp({ type: 'loaded' }));
}

function showScene(nextScene) {
  const previousScene = scene;
  scene = nextScene;
  if (!map) {
    createMap();
  } else if (scene.colors.flavorName !== previousScene.colors.flavorName || scene.language !== previousScene.language) {
    map.setStyle(createStyle(scene));
  }
  const hasPinMoved = String(scene.pin) !== String(previousScene?.pin);
  if (scene.pin && hasPinMoved && !map.getBounds().contains(scene.pin)) isCameraAutomatic = true;
  drawScene();
}

function reportFailure(error) {
  postToApp({ type: 'failed', errorMessage: error.message });
}

window.receiveAppMessage = function receiveAppMessage(message) {
  try {
    if (message.type === 'range') settleRangeRequest(message);
    if (message.type === 'scene') showScene(message);
    if (message.type === 'zoom') {
      isCameraAutomatic = false;
      map.zoomTo(map.getZoom() + message.step, { duration: 200 });
    }
    if (message.type === 'recenter') {
      isCameraAutomatic = true;
      fitCamera();
    }
  } catch (error) {
    // The Map constructor throws when the WebView has no WebGL.
    reportFailure(error);
  }
};

async function startPage() {
  const regionArchive = openArchive('region');
  const protocol = new pmtiles.Protocol();
  protocol.add(regionArchive);
  protocol.add(openArchive('world'));
  maplibregl.addProtocol('pmtiles', protocol.tile);
  pinMarker = new maplibregl.Marker({ element: document.createElement('div'), anchor: 'bottom' });
  pinMarker.getElement().append(document.getElementById('pin').content);

  const { minLon, minLat, maxLon, maxLat } = await regionArchive.getHeader();
  regionBounds = new maplibregl.LngLatBounds([minLon, minLat, maxLon, maxLat]);
  postToApp({ type: 'ready' });
}

startPage().catch(reportFailure);
