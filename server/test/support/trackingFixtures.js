import { createJobFixture } from './jobFixtures.js';

export const MINUTE_MS = 60 * 1000;
const KM_PER_DEGREE = 111.195;

export function getServerTime(server, offsetMinutes = 0) {
  return new Date(server.dependencies.clock.getCurrentTime().getTime() + offsetMinutes * MINUTE_MS);
}

/** A position `distanceKm` north of the default loading site, captured `minutesAgo`. */
export function buildPosition(server, { distanceKm = 100, minutesAgo = 0, ...fields } = {}) {
  return {
    lat: -25.87 + distanceKm / KM_PER_DEGREE,
    lng: 29.23,
    speedKmh: 60,
    heading: 180,
    accuracyM: 5,
    at: getServerTime(server, -minutesAgo).toISOString(),
    ...fields,
  };
}

export function postPositions(user, job, positions) {
  return user.client.post(`/jobs/${job.id}/positions`).send({ positions });
}

export async function fetchRoute(user, job) {
  const { body } = await user.client.get(`/jobs/${job.id}/route`).expect(200);
  return body;
}

/** A job fixture, by default `en_route_to_load`, with one position for each entry of `positionFields`. */
export async function createTrackedJobFixture(server, positionFields = [{}], jobFields) {
  const fixture = await createJobFixture(server, { status: 'en_route_to_load', ...jobFields });
  const positions = positionFields.map((fields) => buildPosition(server, fields));
  if (positions.length > 0) await postPositions(fixture.driver, fixture.job, positions).expect(200);
  return { ...fixture, positions };
}

/** The minutes from the last position to the ETA. */
export function getEtaMinutes({ etaAt, lastPosition }) {
  return Math.round((new Date(etaAt) - new Date(lastPosition.at)) / MINUTE_MS);
}

export function postUsualStop(user, fields) {
  return user.client
    .post('/usual-stops')
    .send({ name: 'Ermelo truck stop', lat: -26.53, lng: 29.98, ...fields });
}
