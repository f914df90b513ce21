import dayjs from 'dayjs';
import { STATUS_ORDER } from '../../src/domain/jobs/status.js';
import { createJob } from '../../src/services/jobs/creation.js';
import { changeJobStatus } from '../../src/services/jobs/status.js';
import { addProof } from '../../src/services/proofs/proofs.js';
import { reviewProof } from '../../src/services/proofs/review.js';
import { getTicketNo, renderTicketImage } from '../sampleFiles.js';
import { writeUpload } from './uploads.js';

const WINDOW_HOURS = 3;
const TRANSIT_LOSS_T = 0.04;

/** Each step's time in hours from the start of the loading window, its site and the proof that precedes it. */
function listSteps({ loading, offloading, drivingHours }) {
  return [
    { to: 'accepted', hours: -21 },
    { to: 'en_route_to_load', hours: -1.2 },
    { to: 'at_loading', hours: 0.3, site: loading },
    { to: 'loaded', hours: 1.15, site: loading, proofType: 'weighbridge_bill' },
    { to: 'en_route_to_offload', hours: 1.35, site: loading },
    { to: 'at_offloading', hours: drivingHours + 1.4, site: offloading },
    { to: 'delivered', hours: drivingHours + 2.45, site: offloading, proofType: 'offloading_receipt' },
  ];
}

function addWindow(site, windowStart) {
  return {
    ...site,
    windowStart: windowStart.toISOString(),
    windowEnd: windowStart.add(WINDOW_HOURS, 'hour').toISOString(),
  };
}

/** `trip.receipt` overrides the offloading receipt's `image` and input fields. */
async function seedProof(dependencies, trip, job, { proofType, site }) {
  const { admin, driver, loadFactor = 1.0053, isAccepted, receipt = {} } = trip;
  const isReceipt = proofType === 'offloading_receipt';
  const weightT = Number((job.plannedWeightT * loadFactor - (isReceipt ? TRANSIT_LOSS_T : 0)).toFixed(2));
  const { image, ...overrides } = isReceipt ? receipt : {};
  const input = { jobId: job.id, type: proofType, weightT, lat: site.lat, lng: site.lng, ...overrides };
  const ticket = {
    siteName: site.name,
    vehicleReg: job.vehicleReg,
    weightT: input.weightT ?? weightT,
    printedAt: dependencies.clock.getCurrentTime(),
  };
  const uploadPath = await writeUpload(dependencies, image ?? (await renderTicketImage(ticket)));
  const proof = await addProof(
    dependencies,
    driver,
    { ticketNo: getTicketNo(ticket.printedAt), ...input },
    uploadPath,
  );

  if (isAccepted) await reviewProof(dependencies, admin, proof.id, { review: 'accepted' });
}

/** Creates a job and drives it to `trip.status`, moving the clock to each step's time. */
export async function seedTrip(dependencies, trip) {
  const { admin, driver, route, rejectReason, delayHours = 0 } = trip;
  const currentQuarterHour = dayjs()
    .startOf('minute')
    .subtract(dayjs().minute() % 15, 'minute');
  const pickupAt = currentQuarterHour.add(trip.pickupHours, 'hour');

  dependencies.clock.setCurrentTime(Math.min(pickupAt.subtract(22, 'hour'), dayjs().subtract(50, 'minute')));
  let job = await createJob(dependencies, driver.manager, {
    driverId: driver.id,
    vehicleReg: driver.vehicleReg,
    trailerReg: driver.trailerReg,
    cargo: route.cargo,
    plannedWeightT: route.plannedWeightT,
    loading: addWindow(route.loading, pickupAt),
    offloading: addWindow(route.offloading, pickupAt.add(route.drivingHours + 1, 'hour')),
  });

  const steps = listSteps({ ...route, drivingHours: route.drivingHours + delayHours });
  for (const step of steps.slice(0, STATUS_ORDER.indexOf(trip.status))) {
    dependencies.clock.setCurrentTime(pickupAt.add(step.hours, 'hour'));
    if (step.proofType) await seedProof(dependencies, trip, job, step);
    job = await changeJobStatus(dependencies, driver, job.id, {
      to: step.to,
      lat: step.site?.lat,
      lng: step.site?.lng,
    });
  }
  if (rejectReason) {
    await reviewProof(dependencies, admin, job.proofs[0].id, { review: 'rejected', rejectReason });
  }
  return job;
}
