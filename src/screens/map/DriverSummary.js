import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../../components/ui';
import { formatTakeoverWait } from '../../domain/map/vehicles';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDuration } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const MINUTE_MS = 60_000;

function usePositionAgeText(position) {
  const { t } = useTranslation();
  const currentTimeMs = useCurrentTime();
  if (!position) return t('map.noPosition');

  const ageMs = currentTimeMs - Date.parse(position.at);
  return ageMs < MINUTE_MS ? t('map.justNow') : t('map.timeAgo', { duration: formatDuration(ageMs) });
}

/** The driver's name, followed by `children`, above the job's status and the age of its last position. */
export default function DriverSummary({ job, children }) {
  const { t } = useTranslation();
  const positionAgeText = usePositionAgeText(job.lastPosition);

  return (
    <Column flex={1}>
      <Row justify="space-between" gap="xs">
        <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {job.driverName}
        </Text>
        {children}
      </Row>
      <Text variant="small" color="textMuted" numberOfLines={2}>
        {job.isAwaitingTakeover
          ? formatTakeoverWait(job)
          : joinDetails(t(`jobs.status.${job.status}`), positionAgeText)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
