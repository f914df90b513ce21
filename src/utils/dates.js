import dayjs from 'dayjs';
import { i18n } from '../i18n';

const RELATIVE_DAY_KEYS = { '-1': 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' };

// The locale is explicit because the chat library resets dayjs's global one.
export function formatWithPattern(time, pattern) {
  return dayjs(time).locale(i18n.language).format(pattern);
}

/** The date ("YYYY-MM-DD") at `timeMs` in a time zone that is `utcOffsetMinutes` ahead of UTC. */
export function getDateAtOffset(timeMs, utcOffsetMinutes) {
  return new Date(timeMs + utcOffsetMinutes * 60_000).toISOString().split('T')[0];
}

/** "08:00" */
export function formatTime(time) {
  return formatWithPattern(time, 'HH:mm');
}

/** "14 Mar 2030" */
export function formatDate(date) {
  return formatWithPattern(date, 'D MMM YYYY');
}

/** "Today", "Tomorrow" or "Sat 9 Jan". With `isInline`, "today" and "tomorrow". */
export function formatDay(time, { isInline = false } = {}) {
  const dayOffset = dayjs(time).startOf('day').diff(dayjs().startOf('day'), 'day');
  const relativeDayKey = RELATIVE_DAY_KEYS[dayOffset];
  if (relativeDayKey) return isInline ? i18n.t(relativeDayKey).toLowerCase() : i18n.t(relativeDayKey);
  return dayjs().isSame(time, 'year') ? formatWithPattern(time, 'ddd D MMM') : formatDate(time);
}

/** "Today 08:00" */
export function formatDayAndTime(time, options) {
  return `${formatDay(time, options)} ${formatTime(time)}`;
}

/** "08:00" for today, otherwise "7 Jan 08:00". */
export function formatTimestamp(time) {
  return dayjs().isSame(time, 'day') ? formatTime(time) : formatWithPattern(time, 'D MMM HH:mm');
}

/** "Today 08:00–11:00" */
export function formatWindow({ windowStart, windowEnd }) {
  if (dayjs(windowStart).isSame(windowEnd, 'day')) {
    return `${formatDayAndTime(windowStart)}–${formatTime(windowEnd)}`;
  }
  return `${formatDayAndTime(windowStart)} – ${formatDayAndTime(windowEnd, { isInline: true })}`;
}

/** "42 min" or "1 h 52 min" */
export function formatDuration(durationMs) {
  const totalMinutes = Math.max(0, Math.floor(durationMs / 60_000));
  const hours = Math.floor(totalMinutes / 60);
  return i18n.t(hours > 0 ? 'units.hoursAndMinutes' : 'units.minutes', { hours, minutes: totalMinutes % 60 });
}
