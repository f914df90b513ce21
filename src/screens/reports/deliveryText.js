import { i18n } from '../../i18n';
import { formatDuration } from '../../utils/dates';

/** "94%" */
export function formatOnTimeShare({ onTimeShare }) {
  return onTimeShare === null ? i18n.t('common.noValue') : `${Math.round(onTimeShare * 100)}%`;
}

/** "1 h 52 min" */
export function formatSiteTime({ averageSiteMinutes }) {
  return averageSiteMinutes === null ? i18n.t('common.noValue') : formatDuration(averageSiteMinutes * 60_000);
}
