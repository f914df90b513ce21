export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The first item with the lowest `getCost(item)`, or undefined when `items` is empty. */
export function findMinimum(items, getCost) {
  const costs = items.map(getCost);
  return items[costs.indexOf(costs.reduce((lowest, cost) => Math.min(lowest, cost), Infinity))];
}

export function interpolateValue(startValue, endValue, fraction) {
  return startValue + (endValue - startValue) * fraction;
}

export function getQuantile(sortedValues, probability) {
  const index = (sortedValues.length - 1) * probability;
  return interpolateValue(sortedValues[Math.floor(index)], sortedValues[Math.ceil(index)], index % 1);
}
