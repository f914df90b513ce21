import dayjs from 'dayjs';

const DEFAULT_WINDOW_DURATION_MS = 2 * 60 * 60 * 1000;

/** The fewest whole days that move `time` past `earliestTime`; 0 when it is already past it. */
function countDaysUntilAfter(time, earliestTime) {
  const elapsedDayCount = Math.max(0, dayjs(earliestTime).diff(time, 'day'));
  return dayjs(time).add(elapsedDayCount, 'day').isAfter(earliestTime)
    ? elapsedDayCount
    : elapsedDayCount + 1;
}

// Calendar days, unlike multiples of 24 hours, keep the time of day across a daylight saving change.
function addDaysToWindow(site, dayCount) {
  return {
    ...site,
    windowStart: dayjs(site.windowStart).add(dayCount, 'day').toISOString(),
    windowEnd: dayjs(site.windowEnd).add(dayCount, 'day').toISOString(),
  };
}

/** Moves a site's window to the first date on which it starts after `earliestTime`. */
export function moveWindowAfter(site, earliestTime) {
  return addDaysToWindow(site, countDaysUntilAfter(site.windowStart, earliestTime));
}

/** Moves both windows by the same number of days, so that loading starts after `earliestTime`. */
export function moveRouteAfter({ loading, offloading }, earliestTime) {
  const dayCount = countDaysUntilAfter(loading.windowStart, earliestTime);
  return { loading: addDaysToWindow(loading, dayCount), offloading: addDaysToWindow(offloading, dayCount) };
}

/** The end of a window whose start changes to `newStart`. A complete window keeps its duration. */
export function getWindowEnd({ windowStart, windowEnd }, newStart) {
  if (!windowEnd) return dayjs(newStart).add(DEFAULT_WINDOW_DURATION_MS, 'ms').toISOString();
  if (!windowStart || dayjs(windowEnd).isBefore(windowStart)) return windowEnd;
  return dayjs(newStart).add(dayjs(windowEnd).diff(windowStart), 'ms').toISOString();
}
