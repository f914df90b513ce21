import dayjs from 'dayjs';

const WINDOW_HOURS = 4;

/** A site's window that starts `offsetHours` after the start of the current hour. */
export function buildWindow(offsetHours) {
  const windowStart = dayjs().startOf('hour').add(offsetHours, 'hour');
  return {
    windowStart: windowStart.toISOString(),
    windowEnd: windowStart.add(WINDOW_HOURS, 'hour').toISOString(),
  };
}
