import { getUnallocatedWeightT } from '../../../domain/orders';
import { parseHours, parseRate, parseTonnes, toQuantityText } from './quantities';

/** The values of AllocationFormScreen for one of `orderValues.allocations`, or for a new one with the unallocated tonnes. */
export function getAllocationValues(orderValues, allocation) {
  if (!allocation) {
    const weightT = getUnallocatedWeightT({
      ...orderValues,
      targetWeightT: parseTonnes(orderValues.targetWeightT).value,
    });
    return {
      transporter: null,
      targetWeightT: weightT > 0 ? toQuantityText(weightT) : '',
      ratePerT: '',
      freeHours: '',
      standingRatePerHour: '',
      canSelfAssign: false,
      isRetroactive: false,
    };
  }

  const {
    transporterId,
    transporterName,
    freeSiteMinutes,
    canSelfAssign,
    isRetroactive = false,
  } = allocation;
  return {
    transporter: { id: transporterId, name: transporterName },
    targetWeightT: toQuantityText(allocation.targetWeightT),
    ratePerT: toQuantityText(allocation.ratePerT),
    freeHours: freeSiteMinutes === null ? '' : String(Number((freeSiteMinutes / 60).toFixed(2))),
    standingRatePerHour: toQuantityText(allocation.standingRatePerHour),
    canSelfAssign,
    isRetroactive,
  };
}

export function buildAllocation({ transporter, canSelfAssign, isRetroactive, ...texts }) {
  return {
    transporterId: transporter.id,
    transporterName: transporter.name,
    targetWeightT: parseTonnes(texts.targetWeightT).value,
    ratePerT: parseRate(texts.ratePerT).value ?? null,
    freeSiteMinutes: parseHours(texts.freeHours).value ?? null,
    standingRatePerHour: parseRate(texts.standingRatePerHour).value ?? null,
    canSelfAssign,
    isRetroactive,
  };
}
