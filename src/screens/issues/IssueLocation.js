import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MapFrame from '../../components/map/MapFrame';
import { Card, IconButton, ItemRow, Notice } from '../../components/ui';
import { hasLocation } from '../../domain/issues';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useLocationText } from '../../hooks/useLocationText';
import { useMapCamera } from '../../hooks/useMapCamera';
import { spacing } from '../../theme/tokens';

// Wide enough to include a town when the vehicle stands on an open road.
const REGION_ZOOM = 8;

function IssueMap({ lat, lng }) {
  const mapCamera = useMapCamera({ positions: [] });
  const camera = mapCamera.viewport && { lat, lng, zoom: REGION_ZOOM };
  const markers = [{ id: 'issue', kind: 'vehicle', condition: 'issue', lat, lng }];

  return (
    <View aria-hidden style={styles.map}>
      <MapFrame mapCamera={{ ...mapCamera, camera }} markers={markers} hasControls={false} />
    </View>
  );
}

export default function IssueLocation({ issue }) {
  const { t } = useTranslation();
  const { openMaps } = useExternalApps();
  const { text, secondaryText } = useLocationText(issue);
  if (!hasLocation(issue)) {
    return <Notice tone="neutral" icon="location-outline" text={t('issues.location.missing')} />;
  }

  const position = { lat: issue.lat, lng: issue.lng };
  return (
    <Card style={styles.card}>
      <IssueMap {...position} />
      <ItemRow
        title={t('issues.location.title')}
        subtitle={[text, secondaryText].filter(Boolean).join('\n')}
        trailing={
          <IconButton
            icon="navigate-outline"
            tone="info"
            label={t('jobs.site.openInMaps')}
            onPress={() => openMaps({ name: issue.vehicleReg ?? t('issues.title'), ...position })}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, overflow: 'hidden' },
  map: { height: 148, marginHorizontal: -spacing.lg, pointerEvents: 'none' },
});
