import { MAX_STEP_DISTANCE_M } from '../domain/jobs/status.js';
import { COLORS, CONTENT_WIDTH, drawCards, drawParagraphs, GAP, MARGIN } from './pdfLayout.js';
import {
  formatCoordinates,
  formatInstant,
  formatMinutes,
  formatSiteDistance,
  formatTonnes,
  formatWindow,
  STATUS_TEXTS,
} from './recordText.js';

const HEADER_HEIGHT = 124;
const LOGO_SCALE = 0.375;

// A driver's `job` has none of these flags.
const WARNING_TEXTS = {
  hasWeightWarning: 'The loaded weight differs from the planned weight by more than 10%.',
  hasWeightShortfall: 'The delivered weight is more than 0.5% below the loaded weight.',
  hasWeightSurplus: 'The delivered weight is more than 0.5% above the loaded weight.',
  hasDistantStep: 'A step was recorded more than 5 km from its site.',
  hasEditAfterDeparture:
    'The job was edited after the truck had left. The driver may have followed the earlier details.',
  hasDuplicateTicket: 'A ticket number was also used on another job.',
  hasDuplicateFile: 'A proof file was also used on another job.',
};

function drawLogo(document, x, y) {
  document.save().translate(x, y).scale(LOGO_SCALE).lineCap('round');
  document.roundedRect(0, 0, 64, 64, 17).fill(COLORS.onPrimary);
  document.path('M21 15v34M21 40a11 11 0 0 1 22 0v9').lineWidth(12).stroke(COLORS.primaryDark);
  document.path('M21 15v34').lineWidth(2.4).dash(4, { space: 6 }).stroke(COLORS.accent);
  document.circle(43, 48.5, 2.6).fill(COLORS.accent);
  document.restore();
}

export function drawHeader(document, { job, organisationName, timeZone }) {
  const gradient = document
    .linearGradient(0, 0, 0, HEADER_HEIGHT)
    .stop(0, COLORS.primaryDark)
    .stop(1, COLORS.primary);
  document.rect(0, 0, document.page.width, HEADER_HEIGHT).fill(gradient);
  drawLogo(document, MARGIN, 24);

  const product = [{ text: 'Haulnote', variant: 'heading', color: COLORS.onPrimary }];
  const organisation = [{ text: organisationName, color: COLORS.onPrimaryMuted }];
  const reference = [
    { text: 'DELIVERY RECORD', variant: 'label', color: COLORS.onPrimaryMuted },
    { text: job.ref, variant: 'title', color: COLORS.onPrimary },
  ];
  const status = [
    {
      text: job.isManuallyDelivered ? 'Closed by office' : STATUS_TEXTS[job.status],
      variant: 'figure',
      color: COLORS.onPrimary,
    },
    { text: formatInstant(job.deliveredAt ?? job.statusChangedAt, timeZone), color: COLORS.onPrimaryMuted },
  ];
  const rightColumn = { x: MARGIN + CONTENT_WIDTH / 4, width: (CONTENT_WIDTH * 3) / 4, align: 'right' };
  drawParagraphs(document, product, { x: MARGIN + 32, y: 29 });
  drawParagraphs(document, organisation, { ...rightColumn, y: 30 });
  drawParagraphs(document, reference, { x: MARGIN, y: 68 });
  drawParagraphs(document, status, { ...rightColumn, y: 72 });
  document.y = HEADER_HEIGHT + 2 * GAP;
}

export function drawWeights(document, { job, measures }) {
  const weightsByLabel = {
    PLANNED: job.plannedWeightT,
    LOADED: job.loadedWeightT,
    DELIVERED: job.deliveredWeightT,
    SHORT: measures.shortfallT,
  };
  const cards = Object.entries(weightsByLabel).map(([label, weightT]) => [
    { text: label, variant: 'label' },
    { text: formatTonnes(weightT), variant: 'figure', color: COLORS.primaryDark },
  ]);
  drawCards(document, cards, COLORS.infoBackground);
}

export function drawWarnings(document, { job }) {
  const warnings = Object.entries(WARNING_TEXTS)
    .filter(([flag]) => job[flag])
    .map(([, text]) => ({ text, variant: 'strong', color: COLORS.warning }));
  if (warnings.length > 0) drawCards(document, [warnings], COLORS.warningBackground);
}

export function drawManualDelivery(document, { job }) {
  if (!job.isManuallyDelivered) return;
  drawCards(document, [
    [
      { text: `Counted as delivered by ${job.manualDeliveryByName}`, variant: 'strong' },
      { text: job.manualDeliveryNote },
    ],
  ]);
}

export function drawParties(document, { job }) {
  drawCards(document, [
    [
      { text: 'DRIVER AND TRANSPORTER', variant: 'label' },
      { text: job.driverName, variant: 'strong' },
      { text: job.transporterName },
    ],
    [
      { text: 'CARGO AND TRUCK', variant: 'label' },
      { text: job.cargo, variant: 'strong' },
      { text: job.trailerReg ? `${job.vehicleReg} · Trailer ${job.trailerReg}` : job.vehicleReg },
    ],
  ]);
}

function describeSite(label, site, minutesOnSite, timeZone) {
  return [
    { text: label, variant: 'label' },
    { text: site.name, variant: 'strong' },
    { text: site.address },
    { text: `Pin: ${formatCoordinates(site)}`, variant: 'caption' },
    { text: `Window: ${formatWindow(site, timeZone)}`, variant: 'caption' },
    { text: `Time on site: ${formatMinutes(minutesOnSite)}`, variant: 'strong' },
  ];
}

function describeArrival(job, { isOnTime }) {
  const distanceM = job.events.find((event) => event.to === 'at_offloading')?.siteDistanceM;
  if (distanceM > MAX_STEP_DISTANCE_M) {
    return {
      text: `Arrival recorded ${formatSiteDistance(distanceM)}`,
      variant: 'strong',
      color: COLORS.warning,
    };
  }
  if (isOnTime === null) return { text: null };
  if (isOnTime) return { text: 'Arrived on time', variant: 'strong', color: COLORS.success };
  return { text: 'Arrived after the window', variant: 'strong', color: COLORS.error };
}

export function drawSites(document, { job, measures, timeZone }) {
  drawCards(document, [
    describeSite('LOADING', job.loading, measures.loadingMinutes, timeZone),
    [
      ...describeSite('OFFLOADING', job.offloading, measures.offloadingMinutes, timeZone),
      describeArrival(job, measures),
    ],
  ]);
}
