import dayjs from 'dayjs';

const DEFAULT_WINDOW_DURATION_MS = 2 * 60 * 60 * 1000;

/**
 * The days from a window to its next occurrence that ends after `earliestTime`. It is -1 when tomorrow's window has
 * not ended today. A window that is further ahead was planned for its date, and stays.
 */
function countDaysToNextWindow({ windowEnd }, earliestTime) {
  const hasEnded = (dayCount) => !dayjs(windowEnd).add(dayCount, 'day').isAfter(earliestTime);
  if (!hasEnded(-2)) return 0;

  const elapsedDayCount = dayjs(earliestTime).diff(windowEnd, 'day');
  return hasEnded(elapsedDayCount) ? elapsedDayCount + 1 : elapsedDayCount;
}

// Calendar days, unlike multiples of 24 hours, keep the time of day across a daylight saving change.
function addDaysToWindow(site, dayCount) {
  return {
    ...site,
    windowStart: dayjs(site.windowStart).add(dayCount, 'day').toISOString(),
    windowEnd: dayjs(site.windowEnd).add(dayCount, 'day').toISOString(),
  };
}

/** Moves a site's window to the first date on which it ends after `earliestTime`. */
export function moveWindowAfter(site, earliestTime) {
  return addDaysToWindow(site, countDaysToNextWindow(site, earliestTime));
}

/** Moves both windows by the same number of days, so that loading ends after `earliestTime`. */
export function moveRouteAfter({ loading, offloading }, earliestTime) {
  const dayCount = countDaysToNextWindow(loading, earliestTime);
  return { loading: addDaysToWindow(loading, dayCount), offloading: addDaysToWindow(offloading, dayCount) };
}

/** The end of a window whose start changes to `newStart`. A complete window keeps its duration. */
export function getWindowEnd({ windowStart, windowEnd }, newStart) {
  if (!windowEnd) return dayjs(newStart).add(DEFAULT_WINDOW_DURATION_MS, 'ms').toISOString();
  if (!windowStart || dayjs(windowEnd).isBefore(windowStart)) return windowEnd;
  return dayjs(newStart).add(dayjs(windowEnd).diff(windowStart), 'ms').toISOString();
}
