import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseLocationQuery } from '../../src/domain/geography/locationQuery.js';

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
  'S 25.8700, 29.2300',
  'GPS S25.8700, 29.2300',
  '25.87S 29.23',
  'South: 25.87 East: 29.23',
  '-25.87 S, 29.23 E',
  'GPS: - 25.8700, 29.2300',
  '—25.8700, 29.2300',
  '‑25.8700, 29.2300',
  'GPS: -25,87; 29,23',
  'Gate 3 - -25.8700, 29.2300',
  'Longitude: 29.2300, Latitude: -25.8700',
  'Lon/Lat: 29.23, -25.87',
  'Lat/Long: -25.8700, 29.2300',
  '{"lng": 29.23, "lat": -25.87}',
  'E29.23 S25.87',
  '05:08:06 s25 52 12 e29 13 48',
  '-25 52.2000, 29 13.8000',
  '25:52:12S 29:13:48E',
  `25°52'12''S 29°13'48''E`,
  '-२५.८७, २९.२३',
  '\u200e-25.87,\u00a029.23',
  '-25.8700, 29.2300, North Gate',
  '5G6F46JJ+22 -25.8700, 29.2300',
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
  'geo:0,0?q=-25.87,29.23(Gate%203)',
  'geo:-25.87,29.23,1600;u=30',
  'google.co.za/maps?q=loc:-25.87,29.23',
  '(see https://maps.google.com/?q=-25.87,29.23).',
  'https://www.google.com/maps/place/Mine/@-25.87,29.23,17z',
  "https://www.google.com/maps/place/25%C2%B052'12.0%22S+29%C2%B013'48.0%22E/@-25.871,29.228,17z",
  'https://maps.google.com/maps?saddr=-26.2,28.04&daddr=-26.1,28.5+to:-25.87,29.23',
  'https://www.google.com/maps/dir/Depot/-25.87,29.23/@-26.0,28.6,9z/data=!4m8!4m7!1m5!1m1!1s0x1:0x2!2m2!1d28.04!2d-26.2!1m0',
  'https://maps.apple.com/?saddr=-26.2,28.04&daddr=-25.87,29.23',
  'https://www.openstreetmap.org/#map=12/-25.87/29.23',
  'https://www.openstreetmap.org/directions?engine=fossgis_osrm_car&route=-26.2%2C28.04%3B-25.87%2C29.23#map=9/-26.0/28.6',
  'https://www.waze.com/live-map/directions?from=ll.-26.2%2C28.04&to=ll.-25.87%2C29.23',
  '-25.8700, 29.2300 https://maps.app.goo.gl/AbCdEf',
])('reads the location in the link %s', (query) => {
  expect(parseLocationQuery(query).location).toEqual(EXPECTED_LOCATION);
});

test.each([
  '95.5, 29.23',
  '-25.87, 190.5',
  `25°72'12"S 29°13'48"E`,
  '-25,87',
  '-25.87 N, 29.23 E',
  '25.87 S, 29.23 N',
  '25.8700, 29.2300 S',
  'Lat 29.23 E, Lng 25.87 S',
  'Gate 3 - 25.8700, 29.2300',
  'Location:- 18.5204, 73.8567',
  'Lat - 18.52, Long - 73.85',
  'Delhi South 28.5000, 77.2000',
  '-25.8700, 29.2300 West Gate',
  'POINT(29.2300 -25.8700)',
  '[29.2300, -25.8700]',
  'X: 29.2300, Y: -25.8700',
  '29.2300, -25.8700 (lon, lat)',
  '25.52.12S 29.13.48E',
  'From -26.2000, 28.0400 to -25.8700, 29.2300',
  'XXXX46JJ+22',
])('reports the coordinates in %s as unreadable', (query) => {
  expect(parseLocationQuery(query)).toMatchObject({ location: null, errorCode: 'unreadable_coordinates' });
});

test.each([
  "25°52', 29°13' 14 Main Road",
  "S 25° 52.200', E 29° 13.800' 15:30",
  '-25 52 12,29 13 48 14',
  '25.87 South 29.23 East 10.45',
  '25,87° 29,23° 18/1/2027',
  '54.29 -76.55, 139.9257',
  '20.2332, 74.8398, S 25.87, E 29.23',
])('reads no point from %s, where a neighbouring number could be part of it', (query) => {
  expect(parseLocationQuery(query).location).toBeNull();
});

test.each([
  'https://maps.app.goo.gl/AbCdEf',
  'https://www.google.com/maps/dir/Depot/Mine/@-26.0,28.6,9z',
  'https://www.google.com/maps/dir/-26.2,28.04//@-26.0,28.6,9z',
  'https://www.google.com/maps/dir/Depot/Mine/@-26.0,28.6,9z/data=!4m14!4m13!1m5!1m1!1s0x1:0x2!2m2!1d28.04!2d-26.2',
  'https://www.google.com/maps/dir/-26.2,28.04/Mine/data=!4m9!4m8!1m5!3m4!1m2!1d28.5!2d-26.1!3s0x1:0x2!1m0!3e0',
  'https://www.google.com/maps/search/coal+mine/@-26.0,28.6,16z',
  'https://www.google.com/maps/place/Mine/@-26.1,28.9,9z',
  'https://www.google.com/maps/d/viewer?mid=1x&ll=-26.0,28.6',
  'https://maps.apple.com/?saddr=-26.2,28.04&daddr=Mine&ll=-26.0,28.6',
  'https://www.openstreetmap.org/directions?route=-26.2%2C28.04%3B#map=16/-26.2/28.04',
  'https://www.waze.com/live-map/directions?from=ll.-26.2%2C28.04&to=place.ChIJ',
  'https://yandex.com/maps/?ll=29.2300%2C-25.8700&z=15',
  '2gis.ae/dubai/geo/55.2708,25.2048',
  'https://maps.google.com/?q=-26.2,28.04 https://maps.google.com/?q=-25.87,29.23',
])('reports the link %s as unreadable', (query) => {
  expect(parseLocationQuery(query)).toMatchObject({ location: null, errorCode: 'unreadable_link' });
});

test.each([
  '12, 14',
  'Plot 14, 27 Main Road',
  'Warehouse N4 E2, Rosslyn',
  'Shop 101,102,103,104 MG Road, Pune',
  'Depot 08.00 16.00 Ermelo',
  'Sy.No/123, Long Street',
])('treats %s as an address', (query) => {
  expect(parseLocationQuery(query)).toMatchObject({ location: null, address: query, errorCode: null });
});

test('accepts any text after the start of a link', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(() => parseLocationQuery(`https://maps.google.com/?q=%${text}`)).not.toThrow();
    }),
  );
});
