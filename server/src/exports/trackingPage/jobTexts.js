import { STATUS_ORDER } from '../../domain/jobs/status.js';
import { formatLocationDescription } from '../../i18n/locationText.js';
import { createTimeFormatter, createTranslator } from './formatters.js';

const WEIGHT_FORMAT = new Intl.NumberFormat('en', { maximumFractionDigits: 3 });
const MAX_NEAR_TOWN_DISTANCE_KM = 20;
const MINUTE_MS = 60 * 1000;

function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

/** The one time that the customer wants to know, with the key of its label. */
function selectHeadlineTime({ job, currentTime, t, times }) {
  const { stage, vehicle, offloading } = job;
  if (stage !== 'scheduled' && stage !== 'inTransit') return { key: stage, instant: job.statusChangedAt };

  if (!vehicle?.etaAt) {
    const endTime = times.formatInstant(offloading.windowEnd, offloading.windowStart);
    return { key: 'booked', instant: offloading.windowStart, detail: t('headline.until', { endTime }) };
  }
  const { etaAt, etaEarliestAt, etaLatestAt, isStale } = vehicle;
  if (isStale && etaAt < currentTime) return { key: 'overdue', instant: etaAt };
  if (!etaEarliestAt) return { key: 'eta', instant: etaAt };

  const [startTime, endTime] = [etaEarliestAt, etaLatestAt].map((instant) =>
    times.formatInstant(instant, etaAt),
  );
  return {
    key: 'eta',
    instant: etaAt,
    detail: startTime !== endTime && t('headline.range', { startTime, endTime }),
  };
}

function buildHeadline(context) {
  const { t, times } = context;
  const { key, instant, detail } = selectHeadlineTime(context);
  return {
    label: t(`headline.${key}`, { day: times.formatDay(instant) }),
    time: times.formatTime(instant),
    detail: joinDetails(detail, times.zoneName),
  };
}

function listNotices({ job, t, times }) {
  const { stage, vehicle, organisationName } = job;
  return [
    stage === 'cancelled' && t('notices.cancelled', { organisationName }),
    job.isLate && t('notices.late'),
    stage === 'inTransit' && !vehicle && t('notices.noPosition'),
    stage === 'inTransit' &&
      vehicle?.isStale &&
      t('notices.stale', { time: times.formatInstant(vehicle.positionAt) }),
  ].filter(Boolean);
}

function formatPositionAge({ job: { vehicle }, currentTime, t, times }) {
  if (vehicle.isStale) return t('map.asOf', { time: times.formatInstant(vehicle.positionAt) });
  const minutes = Math.floor((currentTime - vehicle.positionAt) / MINUTE_MS);
  return minutes < 1 ? t('map.justNow') : t('map.minutesAgo', { minutes });
}

function formatApproximateLocation({ language, locationDescription: { town, distanceKm, direction } }) {
  const isNearTown = distanceKm <= MAX_NEAR_TOWN_DISTANCE_KM;
  return formatLocationDescription(language, {
    town,
    distanceKm,
    direction: isNearTown ? 'near' : direction,
  });
}

function buildMapCaption(context) {
  const { job, locationDescription, t } = context;
  const routeText = t('map.route', { origin: job.loading.town, destination: job.offloading.town });
  if (!job.vehicle) {
    return { title: routeText, detail: job.stage === 'scheduled' ? t('map.afterLoading') : '' };
  }

  const { remainingKm } = job.vehicle;
  const remainingText = remainingKm && t('map.remaining', { distanceKm: Math.ceil(remainingKm) });
  return {
    title: locationDescription ? formatApproximateLocation(context) : routeText,
    detail: joinDetails(remainingText, formatPositionAge(context)),
  };
}

function listSites({ job, t, times }) {
  const isOpen = job.stage !== 'delivered' && job.stage !== 'cancelled';
  const hasReachedDestination = job.stage === 'arrived' || job.stage === 'delivered';

  function describeSite({ name, town, windowStart, windowEnd }, eventKey, eventTime) {
    if (eventTime) {
      return {
        name,
        detail: joinDetails(town, t(`sites.${eventKey}`, { time: times.formatDayAndTime(eventTime) })),
      };
    }
    const window = {
      startTime: times.formatDayAndTime(windowStart),
      endTime: times.formatInstant(windowEnd, windowStart),
    };
    return { name, detail: joinDetails(town, isOpen && t('sites.booked', window)) };
  }

  return [
    describeSite(job.loading, 'loaded', job.loadedAt),
    describeSite(job.offloading, job.stage, hasReachedDestination && job.statusChangedAt),
  ];
}

function listFacts({ job, t }) {
  const formatWeight = (weightT) => weightT && t('facts.tonnes', { value: WEIGHT_FORMAT.format(weightT) });
  return [
    { label: t('facts.cargo'), value: job.cargo, isProse: true },
    { label: t('facts.plannedWeight'), value: !job.loadedWeightT && formatWeight(job.plannedWeightT) },
    { label: t('facts.loadedWeight'), value: formatWeight(job.loadedWeightT) },
    { label: t('facts.deliveredWeight'), value: formatWeight(job.deliveredWeightT) },
    { label: t('facts.vehicle'), value: job.vehicleReg },
    { label: t('facts.customerRef'), value: job.customerRef },
  ].filter(({ value }) => value);
}

/** The texts of a job's page that depend on its state. */
export function buildJobTexts(page, language) {
  const { job, currentTime } = page;
  const t = createTranslator(language);
  const times = createTimeFormatter(language, job.timeZone, currentTime);
  const context = { ...page, language, t, times };

  return {
    headline: buildHeadline(context),
    statusText: t(`statuses.${job.status}`, { origin: job.loading.town, destination: job.offloading.town }),
    stepCompletions: STATUS_ORDER.slice(1).map((status, index) => index < STATUS_ORDER.indexOf(job.status)),
    notices: listNotices(context),
    mapCaption: buildMapCaption(context),
    sites: listSites(context),
    facts: listFacts(context),
    updatedText: t('footer.updated', { time: times.formatTime(currentTime) }),
  };
}
