const MAX_VARIANCE_PERCENT = 10;
const MAX_DELIVERY_DIFFERENCE_PERCENT = 0.5;

// Whole kilograms keep the comparison exact: in floating point, 37.4 - 34 is not 10% of 34.
export function toKilograms(weightT) {
  return Math.round(weightT * 1000);
}

export function hasWeightVariance({ plannedWeightT, loadedWeightT }) {
  if (loadedWeightT === null) return false;
  const differenceKg = Math.abs(toKilograms(loadedWeightT) - toKilograms(plannedWeightT));
  return differenceKg * 100 > toKilograms(plannedWeightT) * MAX_VARIANCE_PERCENT;
}

function hasDeliveryDifference({ loadedWeightT, deliveredWeightT }) {
  if (loadedWeightT === null || deliveredWeightT === null) return false;
  const differenceKg = Math.abs(toKilograms(loadedWeightT) - toKilograms(deliveredWeightT));
  return differenceKg * 100 > toKilograms(loadedWeightT) * MAX_DELIVERY_DIFFERENCE_PERCENT;
}

export function hasWeightShortfall(weights) {
  return hasDeliveryDifference(weights) && weights.deliveredWeightT < weights.loadedWeightT;
}

export function hasWeightSurplus(weights) {
  return hasDeliveryDifference(weights) && weights.deliveredWeightT > weights.loadedWeightT;
}
