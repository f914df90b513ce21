import { describe, expect, test } from 'vitest';
import { createOrganisationFixture, createTransporterFixture } from '../support/accountFixtures.js';
import { addJob, buildSite, createJobFixture, postStatus } from '../support/jobFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const PIN = { lat: -25.87, lng: 29.23 };
const GATE = { lat: -25.88, lng: 29.24 };

const server = useTestServer();

describe('the suggested pin', () => {
  async function createArrivalsFixture(locations) {
    const users = await createOrganisationFixture(server);
    for (const location of locations) {
      const job = await addJob(users, { status: 'en_route_to_load' });
      await postStatus(users.driver, job, 'at_loading', location).expect(200);
    }
    return users;
  }

  async function fetchSuggestedPin(user, fields) {
    const { body } = await user.client
      .get('/suggested-pin')
      .query({ name: buildSite().name, ...PIN, ...fields })
      .expect(200);
    return body.location;
  }

  test('is the centre of the last three arrivals that have a location', async () => {
    const { admin } = await createArrivalsFixture([
      PIN,
      { ...GATE, lat: -25.881 },
      GATE,
      {},
      { ...GATE, lat: -25.879 },
    ]);

    expect(await fetchSuggestedPin(admin)).toEqual(GATE);
  });

  test.each([
    ['are only two', [GATE, GATE]],
    ['lie apart', [GATE, GATE, { ...GATE, lat: -25.89 }]],
    ['are within 500 m of the pin', Array(3).fill({ ...PIN, lat: -25.874 })],
  ])('is null when the arrivals %s', async (description, locations) => {
    const { admin } = await createArrivalsFixture(locations);

    expect(await fetchSuggestedPin(admin)).toBeNull();
  });

  test('is null for another site with the same pin', async () => {
    const { admin } = await createArrivalsFixture([GATE, GATE, GATE]);

    expect(await fetchSuggestedPin(admin, { name: 'Town Depot' })).toBeNull();
  });

  test("ignores another transporter's arrivals", async () => {
    const { admin } = await createArrivalsFixture([GATE, GATE, GATE]);
    const { transporter } = await createTransporterFixture(server, admin, 'Karoo Bulk');

    expect(await fetchSuggestedPin(transporter)).toBeNull();
  });
});

describe('a pin that was moved on the older of two jobs', () => {
  function patchJob(user, job, changes) {
    return user.client.patch(`/jobs/${job.id}`).send(changes).expect(200);
  }

  async function createMovedPinFixture() {
    const { job, ...users } = await createJobFixture(server);
    const newerJob = await addJob(users);
    await patchJob(users.admin, job, { loading: { ...job.loading, ...GATE } });
    return { ...users, newerJob };
  }

  async function fetchRoutePins(user) {
    const { body } = await user.client.get('/recent-routes').expect(200);
    return body.items.map(({ loading: { lat, lng } }) => ({ lat, lng }));
  }

  test('is in the recent route', async () => {
    const { transporter } = await createMovedPinFixture();

    expect(await fetchRoutePins(transporter)).toEqual([GATE]);
  });

  test("stays in every route after an edit of the other job's cargo", async () => {
    const { admin, newerJob } = await createMovedPinFixture();

    await patchJob(admin, newerJob, { cargo: 'Chrome' });

    expect(await fetchRoutePins(admin)).toEqual([GATE, GATE]);
  });

  test("stays in the used site after an edit of the other job's cargo", async () => {
    const { admin, newerJob } = await createMovedPinFixture();

    await patchJob(admin, newerJob, { cargo: 'Chrome' });

    const { body } = await admin.client.get('/sites').query({ query: 'Colliery' });
    expect(body.items).toMatchObject([GATE]);
  });

  test('is replaced by the pin of a later job', async () => {
    const users = await createMovedPinFixture();
    const newPin = { lat: -25.89, lng: 29.25 };

    await addJob(users, { loading: buildSite(newPin) });

    expect(await fetchRoutePins(users.admin)).toEqual([newPin]);
  });
});
