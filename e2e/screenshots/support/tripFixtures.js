import dayjs from 'dayjs';
import { getTicketNo, renderTicketImage } from '../../../server/dev/sampleFiles.js';
import {
  buildJobInput,
  createJobFixture,
  fetchJob,
  postProof,
  postStatus,
} from '../../../server/test/support/jobFixtures.js';
import { buildPosition, postPositions } from '../../../server/test/support/trackingFixtures.js';

const MINUTES_IN_CURRENT_STATUS = 42;
const ON_SITE_STATUSES = ['at_loading', 'loaded', 'at_offloading'];

/** Each step's minutes since the job was created. */
const STEPS = [
  { status: 'accepted', minutes: 5 },
  { status: 'en_route_to_load', minutes: 20 },
  { status: 'at_loading', minutes: 65 },
  { status: 'loaded', minutes: 140, weightT: 34.18 },
  { status: 'en_route_to_offload', minutes: 150 },
  { status: 'at_offloading', minutes: 655, siteField: 'offloading' },
];

/** Uploads a bill, or a proof of `fields.type`, whose photo shows the weight and ticket number that are entered. */
export async function addTicketProof(user, job, fields) {
  const site = fields.type === 'offloading_receipt' ? job.offloading : job.loading;
  const printedAt = new Date(fields.at ?? Date.now());
  const file = await renderTicketImage({ siteName: site.name, weightT: fields.weightT, printedAt });
  const defaultFields = { lat: site.lat, lng: site.lng, ticketNo: getTicketNo(printedAt), file };
  const { body } = await postProof(user, job, { ...defaultFields, ...fields }).expect(201);
  return body;
}

/** Like `createJobFixture`, but its steps have the times and locations of a real trip. */
export async function createTripFixture(server, status, fields = {}) {
  const steps = STEPS.slice(0, STEPS.findIndex((step) => step.status === status) + 1);
  const createdAt = dayjs().subtract(steps.at(-1).minutes + MINUTES_IN_CURRENT_STATUS, 'minute');
  const buildWindow = (startHour) => ({
    windowStart: createdAt.startOf('hour').add(startHour, 'hour').toISOString(),
    windowEnd: createdAt
      .startOf('hour')
      .add(startHour + 4, 'hour')
      .toISOString(),
  });

  const { loading, offloading } = buildJobInput({});
  const { job, ...users } = await createJobFixture(server, {
    ...fields,
    loading: { ...loading, ...buildWindow(1), ...fields.loading },
    offloading: { ...offloading, ...buildWindow(10), ...fields.offloading },
  });
  await server.dependencies
    .db('jobs')
    .where({ id: job.id })
    .update({ createdAt: createdAt.toDate(), statusChangedAt: createdAt.toDate() });

  for (const { status: to, minutes, weightT, siteField = 'loading' } of steps) {
    const { lat, lng } = job[siteField];
    const capture = { at: createdAt.add(minutes, 'minute').toISOString(), lat, lng };
    if (weightT) await addTicketProof(users.driver, job, { ...capture, weightT });
    await postStatus(users.driver, job, to, capture).expect(200);
  }
  const { lat: latitude, lng: longitude } = job[steps.at(-1).siteField ?? 'loading'];
  users.driver.geolocation = { latitude, longitude };
  if (ON_SITE_STATUSES.includes(status)) {
    const position = buildPosition(server, { lat: latitude, lng: longitude, speedKmh: 0 });
    await postPositions(users.driver, job, [position]).expect(200);
  }
  return { ...users, job: await fetchJob(users.driver, job) };
}
