/* global basemaps */
/* exported createStyle, createTrackData, REGION_LABEL_ZOOM */

const REGION_LABEL_ZOOM = 9;
const MINOR_ROAD_LABEL_ZOOM = 14;
const CITY_LABEL_SIZE = 13;
// The page has one background layer of its own, and no sprite sheet for the icons of the others.
const OMITTED_LAYER_IDS = ['background', 'pois', 'roads_shields', 'roads_oneway'];

const THEME_COLOR_BY_FLAVOR_KEY = [
  [/_halo$/, 'labelHalo'],
  [/label/, 'label'],
  [/casing/, 'roadCasing'],
  [/(major|highway|link)$/, 'majorRoad'],
  [/(minor|minor_a|minor_b|minor_service|other|pier)$/, 'minorRoad'],
  [/^(park|wood|scrub)_/, 'park'],
  [/^(earth|hospital|industrial|school|pedestrian|aerodrome|zoo)$/, 'land'],
  [/^water$/, 'water'],
  [/^buildings$/, 'building'],
];

function createFlavor(colors) {
  const entries = Object.entries(basemaps.namedFlavor(colors.flavorName)).map(([key, stockColor]) => {
    const match = THEME_COLOR_BY_FLAVOR_KEY.find(([pattern]) => pattern.test(key));
    return [key, match ? colors[match[1]] : stockColor];
  });
  return Object.fromEntries(entries);
}

function createArchiveLayers(archiveName, { colors, language }) {
  const layers = basemaps
    .layers(archiveName, createFlavor(colors), { lang: language })
    .filter((layer) => !OMITTED_LAYER_IDS.includes(layer.id));
  for (const layer of layers) {
    if (layer.type === 'symbol') {
      delete layer.layout['icon-image'];
      // Without a `glyphs` URL, MapLibre draws labels with this system font.
      layer.layout['text-font'] = ['sans-serif'];
    }
    if (layer.id === 'roads_labels_minor') layer.minzoom = MINOR_ROAD_LABEL_ZOOM;
    // The stock city label is large enough to hide the pin and the track on a phone.
    if (layer.id === 'places_locality') layer.layout['text-size'] = CITY_LABEL_SIZE;
    layer.id = `${archiveName}_${layer.id}`;
  }
  return {
    shapes: layers.filter((layer) => layer.type !== 'symbol'),
    labels: layers.filter((layer) => layer.type === 'symbol'),
  };
}

function createTrackLayers(colors) {
  const line = { type: 'line', source: 'track', layout: { 'line-cap': 'round', 'line-join': 'round' } };
  return [
    { ...line, id: 'track_casing', paint: { 'line-color': colors.trackCasing, 'line-width': 8 } },
    { ...line, id: 'track', paint: { 'line-color': colors.track, 'line-width': 4.5 } },
    {
      id: 'track_end',
      type: 'circle',
      source: 'track',
      filter: ['==', ['geometry-type'], 'Point'],
      paint: {
        'circle-radius': 6,
        'circle-color': colors.track,
        'circle-stroke-color': colors.trackCasing,
        'circle-stroke-width': 3,
      },
    },
  ];
}

/** Returns the GeoJSON of the track's line and of its latest position. */
function createTrackData(coordinates) {
  const geometries = [];
  if (coordinates.length > 1) geometries.push({ type: 'LineString', coordinates });
  if (coordinates.length > 0) geometries.push({ type: 'Point', coordinates: coordinates[coordinates.length - 1] });
  return {
    type: 'FeatureCollection',
    features: geometries.map((geometry) => ({ type: 'Feature', properties: {}, geometry })),
  };
}

function createStyle(scene) {
  const world = createArchiveLayers('world', scene);
  const region = createArchiveLayers('region', scene);
  return {
    version: 8,
    sources: {
      world: { type: 'vector', url: 'pmtiles://world' },
      region: { type: 'vector', url: 'pmtiles://region' },
      track: { type: 'geojson', data: createTrackData(scene.track) },
    },
    layers: [
      // The world archive has no ocean polygons.
      { id: 'background', type: 'background', paint: { 'background-color': scene.colors.water } },
      ...world.shapes,
      ...region.shapes,
      ...world.labels.map((layer) => ({ ...layer, maxzoom: REGION_LABEL_ZOOM })),
      ...region.labels.map((layer) => ({ ...layer, minzoom: Math.max(layer.minzoom ?? 0, REGION_LABEL_ZOOM) })),
      ...createTrackLayers(scene.colors),
    ],
  };
}
