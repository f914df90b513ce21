import dayjs from 'dayjs';
import { MAX_PERIOD_DAYS } from '../../domain/limits';
import { formatDate, formatWithPattern } from '../../utils/dates';

const DAYS_PER_WEEK = 7;

/** The Monday of the week that contains `date`. It does not depend on dayjs's global locale. */
export function getWeekStart(date) {
  return dayjs(date).subtract((dayjs(date).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK, 'day');
}

const PRESET_RANGES = {
  today: (today) => [today, today],
  thisWeek: (today) => [getWeekStart(today), getWeekStart(today).add(DAYS_PER_WEEK - 1, 'day')],
  thisMonth: (today) => [today.startOf('month'), today.endOf('month')],
  lastMonth: (today) => [
    today.subtract(1, 'month').startOf('month'),
    today.subtract(1, 'month').endOf('month'),
  ],
};

export const PERIOD_PRESETS = Object.keys(PRESET_RANGES);

/** `{ startDate, endDate }`, both inclusive. They and `currentDate` have the form "YYYY-MM-DD". */
export function getWholePresetPeriod(preset, currentDate) {
  const [startDate, endDate] = PRESET_RANGES[preset](dayjs(currentDate)).map((day) =>
    day.format('YYYY-MM-DD'),
  );
  return { startDate, endDate };
}

/** Like `getWholePresetPeriod`, without the days after `currentDate`. */
export function getPresetPeriod(preset, currentDate) {
  const { startDate, endDate } = getWholePresetPeriod(preset, currentDate);
  return { startDate, endDate: endDate < currentDate ? endDate : currentDate };
}

/** @returns {'reversed' | 'tooLong' | undefined} */
export function validatePeriod({ startDate, endDate }) {
  if (endDate < startDate) return 'reversed';
  return dayjs(endDate).diff(startDate, 'day') + 1 > MAX_PERIOD_DAYS ? 'tooLong' : undefined;
}

/** "8 Jan 2027", "1–8 Jan 2027" or "28 Dec 2026 – 3 Jan 2027" */
export function formatPeriod({ startDate, endDate }) {
  if (startDate === endDate) return formatDate(endDate);
  if (dayjs(startDate).isSame(endDate, 'month')) return `${dayjs(startDate).date()}–${formatDate(endDate)}`;
  const isSameYear = dayjs(startDate).isSame(endDate, 'year');
  return `${isSameYear ? formatWithPattern(startDate, 'D MMM') : formatDate(startDate)} – ${formatDate(endDate)}`;
}
