import { recordLaneTrip } from '../../src/services/tracking/lanes.js';
import { createOrganisationFixture, createUserFixture } from './accountFixtures.js';
import { addJob, buildSite, postStatus } from './jobFixtures.js';
import { buildPosition, fetchRoute, MINUTE_MS, postPositions } from './trackingFixtures.js';

const KM_PER_DEGREE = 111.195;
const LOADING_LOCATION = { lat: -25.87, lng: 29.23 };
const BEND_AMPLITUDE_KM = 8;
export const ROAD_MINUTES = 100;

/** The location after `progress` minutes of driving on a road that bends on its way south, moved `offsetKm` east. */
export function getRoadLocation(progress, offsetKm = 0) {
  const eastKm = BEND_AMPLITUDE_KM * Math.sin((2 * Math.PI * progress) / ROAD_MINUTES) + offsetKm;
  return { lat: LOADING_LOCATION.lat - progress / KM_PER_DEGREE, lng: LOADING_LOCATION.lng + eastKm / 100 };
}

/** Adds a loaded job at the start of the road. Each method advances the server's clock, and reports once a minute. */
export async function startRoadTrip(server, users, jobFields) {
  const driver = await createUserFixture(server, users.transporter);
  const job = await addJob(
    { ...users, driver },
    {
      status: 'en_route_to_offload',
      offloading: buildSite({ name: 'Dry Bulk Terminal', ...getRoadLocation(ROAD_MINUTES) }),
      ...jobFields,
    },
  );
  let progress = 0;
  let location = getRoadLocation(0);
  await postPositions(driver, job, [buildPosition(server, location)]).expect(200);

  async function reportPositions(minutes, getFields, { isSent = true, ...fields } = {}) {
    const positions = Array.from({ length: minutes }, () => {
      server.dependencies.clock.advanceTime(MINUTE_MS);
      return buildPosition(server, { ...getFields(), ...fields });
    });
    if (isSent) await postPositions(driver, job, positions).expect(200);
    return positions;
  }

  function simulateDriving(minutes, { offsetKm, ...options } = {}) {
    return reportPositions(
      minutes,
      () => {
        progress += 1;
        location = getRoadLocation(progress, offsetKm);
        return location;
      },
      options,
    );
  }

  /** Drives straight east at 1 km a minute, without progress along the road. A negative distance leads west. */
  function simulateSideTrip(distanceKm) {
    return reportPositions(Math.abs(distanceKm), () => {
      location = { ...location, lng: location.lng + Math.sign(distanceKm) / 100 };
      return location;
    });
  }

  async function recordArrival() {
    await postStatus(driver, job, 'at_offloading').expect(200);
    await recordLaneTrip(server.dependencies, { jobId: job.id });
  }

  const simulateStop = (minutes, options) =>
    reportPositions(minutes, () => ({ ...location, speedKmh: 0 }), options);
  return {
    driver,
    job,
    simulateDriving,
    simulateSideTrip,
    simulateStop,
    recordArrival,
    fetchRoute: () => fetchRoute(users.admin, job),
  };
}

/** Drives the whole road, with a stop of `restMinutes` halfway. */
export async function completeRoadTrip(server, users, restMinutes = 0) {
  const trip = await startRoadTrip(server, users);
  await trip.simulateDriving(ROAD_MINUTES / 2);
  if (restMinutes > 0) await trip.simulateStop(restMinutes);
  await trip.simulateDriving(ROAD_MINUTES / 2);
  await trip.recordArrival();
  return trip;
}

/** A new organisation with one earlier trip for each of `restMinutesByTrip`, and a `trip` that has just started. */
export async function createLaneFixture(server, restMinutesByTrip) {
  const users = await createOrganisationFixture(server);
  const earlierTrips = [];
  for (const restMinutes of restMinutesByTrip) {
    earlierTrips.push(await completeRoadTrip(server, users, restMinutes));
  }
  return { ...users, earlierTrips, trip: await startRoadTrip(server, users) };
}
