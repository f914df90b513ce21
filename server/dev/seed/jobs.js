import { changeJobStatus } from '../../src/services/jobs/status.js';
import { seedPastPositions } from './positions.js';
import { ROUTES } from './routes.js';
import { seedTrip } from './trips.js';

const PAST_DAY_COUNT = 9;

// `pickupHours` is the start of the loading window, in hours from now.
const OPEN_TRIPS = [
  { driver: 'Sipho', route: 'coal', status: 'en_route_to_offload', pickupHours: -4 },
  { driver: 'Sipho', route: 'sulphur', status: 'accepted', pickupHours: 20 },
  { driver: 'Sipho', route: 'coal', status: 'assigned', pickupHours: 44 },
  { driver: 'Thabo', route: 'chrome', status: 'en_route_to_offload', pickupHours: -5 },
  { driver: 'Anele', route: 'cement', status: 'en_route_to_load', pickupHours: 0.5 },
  { driver: 'Nomsa', route: 'coal', status: 'at_loading', pickupHours: -1 },
  { driver: 'Musa', route: 'coal', status: 'loaded', pickupHours: -1.5, loadFactor: 0.86 },
  { driver: 'Thabo', route: 'chrome', status: 'assigned', pickupHours: 26 },
  { driver: 'Kagiso', route: 'manganese', status: 'en_route_to_offload', pickupHours: -3.5 },
  {
    driver: 'Dawid',
    route: 'manganese',
    status: 'at_offloading',
    pickupHours: -8.5,
    rejectReason: 'The net weight is cut off.',
  },
  { driver: 'Yusuf', route: 'maize', status: 'en_route_to_offload', pickupHours: -4.5 },
  { driver: 'Tendai', route: 'maize', status: 'assigned', pickupHours: 16 },
];

const REGULAR_TRIPS = [
  { driver: 'Sipho', route: 'coal' },
  { driver: 'Kagiso', route: 'manganese' },
  { driver: 'Johan', route: 'cement' },
  { driver: 'Busi', route: 'maize' },
];

const INTERRUPTED_TRIP_FIELDS = {
  extraStop: { town: 'Vryheid', offsetKm: 14, minutes: 110 },
  delayHours: 1.8,
};

// Delivered within the last two hours.
const RECENT_TRIPS = [
  { driver: 'Johan', route: 'cement', status: 'delivered', pickupHours: -11.5, isAccepted: true },
  { driver: 'Busi', route: 'maize', status: 'delivered', pickupHours: -9, isAccepted: true },
];

function listPastTrips() {
  return Array.from({ length: PAST_DAY_COUNT }, (value, index) => PAST_DAY_COUNT - index).flatMap((daysAgo) =>
    REGULAR_TRIPS.slice(0, 2 + (daysAgo % 3)).map((trip, index) => ({
      ...trip,
      status: 'delivered',
      pickupHours: -24 * daysAgo - 2 * index,
      loadFactor: 0.985 + ((daysAgo + index) % 5) * 0.007,
      isAccepted: daysAgo > 1,
      delayHours: (((daysAgo * 3 + index) % 7) - 3) * 0.12,
      ...(daysAgo === 1 && index === 0 && INTERRUPTED_TRIP_FIELDS),
    })),
  );
}

/** Returns the open jobs in the order of OPEN_TRIPS, each with its `driver` and `routeName`. */
export async function seedJobs(dependencies, { admin, drivers }) {
  async function seedJob(trip) {
    const driver = drivers[trip.driver];
    const job = await seedTrip(dependencies, { ...trip, admin, driver, route: ROUTES[trip.route] });
    return { ...job, driver, routeName: trip.route, extraStop: trip.extraStop };
  }

  for (const trip of [...listPastTrips(), ...RECENT_TRIPS]) {
    await seedPastPositions(dependencies, await seedJob(trip));
  }

  const cancelledJob = await seedJob({ driver: 'Johan', route: 'coal', status: 'accepted', pickupHours: 18 });
  await changeJobStatus(dependencies, admin, cancelledJob.id, {
    to: 'cancelled',
    note: 'The mine is closed for blasting.',
  });

  const openJobs = [];
  for (const trip of OPEN_TRIPS) openJobs.push(await seedJob(trip));
  dependencies.clock.setCurrentTime(new Date());
  return openJobs;
}
