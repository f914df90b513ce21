import dayjs from 'dayjs';
import { getExcessWeightT } from '../../../domain/orders';
import { formatWeight } from '../../../domain/weights';
import { i18n } from '../../../i18n';
import { getDistanceM } from '../../../utils/geography';

const LOADING_WINDOW_HOURS = 4;
const OFFLOADING_WINDOW_HOURS = 8;
const FIRST_PICKUP_HOUR = 6;
// Along the straight line, so it allows for the road's detours and for stops.
const DIRECT_SPEED_KMH = 45;

/** What a job adds to its order. */
export function toOrderLoad({ transporterId, plannedWeightT, loadedWeightT, deliveredWeightT }) {
  return { transporterId, weightT: deliveredWeightT ?? loadedWeightT ?? plannedWeightT };
}

/** The number of jobs that count towards an order or an allocation. An unsaved allocation has no counts. */
export function countLoads({ deliveredCount = 0, inTransitCount = 0, assignedCount = 0 }) {
  return deliveredCount + inTransitCount + assignedCount;
}

function sumWeights(loads) {
  return loads.reduce((sum, { weightT }) => sum + weightT, 0);
}

/** Says by how much `addedLoads` exceed each allocation, or else the order. Null when they fit. */
export function describeExcess(order, addedLoads) {
  const sentences = order.allocations.flatMap((allocation) => {
    const ownLoads = addedLoads.filter(({ transporterId }) => transporterId === allocation.transporterId);
    const excessT = getExcessWeightT(allocation, sumWeights(ownLoads));
    return excessT > 0
      ? i18n.t('orders.dispatch.allocationExcess', {
          weight: formatWeight(excessT),
          name: allocation.transporterName,
        })
      : [];
  });
  if (sentences.length > 0) return sentences.join(' ');

  const excessT = getExcessWeightT(order, sumWeights(addedLoads));
  return excessT > 0 ? i18n.t('orders.dispatch.orderExcess', { weight: formatWeight(excessT) }) : null;
}

function addWindow(site, start, hours) {
  return { ...site, windowStart: start.toISOString(), windowEnd: start.add(hours, 'hour').toISOString() };
}

/** The job form's values for a load of `order`. Loading starts at the next full hour, or on the order's first morning. */
export function getOrderLoadValues(order, currentTime) {
  const nextHour = dayjs(currentTime).add(1, 'hour').startOf('hour');
  const loadingStart = nextHour.isBefore(order.startDate)
    ? dayjs(order.startDate).hour(FIRST_PICKUP_HOUR)
    : nextHour;
  const drivingHours = Math.ceil(getDistanceM(order.loading, order.offloading) / 1000 / DIRECT_SPEED_KMH);
  return {
    orderId: order.id,
    cargo: order.cargo,
    plannedWeightT: String(order.plannedWeightT),
    loading: addWindow(order.loading, loadingStart, LOADING_WINDOW_HOURS),
    offloading: addWindow(order.offloading, loadingStart.add(drivingHours, 'hour'), OFFLOADING_WINDOW_HOURS),
  };
}
