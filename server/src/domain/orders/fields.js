import { mergeEdit } from '../edits.js';
import { ValidationError } from '../errors.js';
import { normalizeSiteDetails } from '../jobs/fields.js';
import { toKilograms } from '../proofs/weights.js';
import { normalizeLine } from '../text.js';
import { getDecimalCount, normalizeRate } from './money.js';

export const RATE_FIELDS = ['ratePerT', 'freeSiteMinutes', 'standingRatePerHour'];

function roundWeight(weightT) {
  return toKilograms(weightT) / 1000;
}

function normalizeAllocation(allocation, decimalCount) {
  return {
    transporterId: allocation.transporterId.toLowerCase(),
    targetWeightT: roundWeight(allocation.targetWeightT),
    ratePerT: normalizeRate(allocation.ratePerT, decimalCount),
    freeSiteMinutes: allocation.freeSiteMinutes ?? null,
    standingRatePerHour: normalizeRate(allocation.standingRatePerHour, decimalCount),
    canSelfAssign: allocation.canSelfAssign ?? false,
  };
}

/** The fields that an admin enters, as they are stored. */
export function normalizeOrderValues(input, currency) {
  const decimalCount = getDecimalCount(currency);
  return {
    customerName: normalizeLine(input.customerName),
    customerRef: normalizeLine(input.customerRef ?? '') || null,
    cargo: normalizeLine(input.cargo),
    targetWeightT: roundWeight(input.targetWeightT),
    plannedWeightT: roundWeight(input.plannedWeightT),
    paidWeightBasis: input.paidWeightBasis ?? 'delivered',
    startDate: input.startDate,
    endDate: input.endDate,
    loading: normalizeSiteDetails(input.loading),
    offloading: normalizeSiteDetails(input.offloading),
    allocations: input.allocations.map((allocation) => normalizeAllocation(allocation, decimalCount)),
  };
}

export function assertDistinctAllocations(allocations = []) {
  const transporterIds = allocations.map(({ transporterId }) => transporterId.toLowerCase());
  const repeatIndex = transporterIds.findIndex((id, index) => transporterIds.indexOf(id) < index);
  if (repeatIndex !== -1) {
    throw new ValidationError({
      path: `allocations.${repeatIndex}.transporterId`,
      message: 'must be unique in the order',
    });
  }
}

export function findAllocation({ allocations }, transporterId) {
  return allocations.find((allocation) => allocation.transporterId === transporterId);
}

/** `mergeEdit` for three versions of an order's values. Each allocation is one unit, `allocations.<transporterId>`. */
export function mergeOrderEdit({ original, edited, current }) {
  const allAllocations = [edited, current, original].flatMap((version) => version.allocations);
  const transporterIds = [...new Set(allAllocations.map(({ transporterId }) => transporterId))];
  const flattenValues = ({ allocations, ...fields }) => ({
    ...fields,
    ...Object.fromEntries(
      transporterIds.map((id) => [`allocations.${id}`, findAllocation({ allocations }, id)]),
    ),
  });

  const values = mergeEdit({
    original: flattenValues(original),
    edited: flattenValues(edited),
    current: flattenValues(current),
  });
  return {
    ...Object.fromEntries(Object.keys(current).map((field) => [field, values[field]])),
    allocations: transporterIds.flatMap((id) => values[`allocations.${id}`] ?? []),
  };
}
