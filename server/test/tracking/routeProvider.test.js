import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { isDeepStrictEqual } from 'node:util';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createValhallaRouteProvider } from '../../src/adapters/routeProvider.js';
import { decodePolyline } from '../../src/domain/geography/geometry.js';
import { refreshRoutes } from '../../src/services/tracking/routeRefresh.js';
import { createUserFixture } from '../support/accountFixtures.js';
import { buildSite, postStatus } from '../support/jobFixtures.js';
import {
  buildPosition,
  createTrackedJobFixture,
  fetchRoute,
  getEtaMinutes,
  getServerTime,
  MINUTE_MS,
  postPositions,
} from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

// Recorded from Valhalla 3.9.2 on a synthetic network. Its direct road has a bridge with a 10 t limit, and
// its bypass is 13.98 km long and takes 677 s.
const RECORDINGS = JSON.parse(await readFile(new URL('fixtures/valhallaResponses.json', import.meta.url)));
const WEST_END = { lat: -25.87, lng: 29.23 };
const EAST_END = { lat: -25.87, lng: 29.32 };
const BYPASS_CORNER = { lat: -25.9, lng: 29.26 };

const server = useTestServer();

function findRecording({ locations, ...options }) {
  const request = { ...options, locations: locations.map(({ heading, ...location }) => location) };
  return Object.values(RECORDINGS).find((entry) => isDeepStrictEqual(entry.request, request));
}

/** Responds with `fixedResponse`, or with the recording of the same request. The recorded requests have no heading. */
async function startReplayServer({ isResponding = true, fixedResponse, timeoutMs } = {}) {
  const logger = { warn: vi.fn() };
  const requests = [];
  const httpServer = http.createServer(async (request, response) => {
    const body = await json(request);
    requests.push(body);
    const recording = fixedResponse ?? findRecording(body);
    if (isResponding) response.writeHead(recording?.status ?? 500).end(JSON.stringify(recording?.body));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());

  const routeProvider = createValhallaRouteProvider(`http://127.0.0.1:${httpServer.address().port}`, {
    timeoutMs,
  });
  return {
    requests,
    logger,
    routeProvider,
    runTask: () => refreshRoutes({ ...server.dependencies, logger, routeProvider }),
  };
}

/** A loaded vehicle at the west end, after one run of the route task. */
async function createRoutedFixture({
  positionFields = [WEST_END],
  status = 'en_route_to_offload',
  ...serverOptions
} = {}) {
  const replayServer = await startReplayServer(serverOptions);
  const fixture = await createTrackedJobFixture(server, positionFields, {
    status,
    offloading: buildSite(EAST_END),
  });
  // The task covers every open job of the database.
  onTestFinished(() => postStatus(fixture.admin, fixture.job, 'cancelled').expect(200));
  await replayServer.runTask();
  return { ...fixture, ...replayServer };
}

async function reportAfterMinutes({ driver, job }, minutes, location) {
  server.dependencies.clock.advanceTime(minutes * MINUTE_MS);
  await postPositions(driver, job, [buildPosition(server, location)]).expect(200);
  return fetchRoute(driver, job);
}

describe('the Valhalla client', () => {
  test.each(['distantRoad', 'noRoadNearby', 'noPath'])('finds no route for recording "%s"', async (name) => {
    const { routeProvider } = await startReplayServer();
    const waypoints = RECORDINGS[name].request.locations.map(({ lat, lon }) => ({ lat, lng: lon }));

    expect(await routeProvider.findRouteLegs(waypoints)).toBeNull();
  });
});

describe('the route task', () => {
  test('stores the truck route of a job without a position', async () => {
    const { driver, job } = await createRoutedFixture({ status: 'assigned', positionFields: [] });

    const route = await fetchRoute(driver, job);

    expect(route.isRouteEstimated).toBe(false);
    expect(decodePolyline(route.routePolyline)).toContainEqual(BYPASS_CORNER);
  });

  test('measures to the loading site before loading', async () => {
    const { driver, job } = await createRoutedFixture({
      status: 'accepted',
      positionFields: [{ lat: -25.9, lng: 29.27 }],
    });

    expect((await fetchRoute(driver, job)).remainingKm).toBe(6.49);
  });

  test('measures the remaining distance along the route', async () => {
    const route = await reportAfterMinutes(await createRoutedFixture(), 4, BYPASS_CORNER);

    expect(route.remainingKm).toBeCloseTo(8.5, 1);
  });

  test('estimates the remaining distance of a vehicle that has left the route', async () => {
    const route = await reportAfterMinutes(await createRoutedFixture(), 6, {
      distanceKm: 10,
      lng: EAST_END.lng,
    });

    expect(route.remainingKm).toBe(12);
  });

  test("uses the provider's ETA until the task's next run can have replaced it", async () => {
    const earliestFetchTime = getServerTime(server);
    const fixture = await createRoutedFixture();
    const latestFetchTime = getServerTime(server);

    const { etaAt } = await reportAfterMinutes(fixture, 7, WEST_END);

    expect(new Date(etaAt) - earliestFetchTime).toBeGreaterThan(677_000);
    expect(new Date(etaAt) - latestFetchTime).toBeLessThan(678_000);
  });

  test("uses the formula once the provider's ETA is 8 minutes old", async () => {
    const route = await reportAfterMinutes(await createRoutedFixture(), 8, WEST_END);

    expect(getEtaMinutes(route)).toBe(14);
  });

  test.each([
    [4, 1],
    [6, 2],
  ])('after %i minutes has made %i provider requests', async (minutes, expectedCount) => {
    const fixture = await createRoutedFixture();
    await reportAfterMinutes(fixture, minutes, WEST_END);

    await Promise.all([fixture.runTask(), fixture.runTask()]);

    expect(fixture.requests).toHaveLength(expectedCount);
  });

  test('falls back to the estimate when the provider times out', async () => {
    const { driver, job } = await createRoutedFixture({ isResponding: false, timeoutMs: 50 });

    expect(await fetchRoute(driver, job)).toMatchObject({ isRouteEstimated: true, remainingKm: 10.81 });
  });

  test.each([
    [60, 180],
    [0, undefined],
  ])('at %i km/h sends the heading %s', async (speedKmh, expectedHeading) => {
    const { requests } = await createRoutedFixture({ positionFields: [{ ...WEST_END, speedKmh }] });

    expect(requests[0].locations[0].heading).toBe(expectedHeading);
  });

  test("logs the provider's error_code", async () => {
    const { logger } = await createRoutedFixture({ fixedResponse: RECORDINGS.noPath });

    expect(logger.warn).toHaveBeenCalledWith(expect.objectContaining({ errorCode: 442 }), expect.any(String));
  });

  test.each([null, {}, { trip: {} }, { trip: { legs: [] } }, { trip: { legs: [{ shape: '' }] } }])(
    'falls back to the formula for the response body %j',
    async (body) => {
      const { driver, job } = await createRoutedFixture({ fixedResponse: { status: 200, body } });

      expect((await fetchRoute(driver, job)).etaSource).toBe('formula');
    },
  );

  test("discards a route that starts at the previous driver's position", async () => {
    const { transporter, job } = await createRoutedFixture();
    const { id: driverId } = await createUserFixture(server, transporter);

    const response = await transporter.client.post(`/jobs/${job.id}/reassign`).send({ driverId });

    expect(response.body.isRouteEstimated).toBe(true);
  });
});
