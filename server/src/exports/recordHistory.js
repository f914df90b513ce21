import { MAX_STEP_DISTANCE_M } from '../domain/jobs/status.js';
import { COLORS, CONTENT_WIDTH, drawHeading, drawRow, measureRow } from './pdfLayout.js';
import { describeChange } from './recordChanges.js';
import {
  formatCoordinates,
  formatEnumValue,
  formatInstant,
  formatLocation,
  formatSiteDistance,
  STATUS_TEXTS,
} from './recordText.js';

const COLUMN_WIDTHS = [175, 105, 120, 115];

export function drawTable(document, { heading, columnLabels, rows, emptyText }) {
  if (rows.length === 0) {
    const emptyRow = [[{ text: emptyText, color: COLORS.textMuted }]];
    drawHeading(document, heading, measureRow(document, [CONTENT_WIDTH], emptyRow));
    drawRow(document, [CONTENT_WIDTH], emptyRow);
    return;
  }
  const labelRow = columnLabels.map((text) => [{ text, variant: 'label' }]);
  // Labels at the foot of a page, with their first row on the next page, would read as an empty table.
  const minHeight =
    measureRow(document, COLUMN_WIDTHS, labelRow) + measureRow(document, COLUMN_WIDTHS, rows[0]);
  drawHeading(document, heading, minHeight);
  for (const row of [labelRow, ...rows]) drawRow(document, COLUMN_WIDTHS, row);
}

function describeEvent(event, timeZone) {
  const step = event.newDriverId ? `Reassigned to ${event.newDriverName}` : STATUS_TEXTS[event.to];
  return [
    [
      { text: step, variant: 'strong' },
      { text: event.note, variant: 'caption' },
    ],
    [{ text: formatInstant(event.at, timeZone) }],
    [
      { text: formatLocation(event) },
      { text: formatCoordinates(event), variant: 'caption' },
      {
        text: event.siteDistanceM > MAX_STEP_DISTANCE_M ? formatSiteDistance(event.siteDistanceM) : null,
        variant: 'caption',
        color: COLORS.warning,
      },
    ],
    [{ text: event.byUserName }, { text: event.vehicleReg, variant: 'caption' }],
  ];
}

function describeIssue(issue, timeZone) {
  const title = `${formatEnumValue(issue.category)} · ${formatEnumValue(issue.severity)}`;
  return [
    [
      { text: title, variant: 'strong' },
      { text: issue.text, variant: 'caption' },
      { text: [issue.driverName, issue.vehicleReg].filter(Boolean).join(' · '), variant: 'caption' },
    ],
    [{ text: formatInstant(issue.createdAt, timeZone) }],
    [{ text: formatLocation(issue) }, { text: formatCoordinates(issue), variant: 'caption' }],
    [
      { text: formatEnumValue(issue.status) },
      { text: issue.resolvedAt && formatInstant(issue.resolvedAt, timeZone), variant: 'caption' },
    ],
  ];
}

export function drawTimeline(document, { job, timeZone }) {
  drawTable(document, {
    heading: 'Timeline',
    columnLabels: ['STEP', 'TIME', 'LOCATION', 'BY'],
    rows: job.events.map((event) => describeEvent(event, timeZone)),
    emptyText: 'The driver has not accepted this job yet.',
  });
}

export function drawChanges(document, { job, timeZone }) {
  if (job.changes.length === 0) return;
  drawTable(document, {
    heading: 'Changes',
    columnLabels: ['CHANGE', 'TIME', 'BEFORE', 'AFTER'],
    rows: job.changes.map((change) => describeChange(change, timeZone)),
  });
}

export function drawIssues(document, { job, timeZone }) {
  drawTable(document, {
    heading: 'Problems',
    columnLabels: ['PROBLEM', 'REPORTED', 'LOCATION', 'STATUS'],
    rows: job.issues.map((issue) => describeIssue(issue, timeZone)),
    emptyText: 'No problems were reported.',
  });
}
