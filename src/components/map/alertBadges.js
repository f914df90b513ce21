import { formatCompactDuration } from '../../domain/map/stops';
import { CONDITION_APPEARANCES } from '../../domain/map/vehicles';
import { i18n } from '../../i18n';

/** Badge props for each tracking alert of a live job. A stop or a detour is known only up to the last position. */
export function listAlertBadges({ alerts = [], lastPosition }, currentTimeMs) {
  return alerts.map(({ kind, since, town }) => {
    const endTimeMs = kind !== 'long_wait' && lastPosition ? Date.parse(lastPosition.at) : currentTimeMs;
    const duration = formatCompactDuration(endTimeMs - Date.parse(since));
    return { ...CONDITION_APPEARANCES[kind], label: i18n.t(`map.alert.${kind}`, { duration, town }) };
  });
}
