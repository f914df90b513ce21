import dayjs from 'dayjs';
import { addJob, buildSite, postProof, postStatus } from './jobFixtures.js';
import { postReview } from './reviewFixtures.js';

const DRIVING_MINUTES = 300;

/** Adds a job that was delivered at `deliveredAt`, a past instant. A null `deliveredWeightT` is left out. */
export async function addDelivery(server, { admin, transporter, driver }, delivery) {
  const {
    deliveredAt,
    loadedWeightT = 34,
    deliveredWeightT = 34,
    loadingMinutes = 30,
    offloadingMinutes = 60,
    lateMinutes = 0,
    isReviewed = true,
    ...jobFields
  } = delivery;
  const getTimeBefore = (minutes) => dayjs(deliveredAt).subtract(minutes, 'minute').toISOString();
  const window = {
    windowStart: getTimeBefore(24 * 60),
    windowEnd: getTimeBefore(offloadingMinutes + lateMinutes),
  };
  const loadedMinutesBefore = offloadingMinutes + DRIVING_MINUTES;
  const minutesBeforeByStatus = {
    at_loading: loadedMinutesBefore + loadingMinutes,
    loaded: loadedMinutesBefore,
    en_route_to_offload: loadedMinutesBefore,
    at_offloading: offloadingMinutes,
    delivered: 0,
  };

  server.dependencies.clock.setCurrentTime(getTimeBefore(minutesBeforeByStatus.at_loading + DRIVING_MINUTES));
  const job = await addJob(
    { transporter, driver },
    {
      status: 'en_route_to_load',
      loading: buildSite(window),
      offloading: buildSite({ ...window, name: 'Dry Bulk Terminal', town: 'Richards Bay' }),
      ...jobFields,
    },
  );
  server.dependencies.clock.setCurrentTime(deliveredAt);
  const proofInputs = [
    { weightT: loadedWeightT },
    { type: 'offloading_receipt', weightT: deliveredWeightT ?? undefined },
  ];
  for (const proofInput of proofInputs) {
    const { body: proof } = await postProof(driver, job, proofInput).expect(201);
    if (isReviewed) await postReview(admin, proof).expect(200);
  }
  for (const [status, minutes] of Object.entries(minutesBeforeByStatus)) {
    await postStatus(driver, job, status, { at: getTimeBefore(minutes) }).expect(200);
  }
  server.dependencies.clock.setCurrentTime(new Date());
  return job;
}

/** The dates around today, in any time zone. */
export const CURRENT_PERIOD = {
  startDate: dayjs().subtract(2, 'day').format('YYYY-MM-DD'),
  endDate: dayjs().add(2, 'day').format('YYYY-MM-DD'),
};

export function postManualDelivery(user, job, fields) {
  return user.client
    .post(`/jobs/${job.id}/manual-delivery`)
    .send({ deliveredAt: job.createdAt, note: 'The phone was dead.', ...fields });
}

export async function fetchCurrentReport(user) {
  const { body } = await user.client.get('/reports/deliveries').query(CURRENT_PERIOD).expect(200);
  return body;
}
