import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseLocationQuery } from '../../src/domain/geography/mapLinks.js';

const EXPECTED_LOCATION = { lat: expect.closeTo(-25.87, 6), lng: expect.closeTo(29.23, 6) };

test.each([
  '-25.87, 29.23',
  '-25.87,29.23',
  ' (-25.87  29.23) ',
  '−25.87, 29.23',
  '-25,87 29,23',
  '-25,87, 29,23',
  '-25,87,29,23',
  '-25,87; 29,23',
  'Lat: -25.87, Long: 29.23',
  '25.87° S, 29.23° E',
  's25.87 e29.23',
  '29.23E 25.87S',
  `25°52'12.0"S 29°13'48.0"E`,
  '25° 52′ 12″ S, 29° 13′ 48″ E',
  `-25°52'12", 29°13'48"`,
  `S 25° 52.200' E 029° 13.800'`,
  'Gate 3, GPS -25.8700, 29.2300',
  `Gate 3 25°52'12"S 29°13'48"E`,
  'Gate 3 25.87S 29.23E',
  'Gate 3,25.87S 29.23E',
])('reads the coordinates in %s', (query) => {
  expect(parseLocationQuery(query).location).toEqual(EXPECTED_LOCATION);
});

test.each([
  'https://www.google.com/maps/place/Mine/@-26.1,28.9,11z/data=!4m6!3m5!8m2!3d-25.87!4d29.23',
  'https://www.google.com/maps/@-25.87,29.23,15z',
  'https://www.google.com/maps/search/?api=1&query=-25.87%2C29.23',
  'https://www.google.com/maps/search/-25.87,+29.23?entry=tts',
  'https://www.google.com/maps/dir/?api=1&origin=-26.2,28.04&destination=-25.87,29.23',
  'https://www.google.com/maps/dir/-26.2,28.04/-25.87,29.23/@-26.0,28.6,9z',
  'https://www.google.com/maps/dir/Depot/Mine/@-26.0,28.6,9z/data=!2m2!1d28.04!2d-26.2!2m2!1d29.23!2d-25.87',
  'Load here: https://maps.google.com/?q=-25.87,29.23',
  'https://maps.apple.com/?ll=-25.87,29.23&q=Dropped%20Pin',
  'https://maps.apple.com/place?coordinate=-25.87,29.23',
  'https://waze.com/ul?ll=-25.87%2C29.23&navigate=yes',
  'https://www.openstreetmap.org/?mlat=-25.87&mlon=29.23#map=9/-26.1/28.9',
  'geo:-25.87,29.23',
  'geo:0,0?q=-25.87,29.23',
])('reads the location in the link %s', (query) => {
  expect(parseLocationQuery(query).location).toEqual(EXPECTED_LOCATION);
});

test.each([
  '95.5, 29.23',
  '-25.87, 190.5',
  `25°72'12"S 29°13'48"E`,
  '12, 14',
  '-25,87',
  'Plot 14, 27 Main Road',
  'Warehouse N4 E2, Rosslyn',
  'https://maps.app.goo.gl/AbCdEf',
])('reads no location in %s', (query) => {
  expect(parseLocationQuery(query).location).toBeNull();
});

test('accepts any text after the start of a link', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(() => parseLocationQuery(`https://maps.google.com/?q=%${text}`)).not.toThrow();
    }),
  );
});
