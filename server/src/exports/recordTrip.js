import { getEnclosingBounds } from '../domain/geography/bounds.js';
import { decodePolyline, toCoordinates } from '../domain/geography/geometry.js';
import { formatLocationDescription } from '../i18n/locationText.js';
import {
  COLORS,
  CONTENT_WIDTH,
  CORNER_RADIUS,
  drawCards,
  drawHeading,
  drawParagraphs,
  GAP,
  MARGIN,
  reserveSpace,
} from './pdfLayout.js';
import { drawTable } from './recordHistory.js';
import { formatCoordinates, formatInstant, formatMinutes } from './recordText.js';

const MAP_HEIGHT = 190;
const MAP_PADDING = { x: 130, y: 18 };
const MARKER_RADIUS = 6.5;
const LABEL_WIDTH = 110;
// Keeps a trip within one yard from filling the map.
const MIN_SPAN_DEGREES = 0.02;

/** Returns a function from a location to its `[x, y]` in a map at `top` that shows all of `locations`. */
function createProjection(locations, top) {
  const { west, south, east, north } = getEnclosingBounds(locations.map(toCoordinates));
  const [centerLng, centerLat] = [(west + east) / 2, (south + north) / 2];
  const lngFactor = Math.cos((centerLat * Math.PI) / 180);
  const scale = Math.min(
    (CONTENT_WIDTH - 2 * MAP_PADDING.x) / Math.max((east - west) * lngFactor, MIN_SPAN_DEGREES),
    (MAP_HEIGHT - 2 * MAP_PADDING.y) / Math.max(north - south, MIN_SPAN_DEGREES),
  );
  return ({ lat, lng }) => [
    MARGIN + CONTENT_WIDTH / 2 + (lng - centerLng) * lngFactor * scale,
    top + MAP_HEIGHT / 2 - (lat - centerLat) * scale,
  ];
}

function drawSiteMarker(document, [x, y], town) {
  const isLeft = x < MARGIN + CONTENT_WIDTH / 2;
  document.roundedRect(x - 4, y - 4, 8, 8, 2).fill(COLORS.text);
  drawParagraphs(document, [{ text: town, variant: 'strong' }], {
    x: isLeft ? x - GAP - LABEL_WIDTH : x + GAP,
    y: y - 6,
    width: LABEL_WIDTH,
    align: isLeft ? 'right' : 'left',
  });
}

function drawStopMarker(document, [x, y], stop, stopNumber) {
  document.circle(x, y, MARKER_RADIUS).fill(stop.isUnexpected ? COLORS.warning : COLORS.textMuted);
  drawParagraphs(document, [{ text: String(stopNumber), variant: 'label', color: COLORS.onPrimary }], {
    x: x - GAP,
    y: y - 4.5,
    width: 2 * GAP,
    align: 'center',
  });
}

function drawTripMap(document, job, trails, stops) {
  const top = reserveSpace(document, MAP_HEIGHT);
  const project = createProjection([job.loading, job.offloading, ...trails.flat(), ...stops], top);
  document.roundedRect(MARGIN, top, CONTENT_WIDTH, MAP_HEIGHT, CORNER_RADIUS).fill(COLORS.background);

  document.save().lineWidth(2).lineJoin('round');
  for (const [firstLocation, ...locations] of trails) {
    document.moveTo(...project(firstLocation));
    for (const location of locations) document.lineTo(...project(location));
    document.stroke(COLORS.primary);
  }
  document.restore();

  for (const [index, stop] of stops.entries()) {
    if (!stop.site) drawStopMarker(document, project(stop), stop, index + 1);
  }
  for (const site of [job.loading, job.offloading]) drawSiteMarker(document, project(site), site.town);
  document.y = top + MAP_HEIGHT + GAP;
}

function formatSeconds(seconds) {
  return formatMinutes(Math.round(seconds / 60));
}

function describeStop(stop, stopNumber, { job, timeZone }) {
  const name =
    job[stop.site]?.name ??
    stop.usualStop?.name ??
    (stop.location ? formatLocationDescription('en', stop.location) : 'Stop');
  return [
    [
      { text: `(${stopNumber}) ${name}`, variant: 'strong' },
      { text: formatCoordinates(stop), variant: 'caption' },
    ],
    [{ text: formatInstant(stop.startedAt, timeZone) }],
    [{ text: stop.isOngoing ? 'Still there' : formatInstant(stop.endedAt, timeZone) }],
    [
      { text: formatSeconds((stop.endedAt - stop.startedAt) / 1000) },
      { text: stop.usualStop && 'Usual stop', variant: 'caption' },
      { text: stop.isUnexpected ? 'Not a usual stop' : null, variant: 'caption', color: COLORS.warning },
    ],
  ];
}

/** Draws `record.trip`, the contract's `Trip`, unless the job has no positions. */
export function drawTrip(document, record) {
  const { breadcrumbPolyline, earlierBreadcrumbPolylines, stops, totals } = record.trip;
  if (!breadcrumbPolyline) return;

  const trails = [...earlierBreadcrumbPolylines, breadcrumbPolyline].map((polyline) =>
    decodePolyline(polyline),
  );
  drawHeading(document, 'Trip', MAP_HEIGHT);
  drawTripMap(document, record.job, trails, stops);

  const figures = {
    DRIVEN: `${Math.round(totals.distanceKm)} km`,
    MOVING: formatSeconds(totals.movingSeconds),
    STOPPED: formatSeconds(totals.stoppedSeconds),
  };
  drawCards(
    document,
    Object.entries(figures).map(([label, text]) => [
      { text: label, variant: 'label' },
      { text, variant: 'figure' },
    ]),
  );
  if (stops.length === 0) return;

  drawTable(document, {
    heading: 'Stops',
    columnLabels: ['PLACE', 'FROM', 'UNTIL', 'DURATION'],
    rows: stops.map((stop, index) => describeStop(stop, index + 1, record)),
  });
}
