import StackedBar from './StackedBar';

/** Delivered, on the road, assigned and left, for an order or an allocation. */
export default function OrderProgressBar({ totals, isOnFill = false }) {
  const color = isOnFill ? 'onFill' : 'info';
  const parts = [
    { value: totals.deliveredWeightT, color },
    { value: totals.inTransitWeightT, color, opacity: 0.68 },
    { value: totals.assignedWeightT, color, opacity: 0.42 },
    isOnFill
      ? { value: totals.remainingWeightT, color, opacity: 0.2 }
      : { value: totals.remainingWeightT, color: 'track' },
  ];
  return <StackedBar parts={parts} />;
}
