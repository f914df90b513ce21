import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import http from 'node:http';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { createMediaStorage } from '../../src/adapters/mediaStorage.js';
import { createOrganisationFixture, createUserFixture } from '../support/accountFixtures.js';
import { buildJobInput, createJobFixture, postProof } from '../support/jobFixtures.js';
import { buildPdf } from '../support/pdfFixtures.js';
import { useDeployment } from '../support/useDeployment.js';

const deployment = useDeployment();
let server;

beforeAll(async () => {
  server = await deployment.startProcess();
});

function postBatch(user, drivers) {
  const { driverId, vehicleReg, ...sharedInput } = buildJobInput(drivers[0]);
  const assignments = drivers.map(({ id }, index) => ({
    id: randomUUID(),
    driverId: id,
    vehicleReg: `KX${index}`,
  }));
  return user.client.post('/job-batches').send({ ...sharedInput, assignments });
}

function fetchRecord({ admin, job }) {
  return admin.client.get(`/jobs/${job.id}/delivery-record.pdf`);
}

/** Disconnects when the response begins, without reading it. */
async function abandonRecord({ admin, job }) {
  const request = http.get(`${server.url}/jobs/${job.id}/delivery-record.pdf`, {
    headers: { Authorization: `Bearer ${admin.token}` },
  });
  await once(request, 'response');
  request.destroy();
}

test("accepts another organisation's proof during 15 batches of 40 jobs", async () => {
  const { transporter } = await createOrganisationFixture(server);
  const drivers = await Promise.all(Array.from({ length: 40 }, () => createUserFixture(server, transporter)));
  const { driver, job } = await createJobFixture(server);
  const batches = Array.from({ length: 15 }, () => postBatch(transporter, drivers).expect(201));

  const [response] = await Promise.all([postProof(driver, job), ...batches]);

  expect(response.status).toBe(201);
});

test('exports a record after more abandoned ones than the user has slots', async () => {
  const fixture = await createJobFixture(server);
  const file = await buildPdf({ paddingBytes: 14_000_000 });
  await postProof(fixture.driver, fixture.job, { file }).expect(201);
  for (let index = 0; index < 3; index += 1) await abandonRecord(fixture);

  expect((await fetchRecord(fixture)).status).toBe(200);
});

test('refuses eight concurrent images of 100 megapixels', async () => {
  const { driver, job } = await createJobFixture(server);
  const file = await sharp({ create: { width: 10_000, height: 10_000, channels: 3, background: 'white' } })
    .jpeg({ optimiseCoding: false })
    .toBuffer();

  const responses = await Promise.all(Array.from({ length: 8 }, () => postProof(driver, job, { file })));

  expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(415));
});

test("exports a record whose proof's file is missing", async () => {
  const fixture = await createJobFixture(server);
  const { body: proof } = await postProof(fixture.driver, fixture.job).expect(201);
  const { getFilePath } = await createMediaStorage(deployment.settings.MEDIA_DIRECTORY);
  await rm(getFilePath(proof.objectKey));

  expect((await fetchRecord(fixture)).status).toBe(200);
});
