import dayjs from 'dayjs';
import { expect, test } from 'vitest';
import { removeExpiredPositions } from '../../src/services/tracking/retention.js';
import { deleteAccount } from '../support/deletionFixtures.js';
import { postManualDelivery } from '../support/deliveryFixtures.js';
import { buildJobInput, postStatus } from '../support/jobFixtures.js';
import {
  addOrderJob,
  addTicket,
  closeDraft,
  createOrderFixture,
  fetchDraft,
  fetchDraftLines,
  fetchStatementLines,
  postVoiding,
} from '../support/orderFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

const START_TIME = dayjs().subtract(2, 'day').startOf('hour');
const { loading: LOADING, offloading: OFFLOADING } = buildJobInput({});
const AT_LOADING = { lat: LOADING.lat, lng: LOADING.lng };
const AT_OFFLOADING = { lat: OFFLOADING.lat, lng: OFFLOADING.lng };
// 3.3 km from the loading site.
const OUTSIDE_LOADING = { lat: LOADING.lat - 0.03, lng: LOADING.lng };

function getTime(minute) {
  return START_TIME.add(minute, 'minute').toISOString();
}

/**
 * A load with 2 hours of free time at 360.00 an hour. It stands at loading from minute 60 to 270, and at
 * offloading from minute 700 to 850. `positions` have a `minute` in place of `at`.
 */
async function createStandingFixture({
  windowStartMinute = 0,
  arrival = AT_LOADING,
  positions = [],
  isManual = false,
  rates = {},
} = {}) {
  const { clock } = server.dependencies;
  clock.setCurrentTime(getTime(0));
  const fixture = await createOrderFixture(server, {
    freeSiteMinutes: 120,
    standingRatePerHour: '360',
    ...rates,
  });
  const { admin, driver } = fixture;
  const job = await addOrderJob(fixture, {
    status: 'en_route_to_load',
    loading: { ...LOADING, windowStart: getTime(windowStartMinute) },
    offloading: { ...OFFLOADING, windowStart: getTime(0) },
  });
  await addTicket(fixture, job);
  await addTicket(fixture, job, { type: 'offloading_receipt' });

  clock.setCurrentTime(getTime(900));
  const postStep = (status, minute, location) =>
    postStatus(driver, job, status, { at: getTime(minute), ...location }).expect(200);
  await postStep('at_loading', 60, arrival);
  if (positions.length > 0) {
    const body = {
      positions: positions.map(({ minute, ...position }) => ({ ...position, at: getTime(minute) })),
    };
    await driver.client.post(`/jobs/${job.id}/positions`).send(body).expect(200);
  }
  await postStep('loaded', 270);
  await postStep('en_route_to_offload', 280);
  await postStep('at_offloading', 700, AT_OFFLOADING);
  await (isManual
    ? postManualDelivery(admin, job, { deliveredAt: getTime(850) }).expect(200)
    : postStep('delivered', 850));
  return { ...fixture, job };
}

function expirePositions() {
  server.dependencies.clock.setCurrentTime(START_TIME.add(9, 'day').toISOString());
  return removeExpiredPositions({ ...server.dependencies, config: { positionRetentionDays: 7 } });
}

function putWaiver({ admin, job }, site) {
  return admin.client.put(`/jobs/${job.id}/standing-waiver`).send({ site, isWaived: true });
}

test('pays the minutes beyond the free time at each site', async () => {
  const fixture = await createStandingFixture();

  expect(await fetchDraftLines(fixture)).toMatchObject([
    {
      loadingStandingMinutes: 90,
      offloadingStandingMinutes: 30,
      standingAmount: '720.00',
      amount: '14660.00',
    },
  ]);
});

test.each([
  ["starts at the window's start after an early arrival", { windowStartMinute: 100 }, 50],
  ['is none after an arrival far from the site', { arrival: OUTSIDE_LOADING }, 0],
  ['is none after an arrival with no location', { arrival: {} }, 0],
  [
    'ends at the first position away from the site',
    {
      positions: [
        { ...AT_LOADING, minute: 190 },
        { ...OUTSIDE_LOADING, minute: 200 },
      ],
    },
    20,
  ],
  [
    'is none when the vehicle left within the free time',
    { positions: [{ ...OUTSIDE_LOADING, minute: 90 }] },
    0,
  ],
  ['ignores a coarse position', { positions: [{ ...OUTSIDE_LOADING, accuracyM: 3000, minute: 200 }] }, 90],
  [
    'ignores a jump that no vehicle could make',
    {
      positions: [
        { ...AT_LOADING, minute: 199.5 },
        { ...OUTSIDE_LOADING, minute: 200 },
        { ...AT_LOADING, minute: 200.5 },
      ],
    },
    90,
  ],
])('standing time %s', async (description, options, expectedMinutes) => {
  const fixture = await createStandingFixture(options);

  expect(await fetchDraftLines(fixture)).toMatchObject([{ loadingStandingMinutes: expectedMinutes }]);
});

test('rounds the sum of haulage and standing time once', async () => {
  // 34.0034 for 34 t and 3.9934 for 120 minutes: rounded separately, they would add up to 37.99.
  const fixture = await createStandingFixture({
    rates: { ratePerT: '1.0001', standingRatePerHour: '1.9967' },
  });

  expect(await fetchDraftLines(fixture)).toMatchObject([
    { haulageAmount: '34.00', standingAmount: '4.00', amount: '38.00' },
  ]);
});

test('pays no standing time at offloading for a manual delivery', async () => {
  const fixture = await createStandingFixture({ isManual: true });

  expect(await fetchDraftLines(fixture)).toMatchObject([
    { loadingStandingMinutes: 90, offloadingStandingMinutes: 0 },
  ]);
});

test('does not pay waived standing time', async () => {
  const fixture = await createStandingFixture();

  await putWaiver(fixture, 'loading').expect(204);

  expect((await fetchDraft(fixture)).charges[1]).toEqual({
    kind: 'standing',
    rate: '360.00',
    minutes: 30,
    amount: '180.00',
  });
});

test("keeps a closed statement's amounts when its driver is deleted", async () => {
  const fixture = await createStandingFixture({ positions: [{ ...OUTSIDE_LOADING, minute: 200 }] });
  const statement = await closeDraft(fixture);

  await deleteAccount(server, fixture.driver);

  expect(await fetchStatementLines(fixture.admin, statement)).toMatchObject([
    { loadingStandingMinutes: 20, amount: '14240.00' },
  ]);
});

test("keeps a draft's standing time when its driver is deleted", async () => {
  const fixture = await createStandingFixture({ positions: [{ ...OUTSIDE_LOADING, minute: 200 }] });

  await deleteAccount(server, fixture.driver);

  expect(await fetchDraftLines(fixture)).toMatchObject([{ loadingStandingMinutes: 20, amount: '14240.00' }]);
});

test('keeps the standing time of a load whose statement is voided after its positions expired', async () => {
  const fixture = await createStandingFixture({ positions: [{ ...OUTSIDE_LOADING, minute: 200 }] });
  const statement = await closeDraft(fixture);
  await expirePositions();

  await postVoiding(fixture.admin, statement).expect(200);

  expect(await fetchDraftLines(fixture)).toMatchObject([{ loadingStandingMinutes: 20, amount: '14240.00' }]);
});

test('deletes the expired positions of a load that is in no statement', async () => {
  const { admin, job } = await createStandingFixture({ positions: [{ ...OUTSIDE_LOADING, minute: 200 }] });

  await expirePositions();

  const { body: route } = await admin.client.get(`/jobs/${job.id}/route`).expect(200);
  expect(route.positionCount).toBe(0);
});
