import { i18n } from '../../i18n';
import { formatDuration } from '../../utils/dates';

const SHARE_FORMAT = new Intl.NumberFormat('en', { style: 'percent', maximumFractionDigits: 1 });

/** "94%" or "99.6%" */
export function formatOnTimeShare({ onTimeShare }) {
  return onTimeShare === null ? i18n.t('common.noValue') : SHARE_FORMAT.format(onTimeShare);
}

/** "1 h 52 min" */
export function formatSiteTime({ averageSiteMinutes }) {
  return averageSiteMinutes === null ? i18n.t('common.noValue') : formatDuration(averageSiteMinutes * 60_000);
}
