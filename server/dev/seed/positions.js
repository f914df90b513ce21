import { recordPositions } from '../../src/services/tracking/positions.js';
import { createLeg, isEnRoute } from '../simulatedDriving.js';

const POSITION_INTERVAL_MS = 30 * 1000;
const HOUR_MS = 60 * 60 * 1000;
const DEFAULT_SPEED_KMH = 70;
// Slow enough to miss the offloading window.
const SPEED_KMH_BY_DRIVER = { Thabo: 32 };
const NO_SIGNAL_DRIVER = 'Anele';
const NO_SIGNAL_DURATION_MS = 30 * 60 * 1000;

function getFirstName(name) {
  return name.split(' ')[0];
}

export function hasSignal(driverName) {
  return getFirstName(driverName) !== NO_SIGNAL_DRIVER;
}

export function getCruisingSpeedKmh(driverName) {
  return SPEED_KMH_BY_DRIVER[getFirstName(driverName)] ?? DEFAULT_SPEED_KMH;
}

/** The positions from `event` until `nextEvent`, or until `endTime` for the job's current status. */
function listStatusPositions(job, event, nextEvent, endTime) {
  const leg = createLeg({ ...job, status: event.to });
  const durationMs = (nextEvent?.at ?? endTime) - event.at;
  const speedKmh = nextEvent ? leg.lengthKm / (durationMs / HOUR_MS) : getCruisingSpeedKmh(job.driverName);
  const parkedOffsetKm = event.to === 'loaded' ? 0 : leg.lengthKm;

  return Array.from({ length: Math.ceil(durationMs / POSITION_INTERVAL_MS) }, (value, index) => {
    const elapsedMs = index * POSITION_INTERVAL_MS;
    const at = new Date(event.at.getTime() + elapsedMs);
    if (!isEnRoute(event.to)) return leg.buildPosition(parkedOffsetKm, 0, at);
    return leg.buildPosition((speedKmh * elapsedMs) / HOUR_MS, speedKmh, at);
  });
}

function listJobPositions(job, currentTime) {
  const endTime = hasSignal(job.driverName) ? currentTime : currentTime - NO_SIGNAL_DURATION_MS;
  const events = job.events.filter((event) => event.to !== 'accepted');
  return events.flatMap((event, index) => listStatusPositions(job, event, events[index + 1], endTime));
}

/** Gives each vehicle its history since departure. As on a phone, it is recorded for each of its jobs. */
export async function seedPositions(dependencies, openJobs) {
  for (const job of openJobs) {
    const positions = listJobPositions(job, dependencies.clock.getCurrentTime());
    for (const { id } of openJobs.filter(({ driverId }) => driverId === job.driverId)) {
      await recordPositions(dependencies, job.driver, id, positions);
    }
  }
}
