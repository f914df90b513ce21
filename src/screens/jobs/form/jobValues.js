import { parseWeight } from '../../../domain/weights';
import { buildAssignment, getJobVehicle } from '../drivers/vehicleValues';
import { moveRouteAfter } from './timeWindows';

/** `loading` and `offloading` hold the API's `Site`. `vehicles` is keyed by driver ID. */
export const EMPTY_JOB_VALUES = {
  cargo: '',
  plannedWeightT: '',
  loading: null,
  offloading: null,
  drivers: [],
  vehicles: {},
};

function getLoadValues({ cargo, plannedWeightT, loading, offloading }) {
  return { cargo, plannedWeightT: String(plannedWeightT), loading, offloading };
}

export function getJobValues(job) {
  return {
    ...getLoadValues(job),
    orderId: job.orderId,
    drivers: [{ id: job.driverId, name: job.driverName, transporterId: job.transporterId }],
    vehicles: { [job.driverId]: getJobVehicle(job) },
  };
}

/** The cargo and sites of a job or a recent route, with windows on their next date after `currentTime`. */
export function getRepeatedLoadValues(source, currentTime) {
  return getLoadValues({ ...source, ...moveRouteAfter(source, currentTime) });
}

export function buildJobBatch({ orderId, cargo, plannedWeightT, loading, offloading, drivers, vehicles }) {
  return {
    orderId: orderId ?? undefined,
    cargo: cargo.trim(),
    plannedWeightT: parseWeight(plannedWeightT).weightT,
    loading,
    offloading,
    assignments: drivers.map((driver) => buildAssignment(driver, vehicles[driver.id])),
  };
}

export function buildJobInput(values) {
  const { assignments, ...sharedInput } = buildJobBatch(values);
  return { ...sharedInput, ...assignments[0] };
}

/** Sets fields from outside their inputs, and validates the form again if it shows an error. */
export function setFormValues(form, values) {
  for (const [name, value] of Object.entries(values)) form.setValue(name, value, { shouldDirty: true });
  // Unlike `getFieldState`, `formState` is current only for the properties that a render has read.
  if (Object.keys(form.getValues()).some((name) => form.getFieldState(name).invalid)) form.trigger();
}
