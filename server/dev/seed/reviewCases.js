import dayjs from 'dayjs';
import { reviewProof } from '../../src/services/proofs/review.js';
import { renderTicketImage } from '../sampleFiles.js';
import { ROUTES } from './routes.js';
import { seedTrip } from './trips.js';

function listCases(reusedImage) {
  return [
    // A shortfall.
    { driver: 'Thabo', route: 'chrome', pickupHours: -100, receipt: { weightT: 35.32 } },
    // One file on two jobs.
    { driver: 'Musa', route: 'coal', pickupHours: -98, receipt: { image: reusedImage }, isAccepted: true },
    { driver: 'Musa', route: 'coal', pickupHours: -74, receipt: { image: reusedImage } },
    // No delivered weight.
    { driver: 'Tendai', route: 'maize', pickupHours: -70, receipt: { weightT: null } },
    // A late delivery.
    { driver: 'Dawid', route: 'manganese', pickupHours: -56, delayHours: 5, isAccepted: true },
    // A receipt captured far from its site.
    { driver: 'Anele', route: 'cement', pickupHours: -50, receipt: { lat: -24.18, lng: 29.01 } },
  ];
}

/** Adds a delivered job for each case that the review queue and the report point out. */
export async function seedReviewCases(dependencies, { admin, drivers }) {
  const reusedImage = await renderTicketImage({
    siteName: ROUTES.coal.offloading.name,
    vehicleReg: drivers.Musa.vehicleReg,
    weightT: 34.14,
    printedAt: dayjs().subtract(88, 'hour'),
  });

  for (const trip of listCases(reusedImage)) {
    const job = await seedTrip(dependencies, {
      ...trip,
      status: 'delivered',
      admin,
      driver: drivers[trip.driver],
      route: ROUTES[trip.route],
    });
    const [weighbridgeBill] = job.proofs;
    await reviewProof(dependencies, admin, weighbridgeBill.id, { review: 'accepted' });
  }
}
