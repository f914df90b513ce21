import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import PunctualityBadge from '../../components/map/PunctualityBadge';
import RouteNotes from '../../components/map/RouteNotes';
import TripFigures from '../../components/map/TripFigures';
import WindowEndFigure from '../../components/map/WindowEndFigure';
import { Button, IconButton, Row, Text } from '../../components/ui';
import { getCurrentSiteField, isAtSite } from '../../domain/jobs';
import { useExternalApps } from '../../hooks/useExternalApps';
import { spacing } from '../../theme/tokens';
import MapCard from './MapCard';

/** The driver's card for a live job in progress. */
export default function TripCard({ job, layers, isCompact }) {
  const { t } = useTranslation();
  const { openMaps } = useExternalApps();
  const site = job[getCurrentSiteField(job)];
  const mapsAction = {
    icon: 'navigate-outline',
    label: t('jobs.site.openInMaps'),
    onPress: () => openMaps(site),
  };

  return (
    <MapCard>
      <Row>
        <Row justify="space-between" gap="xs" canWrap style={styles.heading}>
          <Text role="heading" variant="subheading" numberOfLines={2}>
            {isAtSite(job)
              ? t('map.route.atSite', { siteName: site.name })
              : t('map.route.toTown', { town: site.town })}
          </Text>
          <PunctualityBadge job={job} />
        </Row>
        {isCompact && <IconButton tone="info" style={styles.mapsButton} {...mapsAction} />}
      </Row>
      <TripFigures job={job}>
        <WindowEndFigure job={job} />
      </TripFigures>
      <RouteNotes job={job} layers={layers} />
      {!isCompact && <Button variant="secondary" {...mapsAction} />}
    </MapCard>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  mapsButton: { marginVertical: -spacing.sm },
});
