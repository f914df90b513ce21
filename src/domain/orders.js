import { getDistanceM } from '../utils/geography';
import { toSearchKey } from '../utils/text';
import { roundToKilogram } from './weights';

const ORDER_SITE_RADIUS_M = 2000;

export function findAllocation({ allocations }, transporterId) {
  return allocations.find((allocation) => allocation.transporterId === transporterId);
}

/** Negative when the allocations exceed the order. */
export function getUnallocatedWeightT({ targetWeightT, allocations }) {
  return roundToKilogram(
    allocations.reduce((weightT, allocation) => weightT - allocation.targetWeightT, targetWeightT),
  );
}

/** By how much `addedWeightT` exceeds what is left of an order or an allocation; 0 or less when it fits. */
export function getExcessWeightT({ remainingWeightT }, addedWeightT) {
  return addedWeightT > 0 ? roundToKilogram(addedWeightT - remainingWeightT) : 0;
}

/** The first field for which the server would refuse `load` on `order`. @returns {'cargo' | 'loading' | 'offloading' | undefined} */
export function findOrderMismatch(order, load) {
  if (toSearchKey(load.cargo) !== toSearchKey(order.cargo)) return 'cargo';
  return ['loading', 'offloading'].find(
    (siteField) => getDistanceM(load[siteField], order[siteField]) > ORDER_SITE_RADIUS_M,
  );
}
