import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getJobSegment, isJobOpen } from '../../domain/jobs';
import { buildLabelledMarker, formatTakeoverWait } from '../../domain/map/vehicles';
import { useLiveJob } from '../../hooks/useLiveJob';
import { useLocationText } from '../../hooks/useLocationText';
import { useMapCamera } from '../../hooks/useMapCamera';
import { useRouteLayers } from '../../hooks/useRouteLayers';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import { getNoSignalWarning } from '../jobs/warningBadges';
import { Card, Column, Icon, Row, Text } from '../ui';
import MapFrame from './MapFrame';
import PunctualityBadge from './PunctualityBadge';
import TripTotals from './TripTotals';
import VehicleStatus from './VehicleStatus';

// Shows about 200 km across a phone.
const REGION_ZOOM = 7.8;
const MAP_HEIGHT = 150;

function TripPreviewMap({ job, layers }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { lines, positions, vehiclePosition } = layers;
  const mapCamera = useMapCamera({
    positions: vehiclePosition ? [vehiclePosition] : positions,
    maxZoom: REGION_ZOOM,
  });
  const markers = layers.markers.filter(({ kind }) => kind === 'site');
  if (vehiclePosition) markers.push({ ...buildLabelledMarker(job), label: undefined });

  return (
    <View style={styles.map}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <MapFrame
          mapCamera={mapCamera}
          lines={lines}
          markers={markers}
          hasControls={false}
          header={!vehiclePosition && <View style={styles.siteLabelSpace} />}
        />
      </View>
      <Row gap="xs" style={[styles.hint, { backgroundColor: colors.surface }]}>
        <Icon name="expand-outline" size={14} color="info" />
        <Text variant="caption" color="info">
          {t('map.route.open')}
        </Text>
      </Row>
    </View>
  );
}

function TripStatus({ job, layers }) {
  const { t } = useTranslation();
  const { text: locationText = t('map.noPosition') } = useLocationText(job.lastPosition);

  return (
    <Column gap="sm" style={styles.status}>
      <Row>
        <Text variant="bodyStrong" style={styles.location}>
          {job.isAwaitingTakeover ? formatTakeoverWait(job) : locationText}
        </Text>
        <PunctualityBadge job={job} />
      </Row>
      <VehicleStatus job={job} layers={layers} warnings={[getNoSignalWarning(job)]} />
    </Column>
  );
}

/**
 * A job's small map, which opens its route. Below it are the vehicle's location, ETA and alerts while the job is in
 * progress, and the trip's totals once it has ended.
 *
 *   <LiveTripCard job={job} />
 */
export default function LiveTripCard({ job }) {
  const navigation = useNavigation();
  const liveJob = useLiveJob(job);
  const layers = useRouteLayers(liveJob, { isPreview: true });

  return (
    <Card onPress={() => navigation.navigate('JobRoute', { jobId: job.id })} style={styles.card}>
      <TripPreviewMap job={liveJob} layers={layers} />
      {getJobSegment(job) === 'in_progress' && <TripStatus key={job.id} job={liveJob} layers={layers} />}
      {!isJobOpen(job) && layers.totals?.distanceKm > 0 && (
        <TripTotals totals={layers.totals} style={styles.status} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: MAP_HEIGHT, pointerEvents: 'none' },
  siteLabelSpace: { height: spacing.xl },
  hint: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  status: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  location: { flex: 1 },
});
