import { toFormError } from '../serverErrors';

const DRIVERS = [
  { id: 'driver-a', name: 'Anele Dube' },
  { id: 'driver-b', name: 'Johan Botha' },
];

test.each([
  ['cargo', 'cargo'],
  ['plannedWeightT', 'plannedWeightT'],
  ['loading.contactPhone', 'loading'],
  ['offloading.windowEnd', 'offloading'],
  ['assignments.1.driverId', 'drivers'],
  ['assignments.1.vehicleReg', 'vehicles.driver-b.vehicleReg'],
  ['trailerReg', 'vehicles.driver-a.trailerReg'],
])('maps path "%s" to field "%s"', (path, expectedName) => {
  expect(toFormError(path, DRIVERS).name).toBe(expectedName);
});

test('names the driver that the server refused', () => {
  expect(toFormError('assignments.1.driverId', DRIVERS).message).toContain('Johan Botha');
});

test('returns null for a path that has no field', () => {
  expect(toFormError('body', DRIVERS)).toBeNull();
});
