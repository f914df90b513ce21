import { useTranslation } from 'react-i18next';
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
        <Text role="heading" variant="subheading" numberOfLines={1} style={{ flex: 1 }}>
          {isAtSite(job)
            ? t('map.route.atSite', { siteName: site.name })
            : t('map.route.toTown', { town: site.town })}
        </Text>
        <PunctualityBadge job={job} />
        {isCompact && <IconButton tone="info" style={{ marginVertical: -spacing.sm }} {...mapsAction} />}
      </Row>
      <TripFigures job={job}>
        <WindowEndFigure job={job} />
      </TripFigures>
      <RouteNotes job={job} layers={layers} />
      {!isCompact && <Button variant="secondary" {...mapsAction} />}
    </MapCard>
  );
}
