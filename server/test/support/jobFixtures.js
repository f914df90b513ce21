import dayjs from 'dayjs';
import { renderTicketImage } from '../../dev/sampleFiles.js';
import { STATUS_ORDER } from '../../src/domain/jobs/status.js';
import { createOrganisationFixture } from './accountFixtures.js';

export const TICKET_JPEG = await renderTicketImage();

const PROOF_BY_STATUS = {
  loaded: { type: 'weighbridge_bill', weightT: 34 },
  delivered: { type: 'offloading_receipt', weightT: 34 },
};

export function buildSite(fields) {
  return {
    name: 'Highveld Colliery, Gate 3',
    address: 'R555, eMalahleni',
    town: 'eMalahleni',
    lat: -25.87,
    lng: 29.23,
    windowStart: dayjs().add(1, 'hour').toISOString(),
    windowEnd: dayjs().add(1, 'day').toISOString(),
    contactRole: 'Weighbridge clerk',
    instructions: 'Weigh empty first.',
    ...fields,
  };
}

export function buildJobInput(driver, fields) {
  return {
    driverId: driver.id,
    cargo: 'Coal',
    plannedWeightT: 34,
    vehicleReg: 'KX42RT MP',
    loading: buildSite(),
    offloading: buildSite({
      name: 'Dry Bulk Terminal',
      address: 'Harbour Arterial, Richards Bay',
      town: 'Richards Bay',
      lat: -28.78,
      lng: 32.04,
      contactRole: 'Gate controller',
      instructions: '',
    }),
    ...fields,
  };
}

/** Returns the supertest request for a multipart form. A field that is undefined is left out. */
export function postMultipart(user, path, { file = TICKET_JPEG, ...fields }) {
  const definedFields = Object.entries(fields).filter(([, value]) => value !== undefined);
  return user.client
    .post(path)
    .field(Object.fromEntries(definedFields))
    .attach('file', file, { filename: 'upload.jpg', contentType: 'image/jpeg' });
}

export function postProof(user, job, fields) {
  return postMultipart(user, '/proofs', { jobId: job.id, ...PROOF_BY_STATUS.loaded, ...fields });
}

export function postStatus(user, job, to, fields) {
  return user.client.post(`/jobs/${job.id}/status`).send({ to, ...fields });
}

export async function fetchJob(user, job) {
  const { body } = await user.client.get(`/jobs/${job.id}`).expect(200);
  return body;
}

/** Drives `job` to `targetStatus`, uploading each proof that a gate needs. */
export async function advanceJob(driver, job, targetStatus) {
  let currentJob = job;
  for (const status of STATUS_ORDER.slice(
    STATUS_ORDER.indexOf(job.status) + 1,
    STATUS_ORDER.indexOf(targetStatus) + 1,
  )) {
    if (PROOF_BY_STATUS[status]) await postProof(driver, job, PROOF_BY_STATUS[status]).expect(201);
    currentJob = (await postStatus(driver, job, status).expect(200)).body;
  }
  return currentJob;
}

/** Adds a job for an existing transporter. */
export async function addJob({ transporter, driver }, { status = 'assigned', ...fields } = {}) {
  const { body: job } = await transporter.client
    .post('/jobs')
    .send(buildJobInput(driver, fields))
    .expect(201);
  if (status === 'cancelled') return (await postStatus(transporter, job, status).expect(200)).body;
  return advanceJob(driver, job, status);
}

/** Returns `{ admin, transporter, driver, job }` of a new organisation. */
export async function createJobFixture(server, fields) {
  const users = await createOrganisationFixture(server);
  return { ...users, job: await addJob(users, fields) };
}
