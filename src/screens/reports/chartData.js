import { getWeekStart } from './reportPeriods';

// Two months. More bars than this would be under 3 px wide on a small phone.
const MAX_DAILY_BAR_COUNT = 62;

/**
 * One bar for each of a report's `days`, or for each calendar week of a long period.
 * @returns {{ unit: 'day' | 'week', bars: { startDate, endDate, jobCount, deliveredWeightT }[] }}
 */
export function groupDaysIntoBars(days) {
  const unit = days.length > MAX_DAILY_BAR_COUNT ? 'week' : 'day';
  const bars = [];
  for (const { date, jobCount, deliveredWeightT } of days) {
    const isBarStart = unit === 'day' || bars.length === 0 || getWeekStart(date).isSame(date, 'day');
    if (isBarStart) bars.push({ startDate: date, jobCount: 0, deliveredWeightT: 0 });

    const bar = bars.at(-1);
    bar.endDate = date;
    bar.jobCount += jobCount;
    bar.deliveredWeightT += deliveredWeightT;
  }
  return { unit, bars };
}
