import dayjs from 'dayjs';
import { i18n } from '../../i18n';
import { formatDayAndTime, formatDuration, formatTime, formatTimestamp } from '../../utils/dates';
import { formatCoordinates, formatLocationDescription } from '../../utils/geography';

const MINUTE_MS = 60_000;

/** "25 min" or "1 h 05" */
export function formatCompactDuration(durationMs) {
  const totalMinutes = Math.floor(durationMs / MINUTE_MS);
  if (totalMinutes < 60) return formatDuration(durationMs);
  const minutes = String(totalMinutes % 60).padStart(2, '0');
  return i18n.t('map.shortDuration', { hours: Math.floor(totalMinutes / 60), minutes });
}

/** Agrees with the clock times of `formatStopPeriod`. */
export function formatStopDuration({ startedAt, endedAt }) {
  return formatCompactDuration(dayjs(endedAt).diff(dayjs(startedAt).startOf('minute')));
}

/** "09:05–09:30", with the date on another day than `previousTime`, or "Since 09:05". */
export function formatStopPeriod({ startedAt, endedAt, isOngoing }, previousTime) {
  if (isOngoing) return i18n.t('map.trip.since', { time: formatTimestamp(startedAt) });
  const startText = dayjs(startedAt).isSame(previousTime, 'day')
    ? formatTime(startedAt)
    : formatDayAndTime(startedAt);
  return `${startText}–${formatTime(endedAt)}`;
}

export function formatStopName(stop, job) {
  if (stop.site) return job[stop.site].name;
  if (stop.usualStop) return stop.usualStop.name;
  return stop.location ? formatLocationDescription(stop.location) : formatCoordinates(stop);
}
