import dayjs from 'dayjs';
import { parseWeight } from '../../../domain/weights';
import { parseTonnes, toQuantityText } from './quantities';

const DEFAULT_DURATION_DAYS = 6;

function addDaysToDate(date, dayCount) {
  return dayjs(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

function toAllocationInput({
  transporterId,
  targetWeightT,
  ratePerT,
  freeSiteMinutes,
  standingRatePerHour,
  canSelfAssign,
}) {
  return { transporterId, targetWeightT, ratePerT, freeSiteMinutes, standingRatePerHour, canSelfAssign };
}

/** `loading` and `offloading` hold the API's `OrderSite`, and `allocations` its `Allocation` with `isRetroactive`. */
export function getEmptyOrderValues(currentDate) {
  return {
    customerName: '',
    customerRef: '',
    cargo: '',
    targetWeightT: '',
    plannedWeightT: '',
    paidWeightBasis: 'delivered',
    startDate: currentDate,
    endDate: addDaysToDate(currentDate, DEFAULT_DURATION_DAYS),
    loading: null,
    offloading: null,
    allocations: [],
  };
}

export function getOrderValues(order) {
  const { customerName, cargo, paidWeightBasis, startDate, endDate, loading, offloading, allocations } =
    order;
  return {
    customerName,
    cargo,
    paidWeightBasis,
    startDate,
    endDate,
    loading,
    offloading,
    allocations,
    customerRef: order.customerRef ?? '',
    targetWeightT: toQuantityText(order.targetWeightT),
    plannedWeightT: String(order.plannedWeightT),
  };
}

/** A new order like `order`, of the same duration from `currentDate`. */
export function getRepeatedOrderValues(order, currentDate) {
  return {
    ...getOrderValues(order),
    customerRef: '',
    startDate: currentDate,
    endDate: addDaysToDate(currentDate, dayjs(order.endDate).diff(order.startDate, 'day')),
    allocations: order.allocations.map((allocation) => ({
      ...toAllocationInput(allocation),
      transporterName: allocation.transporterName,
    })),
  };
}

export function buildOrderInput({ targetWeightT, plannedWeightT, allocations, ...values }) {
  return {
    ...values,
    targetWeightT: parseTonnes(targetWeightT).value,
    plannedWeightT: parseWeight(plannedWeightT).weightT,
    allocations: allocations.map(toAllocationInput),
  };
}

/** The server merges `values` with whatever a colleague has changed since `initialValues`. */
export function buildOrderChanges(initialValues, values) {
  return {
    ...buildOrderInput(values),
    original: buildOrderInput(initialValues),
    retroactiveTransporterIds: values.allocations
      .filter(({ isRetroactive }) => isRetroactive)
      .map(({ transporterId }) => transporterId),
  };
}

/** `values` with those of `currentValues` at the `paths` of an `edit_conflict`, such as "allocations.<transporterId>". */
export function adoptOrderValues(values, currentValues, paths) {
  const result = { ...values };
  for (const [field, transporterId] of paths.map((path) => path.split('.'))) {
    const isConflicting = (allocation) => allocation.transporterId === transporterId;
    result[field] = transporterId
      ? [
          ...result.allocations.filter((allocation) => !isConflicting(allocation)),
          ...currentValues.allocations.filter(isConflicting),
        ]
      : currentValues[field];
  }
  return result;
}
