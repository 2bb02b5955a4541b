import fc from 'fast-check';
import { formatCoordinates, parseCoordinates } from './coordinateInput';

describe('parseCoordinates', () => {
  it.each([
    '-34.9075, -56.21',
    '-34.9075,-56.21',
    '  -34.9075   -56.21\n',
    '(−34.9075, −56.21)',
    '-34,9075; -56,21',
    '-34,9075, -56,21',
    '-34,9075,-56,21',
    'Lat: -34.9075 Long: -56.21',
    'lng: -56.21, lat: -34.9075',
    '34.9075° S, 56.21° W',
    '34,90750° S, 56,21000° O',
    '56.21w 34.9075s',
    `34°54'27.0"S 56°12'36.0"W`,
    '34º 54′ 27″ S, 56º 12′ 36″ W',
    'S 34° 54.450 W 056° 12.600',
    '34°54’27”S 56°12’36”W',
    '\u202a–34.9075,\u00a0–56.21\u202c',
    '－３４．９０７５，－５６．２１',
    '-34.9075, -56.21.',
    'geo:-34.9075,-56.21?z=17',
    'geo:0,0?q=-34.9075,-56.21(Harbor)',
    'https://www.google.com/maps/@-34.9075,-56.21,17z',
    'https://www.google.com/maps/place/Harbor/@-34.9,-56.2,15z/data=!4m6!8m2!3d-34.9075!4d-56.21!16s',
    'https://www.google.com/maps/search/?api=1&query=-34.9075%2C-56.21',
    'https://www.google.com/maps/search/-34.9075,+-56.21',
    'Here is the site: https://maps.google.com/?q=-34.9075,-56.21',
    'https://maps.apple.com/?ll=-34.9075,-56.21&q=Harbor',
    'https://maps.apple.com/place?coordinate=-34.9075,-56.21',
    'https://waze.com/ul?ll=-34.9075%2C-56.21&navigate=yes',
    'https://www.openstreetmap.org/?mlat=-34.9075&mlon=-56.21#map=15/-34.9/-56.2',
    'https://www.openstreetmap.org/#map=17/-34.9075/-56.21',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ pin: { lat: -34.9075, lng: -56.21 } });
  });

  it.each([
    'https://www.google.com/maps/dir/-34.88,-56.15/-34.9075,-56.21/@-34.89,-56.18,13z',
    "https://www.google.com/maps/dir//'-34.9075,-56.21'/@-34.89,-56.18,13z",
    'https://www.google.com/maps/dir/Depot/-34.88,-56.15/-34.9075,+-56.21',
    'https://www.google.com/maps/dir/Depot/Harbor/@-34.89,-56.18,13z/data=!4m14!4m13!1m5!1m1!1s0x1:0x2!2m2!1d-56.15!2d-34.88!1m5!1m1!1s0x3:0x4!2m2!1d-56.21!2d-34.9075!3e0?entry=ttu',
    'https://www.google.com/maps/dir/-34.88,-56.15/Harbor/@-34.89,-56.18,13z/data=!4m8!4m7!1m0!1m5!1m1!1s0x3:0x4!2m2!1d-56.21!2d-34.9075',
    'https://www.google.com/maps/dir/?api=1&origin=-34.88,-56.15&destination=-34.9075%2C-56.21',
    'https://maps.google.com/?ll=-34.89,-56.18&daddr=-34.88,-56.15+to:-34.9075,-56.21',
    'https://maps.apple.com/directions?source=-34.88,-56.15&destination=-34.9075,-56.21',
    'https://www.waze.com/live-map/directions?from=ll.-34.88%2C-56.15&to=ll.-34.9075%2C-56.21',
    'https://www.openstreetmap.org/directions?route=-34.88%2C-56.15%3B-34.9075%2C-56.21#map=14/-34.89/-56.18',
    'https://www.bing.com/maps?rtp=pos.-34.88_-56.15~pos.-34.9075_-56.21&cp=-34.89~-56.18',
    'google.navigation:q=-34.9075,-56.21',
  ])('reads the destination of %s', (link) => {
    expect(parseCoordinates(link)).toEqual({ pin: { lat: -34.9075, lng: -56.21 } });
  });

  it.each([
    'https://www.google.com/maps/dir/Depot/Harbor/@-34.89,-56.18,13z',
    'https://www.google.com/maps/dir/-34.88,-56.15/Harbor/@-34.89,-56.18,13z',
    'https://www.google.com/maps/dir/-34.88,-56.15/@-34.89,-56.18,13z',
    'https://www.google.com/maps/dir/Depot//@-34.89,-56.18,13z/data=!4m8!4m7!1m5!1m1!1s0x1:0x2!2m2!1d-56.15!2d-34.88!1m0',
    'https://maps.apple.com/?saddr=-34.88,-56.15&daddr=Harbor&ll=-34.89,-56.18',
    'https://www.openstreetmap.org/directions?route=-34.88%2C-56.15%3B#map=14/-34.89/-56.18',
  ])('takes neither the origin nor the centre of the view from %s', (link) => {
    expect(parseCoordinates(link)).toEqual({ errorCode: 'linkWithoutDestination' });
  });

  it('reads north and east as positive', () => {
    expect(parseCoordinates('52.52 N, 13.405 E')).toEqual({ pin: { lat: 52.52, lng: 13.405 } });
  });

  it.each([
    [' ', 'required'],
    ['Alzaibar 1320', 'invalid'],
    ['34,56', 'invalid'],
    ['-34.9075', 'invalid'],
    ['34.9 N 56.2 S', 'invalid'],
    [`34°75'10"S 56°12'36"W`, 'invalid'],
    ['-134.9, -56.2', 'outOfRange'],
    ['34.9, 256.2', 'outOfRange'],
    ['https://maps.app.goo.gl/AbC123', 'linkWithoutCoordinates'],
    ['https://www.google.com/maps/search/dentist/@-34.89,-56.18,13z', 'linkWithoutCoordinates'],
  ])('rejects %j as %s', (text, expectedErrorCode) => {
    expect(parseCoordinates(text)).toEqual({ errorCode: expectedErrorCode });
  });

  it('reads back every formatted pin', () => {
    const createDegrees = (max) => fc.integer({ min: -max * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
    const property = fc.property(createDegrees(90), createDegrees(180), (lat, lng) => {
      expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual({ pin: { lat, lng } });
    });

    fc.assert(property, { seed: 1 });
  });
});
