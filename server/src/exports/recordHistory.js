import { COLORS, CONTENT_WIDTH, drawHeading, drawRow } from './pdfLayout.js';
import { formatCoordinates, formatEnumValue, formatInstant, STATUS_TEXTS } from './recordText.js';

const COLUMN_WIDTHS = [175, 105, 120, 115];

function drawTable(document, { heading, columnLabels, rows, emptyText }) {
  drawHeading(document, heading);
  if (rows.length === 0) {
    drawRow(document, [CONTENT_WIDTH], [[{ text: emptyText, color: COLORS.textMuted }]]);
    return;
  }
  const labelRow = columnLabels.map((text) => [{ text, variant: 'label' }]);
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
    [{ text: formatCoordinates(event), color: COLORS.textMuted }],
    [{ text: event.byUserName }],
  ];
}

function describeIssue(issue, timeZone) {
  const title = `${formatEnumValue(issue.category)} · ${formatEnumValue(issue.severity)}`;
  return [
    [
      { text: title, variant: 'strong' },
      { text: issue.text, variant: 'caption' },
    ],
    [{ text: formatInstant(issue.createdAt, timeZone) }],
    [{ text: formatCoordinates(issue), color: COLORS.textMuted }],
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

export function drawIssues(document, { job, timeZone }) {
  drawTable(document, {
    heading: 'Problems',
    columnLabels: ['PROBLEM', 'REPORTED', 'LOCATION', 'STATUS'],
    rows: job.issues.map((issue) => describeIssue(issue, timeZone)),
    emptyText: 'No problems were reported.',
  });
}
