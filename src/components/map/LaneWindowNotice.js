import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useLaneDurationMs } from '../../hooks/useLaneDuration';
import { formatDuration, formatWindow } from '../../utils/dates';
import { Notice } from '../ui';

const QUARTER_HOUR_MS = 15 * 60 * 1000;
const LOADING_ALLOWANCE_MS = 60 * 60 * 1000;

function getArrivalTime(loadingTime, durationMs) {
  const timeMs = Date.parse(loadingTime) + LOADING_ALLOWANCE_MS + durationMs;
  return new Date(Math.ceil(timeMs / QUARTER_HOUR_MS) * QUARTER_HOUR_MS).toISOString();
}

/**
 * Offers the offloading window that a lane's usual duration suggests, and warns of a window that cannot be met.
 * Shows nothing for sites without a lane, or with `isWarningOnly` for a window that can be met.
 *
 *   <LaneWindowNotice loading={loading} offloading={offloading} onApply={({ windowStart, windowEnd }) => …} />
 */
export default function LaneWindowNotice({ loading, offloading, isWarningOnly = false, onApply }) {
  const { t } = useTranslation();
  const durationMs = useLaneDurationMs(loading, offloading);
  const currentTimeMs = useCurrentTime();
  if (!durationMs || !loading.windowStart) return null;

  const earliestDepartureMs = Math.max(
    Date.parse(loading.windowStart),
    Math.min(currentTimeMs, Date.parse(loading.windowEnd)),
  );
  const isTooEarly = Date.parse(offloading.windowEnd) < earliestDepartureMs + durationMs;
  if (isWarningOnly && !isTooEarly) return null;

  const suggestedWindow = {
    windowStart: getArrivalTime(loading.windowStart, durationMs),
    windowEnd: getArrivalTime(loading.windowEnd, durationMs),
  };
  const isApplied = Object.entries(suggestedWindow).every(([field, time]) => offloading[field] === time);
  const action = {
    label: t('map.lane.useWindow', { window: formatWindow(suggestedWindow) }),
    onPress: () => onApply(suggestedWindow),
  };

  return (
    <Notice
      tone={isTooEarly ? 'warning' : 'info'}
      icon="time-outline"
      text={t(isTooEarly ? 'map.lane.tooEarly' : 'map.lane.usual', { duration: formatDuration(durationMs) })}
      action={isApplied ? undefined : action}
    />
  );
}
