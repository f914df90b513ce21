import fc from 'fast-check';
import plusCodes from 'pluscodes';
import { expect, test } from 'vitest';
import { getDistanceKm } from '../../src/domain/geography/geometry.js';
import { parseLocationQuery } from '../../src/domain/geography/locationQuery.js';
import { locateShortPlusCode } from '../../src/domain/geography/plusCodes.js';

const RUN_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 3000),
};
// The coarsest notations below, four decimals and a plus code, have cells of up to 14 m a side.
const TOLERANCE_KM = 0.02;

const ANGLE_FORMATTERS = [
  (seconds) => (seconds / 3600).toFixed(4),
  (seconds) => `${(seconds / 3600).toFixed(6)}°`,
  (seconds) => `${Math.floor(seconds / 3600)}° ${((seconds % 3600) / 60).toFixed(3)}'`,
  (seconds) => `${Math.floor(seconds / 3600)} ${((seconds % 3600) / 60).toFixed(4)}`,
  (seconds) => `${Math.floor(seconds / 3600)}°${Math.floor(seconds / 60) % 60}'${seconds % 60}.0"`,
  (seconds) => `${Math.floor(seconds / 3600)}º ${Math.floor(seconds / 60) % 60}′ ${seconds % 60}″`,
  (seconds) => `${Math.floor(seconds / 3600)} ${Math.floor(seconds / 60) % 60} ${seconds % 60}`,
];
const DIRECTION_FORMATTERS = [
  ...['-', '−', '–', '—'].map(
    (minus) =>
      ({ angle, isNegative }) =>
        isNegative ? minus + angle : angle,
  ),
  ({ angle, hemisphere }) => angle + hemisphere[0],
  ({ angle, hemisphere }) => `${angle} ${hemisphere}`,
  ({ angle, hemisphere }) => `${hemisphere[0]} ${angle}`,
  ({ angle, hemisphere }) => hemisphere[0].toLowerCase() + angle,
];
const LINK_FORMATTERS = [
  (lat, lng) => `https://maps.google.com/?q=${lat}%2C${lng}`,
  (lat, lng) => `https://www.google.com/maps/place/Mine/@1.5,2.5,17z/data=!4m2!3d${lat}!4d${lng}?entry=ttu`,
  (lat, lng) => `https://www.google.co.in/maps/dir/1.5,2.5/3.5,4.5/${lat},${lng}/@5.5,6.5,9z`,
  (lat, lng) => `https://www.google.com/maps/dir/1.5,2.5/Mine/data=!4m5!1m0!1m3!2m2!1d${lng}!2d${lat}!3e0`,
  (lat, lng) => `https://maps.apple.com/?address=1%20Main%20Road&ll=${lat},${lng}`,
  (lat, lng) => `https://www.openstreetmap.org/?mlon=${lng}&mlat=${lat}#map=9/1.5/2.5`,
  (lat, lng) => `https://ul.waze.com/ul?ll=${lat}%2C${lng}`,
  (latitude, longitude) => `https://plus.codes/${plusCodes.encode({ latitude, longitude })}`,
];

// In whole seconds of arc, so that no notation rounds up to 60 minutes or seconds.
const points = fc.record({
  latSeconds: fc.integer({ min: -89 * 3600, max: 89 * 3600 }),
  lngSeconds: fc.integer({ min: -179 * 3600, max: 179 * 3600 }),
});
const valueStyles = fc.record({
  formatAngle: fc.constantFrom(...ANGLE_FORMATTERS),
  formatDirection: fc.constantFrom(...DIRECTION_FORMATTERS),
  decimalMark: fc.constantFrom('.', ','),
});
const layouts = fc.constantFrom(
  (lat, lng) => `${lat}, ${lng}`,
  (lat, lng) => `${lat} ${lng}`,
  (lat, lng) => `(${lat}; ${lng})`,
  (lat, lng) => ` ${lat}\t${lng}\n`,
  (lat, lng) => `Lat: ${lat} Long: ${lng}`,
  (lat, lng) => `Longitude = ${lng}, Latitude = ${lat}`,
);
const smallNumbers = fc.integer({ min: 1, max: 59 });
// Text that users paste together with coordinates.
const surroundingTexts = fc.oneof(
  fc.constantFrom(
    'GPS',
    'Location:-',
    'Block S',
    'Pretoria West',
    'West Gate',
    '(north side)',
    '082 555 0142',
  ),
  fc
    .tuple(smallNumbers, smallNumbers)
    .chain(([first, second]) =>
      fc.constantFrom(
        `${first}`,
        `${first} Main Road`,
        `Gate ${first}`,
        `N${first}`,
        `${first}${second} m`,
        `${first}.${second}`,
        `${first},${second} t`,
        `${first}:${second}`,
        `${first}/${second}/2027`,
      ),
    ),
);
const separators = fc.constantFrom(' ', ', ', ',', '\n', ' - ', ': ');
const prefixes = fc.option(
  fc.tuple(surroundingTexts, separators).map((parts) => parts.join('')),
  { nil: '' },
);
const suffixes = fc.oneof(
  fc.constantFrom('', '.'),
  fc.tuple(separators, surroundingTexts).map((parts) => parts.join('')),
);

