/** Asset module ids. The files stay outside the JavaScript bundle and are read only when a map is shown. */
export const MAP_ASSETS = {
  page: require('@assets/map/page.html'),
  region: require('@assets/map/region.pmtiles'),
  world: require('@assets/map/world.pmtiles'),
};
