import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import PunctualityBadge from '../../components/map/PunctualityBadge';
import { getIssueWarning, getNoSignalWarning } from '../../components/jobs/warningBadges';
import TripFigures from '../../components/map/TripFigures';
import WindowEndFigure from '../../components/map/WindowEndFigure';
import { Avatar, Badge, Button, Column, Figure, IconButton, Row, Text } from '../../components/ui';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useExternalApps } from '../../hooks/useExternalApps';
import { spacing } from '../../theme/tokens';
import { formatDuration } from '../../utils/dates';
import { isAtSite } from '../../utils/jobStatus';
import { joinDetails } from '../../utils/text';
import MapCard from './MapCard';
import RouteNotes from './RouteNotes';

const MINUTE_MS = 60_000;

function usePositionAgeText(position) {
  const { t } = useTranslation();
  const currentTimeMs = useCurrentTime();
  if (!position) return t('map.noPosition');

  const ageMs = currentTimeMs - Date.parse(position.at);
  return ageMs < MINUTE_MS ? t('map.justNow') : t('map.timeAgo', { duration: formatDuration(ageMs) });
}

function DriverSummary({ job, onClose }) {
  const { t } = useTranslation();
  const positionAgeText = usePositionAgeText(job.lastPosition);

  return (
    <Row gap="md">
      <Avatar name={job.driverName} />
      <Column flex={1}>
        <Row>
          <Text role="heading" variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {job.driverName}
          </Text>
          <PunctualityBadge job={job} />
        </Row>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {joinDetails(t(`jobs.status.${job.status}`), positionAgeText)}
        </Text>
      </Column>
      {onClose && (
        <IconButton
          icon="close"
          color="textMuted"
          label={t('common.close')}
          onPress={onClose}
          style={styles.close}
        />
      )}
    </Row>
  );
}

function ActionButton(props) {
  return <Button variant="secondary" size="medium" style={styles.action} {...props} />;
}

/** The staff's card for a live job in progress. The Map tab passes `onClose` and `onOpenJob`. */
export default function VehicleCard({ job, layers, onClose, onOpenJob }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callPhone } = useExternalApps();
  const speedKmh = job.lastPosition?.speedKmh;
  const hasCurrentSpeed = Number.isFinite(speedKmh) && !job.noSignalSince && !isAtSite(job);
  const warnings = [getIssueWarning(job), getNoSignalWarning(job)].filter(Boolean);

  return (
    <MapCard>
      <DriverSummary job={job} onClose={onClose} />
      {warnings.length > 0 && (
        <Row canWrap>
          {warnings.map((warning) => (
            <Badge key={warning.label} {...warning} />
          ))}
        </Row>
      )}
      <TripFigures job={job}>
        {hasCurrentSpeed ? (
          <Figure label={t('map.figure.speed')} value={t('map.speed', { value: Math.round(speedKmh) })} />
        ) : (
          <WindowEndFigure job={job} />
        )}
      </TripFigures>
      <RouteNotes job={job} layers={layers} />
      <Row canWrap>
        {job.driverPhone && (
          <ActionButton
            icon="call-outline"
            label={t('map.vehicles.call')}
            onPress={() => callPhone(job.driverPhone)}
          />
        )}
        <ActionButton
          icon="chatbubble-outline"
          label={t('map.vehicles.chat')}
          onPress={() => navigation.navigate('Chat', { jobId: job.id })}
        />
        {onOpenJob && (
          <ActionButton variant="primary" label={t('map.vehicles.openJob')} onPress={onOpenJob} />
        )}
      </Row>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  close: { marginHorizontal: -spacing.md },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