function formatValue(seconds, hemispheres, { formatAngle, formatDirection, decimalMark }) {
  const angle = formatAngle(Math.abs(seconds)).replace('.', decimalMark);
  return formatDirection({ angle, isNegative: seconds < 0, hemisphere: hemispheres[seconds < 0 ? 1 : 0] });
}

function formatPoint({ latSeconds, lngSeconds }, formatPair, latStyle, lngStyle = latStyle) {
  return formatPair(
    formatValue(latSeconds, ['North', 'South'], latStyle),
    formatValue(lngSeconds, ['East', 'West'], lngStyle),
  );
}

/** 'correct', 'wrong' or 'unread' */
function getOutcome(text, { latSeconds, lngSeconds }) {
  const { location } = parseLocationQuery(text);
  if (!location) return 'unread';
  const errorKm = getDistanceKm(location, { lat: latSeconds / 3600, lng: lngSeconds / 3600 });
  return errorKm < TOLERANCE_KM ? 'correct' : 'wrong';
}

test('reads a point back from every notation', () => {
  const property = fc.property(points, layouts, valueStyles, (point, formatPair, style) => {
    const text = formatPoint(point, formatPair, style);

    expect(getOutcome(text, point), text).toBe('correct');
  });

  fc.assert(property, RUN_OPTIONS);
});

test('never reads another point from two different notations', () => {
  const property = fc.property(
    points,
    layouts,
    valueStyles,
    valueStyles,
    (point, formatPair, latStyle, lngStyle) => {
      const text = formatPoint(point, formatPair, latStyle, lngStyle);

      expect(getOutcome(text, point), text).not.toBe('wrong');
    },
  );

  fc.assert(property, RUN_OPTIONS);
});

test('never reads another point among other text', () => {
  const property = fc.property(
    points,
    layouts,
    valueStyles,
    prefixes,
    suffixes,
    (point, formatPair, style, prefix, suffix) => {
      const text = prefix + formatPoint(point, formatPair, style) + suffix;

      expect(getOutcome(text, point), text).not.toBe('wrong');
    },
  );

  fc.assert(property, RUN_OPTIONS);
});

test('reads a point back from every kind of link', () => {
  const property = fc.property(points, fc.constantFrom(...LINK_FORMATTERS), (point, formatLink) => {
    const link = formatLink((point.latSeconds / 3600).toFixed(6), (point.lngSeconds / 3600).toFixed(6));

    expect(getOutcome(link, point), link).toBe('correct');
  });

  fc.assert(property, RUN_OPTIONS);
});

test('reads a short plus code back beside any town within 0.4°', () => {
  const offsets = fc.integer({ min: -40, max: 40 }).map((hundredths) => hundredths / 100);
  const property = fc.property(
    points,
    offsets,
    offsets,
    fc.constantFrom(10, 11),
    (point, latOffset, lngOffset, digitCount) => {
      const location = { lat: point.latSeconds / 3600, lng: point.lngSeconds / 3600 };
      const fullCode = plusCodes.encode({ latitude: location.lat, longitude: location.lng }, digitCount);
      const town = { lat: location.lat + latOffset, lng: location.lng + lngOffset };

      expect(getDistanceKm(locateShortPlusCode(fullCode.slice(4), [town]), location)).toBeLessThan(
        TOLERANCE_KM,
      );
    },
  );

  fc.assert(property, RUN_OPTIONS);
});
