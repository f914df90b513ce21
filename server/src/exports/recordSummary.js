import { MAX_STEP_DISTANCE_M } from '../domain/jobs/status.js';
import { COLORS, drawCards } from './pdfLayout.js';
import {
  formatCoordinates,
  formatInstant,
  formatMinutes,
  formatSiteDistance,
  formatTonnes,
  formatWindow,
  STATUS_TEXTS,
} from './recordText.js';
import { drawTitleBand } from './titleBand.js';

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

export function drawHeader(document, { job, organisationName, timeZone }) {
  drawTitleBand(document, {
    organisationName,
    label: 'DELIVERY RECORD',
    reference: job.ref,
    statusText: job.isManuallyDelivered ? 'Closed by office' : STATUS_TEXTS[job.status],
    statusDetail: formatInstant(job.deliveredAt ?? job.statusChangedAt, timeZone),
  });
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
