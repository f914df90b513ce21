import { createStore } from 'zustand/vanilla';
import { findLeadingJob, getNextStep, isAtSite } from '../../src/domain/jobs';
import { fetchFromTools } from '../toolsApi';
import { listWaypointsAhead, moveAlongRoute } from './routeGeometry';

const CRUISING_SPEED_KMH = 72;
const ACCURACY_M = 8;

/** `timeFactor` multiplies the distance driven: 0 parks the vehicle. */
export const simulationStore = createStore(() => ({ access: 'granted', timeFactor: 1 }));

// `{ key, position, waypoints }`: the vehicle's position and the waypoints ahead, for one job and status.
let leg = null;

/** Continues from the server's last position, so that the vehicle does not jump when its driver signs in. */
async function loadLeg(httpClient, job) {
  const waypoints = await fetchFromTools(`/route-waypoints?jobId=${job.id}`);
  if (isAtSite(job)) return { position: waypoints.at(-1), waypoints: [] };

  const { data: route } = await httpClient.get(`/jobs/${job.id}/route`);
  const position = route.lastPosition ?? waypoints[0];
  return { position, waypoints: listWaypointsAhead(waypoints, position) };
}

/** Drives for `elapsedMs`, and resolves with the fix there. Null with no active job or no known route. */
export async function advanceVehicle({ httpClient, tracker }, elapsedMs) {
  const job = findLeadingJob(tracker.trackingStore.getState().activeJobs);
  if (!job) return null;

  const key = `${job.id}/${job.status}`;
  if (leg?.key !== key) {
    // While the browser is offline, the vehicle stays on its previous leg.
    leg = await loadLeg(httpClient, job).then(
      (newLeg) => ({ key, ...newLeg }),
      () => leg,
    );
  }
  if (!leg) return null;

  const { timeFactor } = simulationStore.getState();
  const isDriving = isAtSite(getNextStep(job)) && timeFactor > 0 && leg.waypoints.length > 0;
  const speedKmh = isDriving ? CRUISING_SPEED_KMH : 0;
  const { heading, ...progress } = moveAlongRoute(leg, (speedKmh * timeFactor * elapsedMs) / 3600);
  leg = { ...leg, ...progress };

  const { lat, lng } = leg.position;
  return { lat, lng, speedKmh, heading, accuracyM: ACCURACY_M, timestampMs: Date.now() };
}
