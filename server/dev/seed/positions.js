import { sumValues } from '../../src/domain/tracking/statistics.js';
import { updateTrackingAlerts } from '../../src/services/tracking/alerts.js';
import { recordLaneTrip } from '../../src/services/tracking/lanes.js';
import { recordPositions } from '../../src/services/tracking/positions.js';
import { createUsualStop } from '../../src/services/tracking/usualStops.js';
import { createLeg, isEnRoute } from '../simulatedDriving.js';
import { getTownLocation } from './towns.js';

const MINUTE_MS = 60 * 1000;
const ARRIVAL_LEAD_MINUTES = 3;
const DEFAULT_SPEED_KMH = 70;
// Slow enough to miss the offloading window.
const SPEED_KMH_BY_DRIVER = { Thabo: 32 };
const NO_SIGNAL_DRIVER = 'Anele';
const NO_SIGNAL_DURATION_MS = 30 * MINUTE_MS;
const STOPPED_DRIVER = 'Yusuf';
const ONGOING_STOP = { town: 'Van Reenen', offsetKm: 12, minutes: 24 * 60 };
const BREAKDOWN_DRIVER = 'Thabo';
// It began just before the report in issues.js.
const BREAKDOWN_DURATION_MS = 16 * MINUTE_MS;
const USUAL_STOPS_BY_ROUTE = {
  coal: { name: 'Ermelo truck stop', town: 'Ermelo', minutes: 25 },
  manganese: { name: 'Kimberley diesel depot', town: 'Kimberley', minutes: 35 },
};

function getFirstName(name) {
  return name.split(' ')[0];
}

export function hasSignal(driverName) {
  return getFirstName(driverName) !== NO_SIGNAL_DRIVER;
}

export function isStopped(driverName) {
  return [STOPPED_DRIVER, BREAKDOWN_DRIVER].includes(getFirstName(driverName));
}

export function getCruisingSpeedKmh(driverName) {
  return SPEED_KMH_BY_DRIVER[getFirstName(driverName)] ?? DEFAULT_SPEED_KMH;
}

/** The stops of a job's loaded leg, as `{ distanceKm, minutes }`. */
function listPlannedStops(job, leg) {
  const hasOngoingStop = getFirstName(job.driverName) === STOPPED_DRIVER;
  return [USUAL_STOPS_BY_ROUTE[job.routeName], job.extraStop, hasOngoingStop && ONGOING_STOP]
    .filter(Boolean)
    .map(({ town, offsetKm = 0, minutes }) => ({
      distanceKm: leg.getOffsetKm(getTownLocation(town)) + offsetKm,
      minutes,
    }));
}

/** One position a minute from `event` until `nextEvent`, or until `endTime` for the job's current status. */
function listStatusPositions(job, event, nextEvent, endTime) {
  const leg = createLeg({ ...job, status: event.to });
  const minuteCount = Math.ceil(((nextEvent?.at ?? endTime) - event.at) / MINUTE_MS);
  const times = Array.from(
    { length: minuteCount },
    (value, index) => new Date(event.at.getTime() + index * MINUTE_MS),
  );
  if (!isEnRoute(event.to)) {
    return times.map((at) => leg.buildPosition(event.to === 'loaded' ? 0 : leg.lengthKm, 0, at));
  }

  const stops = event.to === 'en_route_to_offload' ? listPlannedStops(job, leg) : [];
  const drivingMinutes = minuteCount - ARRIVAL_LEAD_MINUTES - sumValues(stops.map(({ minutes }) => minutes));
  const speedKmh = nextEvent ? (leg.lengthKm / drivingMinutes) * 60 : getCruisingSpeedKmh(job.driverName);
  const hasBreakdown = !nextEvent && getFirstName(job.driverName) === BREAKDOWN_DRIVER;
  let distanceKm = 0;

  return times.map((at) => {
    if (hasBreakdown && endTime - at <= BREAKDOWN_DURATION_MS) return leg.buildPosition(distanceKm, 0, at);

    const stop = stops.find((candidate) => candidate.minutes > 0 && candidate.distanceKm <= distanceKm);
    if (stop) {
      stop.minutes -= 1;
      return leg.buildPosition(stop.distanceKm, 0, at);
    }
    const position = leg.buildPosition(distanceKm, speedKmh, at);
    distanceKm += speedKmh / 60;
    return position;
  });
}

function listJobPositions(job, currentTime) {
  const endTime = hasSignal(job.driverName) ? currentTime : currentTime - NO_SIGNAL_DURATION_MS;
  const events = job.events.filter((event) => event.to !== 'accepted');
  return events.flatMap((event, index) =>
    event.to === 'delivered' ? [] : listStatusPositions(job, event, events[index + 1], endTime),
  );
}

/** Gives a delivered job its positions, and adds it to its lane. */
export async function seedPastPositions(dependencies, job) {
  await recordPositions(dependencies, job.driver, job.id, listJobPositions(job, job.statusChangedAt));
  await recordLaneTrip(dependencies, { jobId: job.id });
}

export async function seedUsualStops(dependencies, { admin }) {
  for (const { name, town } of Object.values(USUAL_STOPS_BY_ROUTE)) {
    await createUsualStop(dependencies, admin, { name, ...getTownLocation(town) });
  }
}

/** Gives each vehicle its history since departure. As on a phone, it is recorded for each of its jobs. */
export async function seedPositions(dependencies, openJobs) {
  for (const job of openJobs) {
    const positions = listJobPositions(job, dependencies.clock.getCurrentTime());
    for (const { id } of openJobs.filter(({ driverId }) => driverId === job.driverId)) {
      await recordPositions(dependencies, job.driver, id, positions);
    }
  }
  await updateTrackingAlerts(dependencies);
}
