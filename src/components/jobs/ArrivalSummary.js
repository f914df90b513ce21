import { StyleSheet } from 'react-native';
import { getLatenessMs, isAtSite, isOnTime } from '../../domain/jobs';
import { formatCompactDuration } from '../../domain/map/stops';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { i18n } from '../../i18n';
import { formatTimestamp } from '../../utils/dates';
import { Column, Text } from '../ui';

function describeEstimate(job) {
  const latenessMs = getLatenessMs(job);
  if (latenessMs) return i18n.t('jobs.lateBy', { duration: formatCompactDuration(latenessMs) });
  if (job.etaOutdatedSince) return i18n.t('map.asOf', { time: formatTimestamp(job.etaOutdatedSince) });
  return isOnTime(job) ? i18n.t('map.onTime') : i18n.t('map.figure.arrive');
}

function getSummary(job, currentTimeMs) {
  if (isAtSite(job)) {
    return {
      value: formatCompactDuration(currentTimeMs - Date.parse(job.statusChangedAt)),
      note: i18n.t('map.figure.onSite'),
    };
  }
  if (job.precedingJobRef) return { note: i18n.t('map.afterJob', { ref: job.precedingJobRef }) };
  return job.etaAt && { value: formatTimestamp(job.etaAt), note: describeEstimate(job) };
}

/** A live job's ETA with its punctuality, or its time on site. It renders nothing when neither is known. */
export default function ArrivalSummary({ job }) {
  const summary = getSummary(job, useCurrentTime());
  if (!summary) return null;

  const isLate = getLatenessMs(job) !== null;
  return (
    <Column align="flex-end" style={styles.summary}>
      {summary.value && (
        <Text variant="mono" align="right">
          {summary.value}
        </Text>
      )}
      <Text variant={isLate ? 'smallStrong' : 'small'} color={isLate ? 'warning' : 'textMuted'} align="right">
        {summary.note}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { maxWidth: '40%' },
});
