import { expect, test } from 'vitest';
import { postManualDelivery } from '../support/deliveryFixtures.js';
import { advanceJob, buildJobInput, buildSite, fetchJob } from '../support/jobFixtures.js';
import { addOrderJob, createOrderFixture } from '../support/orderFixtures.js';
import { addReceipt } from '../support/reviewFixtures.js';
import {
  buildPosition,
  createTrackedJobFixture,
  MINUTE_MS,
  postPositions,
} from '../support/trackingFixtures.js';
import {
  createSharedJobFixture,
  fetchPageText,
  requestPage,
  shareJob,
} from '../support/trackingLinkFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const NEAR_ERMELO = { lat: -26.4812, lng: 29.9634 };

const server = useTestServer();

/** At 10:00 in the organisation's time zone. */
function createMorningFixture(fields) {
  server.dependencies.clock.setCurrentTime(new Date('2040-03-05T08:00:00Z'));
  const windows = { windowStart: '2040-03-05T14:00:00Z', windowEnd: '2040-03-05T23:00:00Z' };
  const { loading, offloading } = buildJobInput({});
  const sites = { loading: { ...loading, ...windows }, offloading: { ...offloading, ...windows } };
  return createSharedJobFixture(server, { ...sites, ...fields });
}

async function createTransitFixture() {
  const fixture = await createMorningFixture({ status: 'en_route_to_offload' });
  await postPositions(fixture.driver, fixture.job, [buildPosition(server, NEAR_ERMELO)]).expect(200);
  return fixture;
}

test('identifies the load', async () => {
  const { job, path } = await createSharedJobFixture(server);

  const text = await fetchPageText(server, path);

  const expectedTexts = [
    'Highveld Minerals',
    job.ref,
    'Coal',
    '34 t',
    'KX42RT MP',
    job.loading.name,
    job.offloading.name,
  ];
  expect(expectedTexts.filter((expectedText) => !text.includes(expectedText))).toEqual([]);
});

test("shows the customer's reference of the job's order", async () => {
  const fixture = await createOrderFixture(server);
  const path = await shareJob(fixture.admin, await addOrderJob(fixture));

  expect(await fetchPageText(server, path)).toContain('Your reference PO 7741');
});

test.each([
  ['assigned', 'Delivery booked today from 16:00 Until tomorrow 01:00 · South Africa'],
  ['at_loading', 'Loading in eMalahleni'],
  ['loaded', 'The truck has not sent its position since loading'],
  ['at_offloading', 'Arrived today at 10:00'],
  ['delivered', 'Delivered today at 10:00'],
  ['cancelled', 'This load was cancelled'],
])('describes status "%s" as "%s"', async (status, expectedText) => {
  const { path } = await createMorningFixture({ status });

  expect(await fetchPageText(server, path)).toContain(expectedText);
});

test("shows a loaded vehicle's ETA in the organisation's time zone", async () => {
  const { admin, job, path } = await createTransitFixture();
  const { etaAt } = await fetchJob(admin, job);

  const text = await fetchPageText(server, path);

  const expectedTime = new Date(etaAt).toLocaleTimeString('en-GB', {
    timeStyle: 'short',
    timeZone: 'Africa/Johannesburg',
  });
  expect(text).toContain(`Arrives today about ${expectedTime}`);
});

test('names the town near a loaded vehicle', async () => {
  const { path } = await createTransitFixture();

  expect(await fetchPageText(server, path)).toMatch(/Near Ermelo \d+ km to go · just now/);
});

test.each([
  [4, '4 min ago'],
  [30, 'No signal from the truck since 10:00'],
  [12 * 60, 'Was expected today about'],
  [16 * 60, 'This load is running later than booked'],
])('says %d minutes after the last position "%s"', async (minutes, expectedText) => {
  const { path } = await createTransitFixture();

  server.dependencies.clock.advanceTime(minutes * MINUTE_MS);

  expect(await fetchPageText(server, path)).toContain(expectedText);
});

test('hides a stale position after the arrival', async () => {
  const { driver, job, path } = await createTransitFixture();
  server.dependencies.clock.advanceTime(300 * MINUTE_MS);

  await advanceJob(driver, job, 'at_offloading');

  expect(await fetchPageText(server, path)).not.toContain('Near Ermelo');
});

test('does not present the ETA at the loading site as the arrival', async () => {
  const { admin, job } = await createTrackedJobFixture(server);

  expect(await fetchPageText(server, await shareJob(admin, job))).not.toContain('Arrives');
});

test('shows a load that an admin counted as delivered at the time that they entered', async () => {
  const { admin, job, path } = await createMorningFixture({ status: 'loaded' });
  await addReceipt(admin, job, { weightT: 33.9 });

  await postManualDelivery(admin, job, { deliveredAt: '2040-03-05T07:15:00Z' }).expect(200);

  const text = await fetchPageText(server, path);
  expect(text).toMatch(/Delivered today at 09:15 .* Delivered weight 33.9 t/);
  expect(text).not.toMatch(/cancelled/i);
});

test.each([
  ['hi-IN,en;q=0.5', '', 'hi'],
  ['hi-IN', '?lang=en', 'en'],
  ['fr', '?lang=xx', 'en'],
])(
  'chooses for Accept-Language "%s" and query "%s" the language "%s"',
  async (header, query, expectedLanguage) => {
    const { path } = await createSharedJobFixture(server);

    const { text } = await requestPage(server, path + query).set('Accept-Language', header);

    expect(text).toContain(`<html lang="${expectedLanguage}">`);
  },
);

test.each([
  ['', true],
  ['?refresh=off', false],
])('with query "%s", refreshes itself: %s', async (query, isRefreshExpected) => {
  const { path } = await createSharedJobFixture(server);

  const { text } = await requestPage(server, path + query);

  expect(text.includes('<meta http-equiv="refresh" content="60">')).toBe(isRefreshExpected);
});

test.each([
  ['a coast of fjords', { lat: 59, lng: 5.7 }, { lat: 60.4, lng: 5.3 }],
  ['an archipelago', { lat: 65, lng: -95 }, { lat: 74, lng: -90 }],
  ['half the world', { lat: -34, lng: 18 }, { lat: 60, lng: 100 }],
  ['the antimeridian', { lat: -16.8, lng: 179.9 }, { lat: -16.8, lng: -179.9 }],
  ['one point at the pole', { lat: 90, lng: 0 }, { lat: 90, lng: 0 }],
])('stays under 50 KB for a route across %s', async (description, origin, destination) => {
  const { path } = await createSharedJobFixture(server, {
    loading: buildSite(origin),
    offloading: buildSite(destination),
  });

  const { text } = await requestPage(server, `${path}?lang=hi`).expect(200);

  expect(Buffer.byteLength(text)).toBeLessThan(50_000);
});
