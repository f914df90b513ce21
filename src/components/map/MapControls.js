import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getUncoveredHeight, MAX_ZOOM, MIN_ZOOM, zoomCamera } from '../../domain/map/camera';
import { useTheme } from '../../hooks/useTheme';
import { radii, shadows, spacing } from '../../theme/tokens';
import { Divider, IconButton } from '../ui';

// Banners and large text can leave a small phone less height than the three buttons need.
const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 172;

function ZoomButton({ isDisabled, ...props }) {
  return <IconButton color={isDisabled ? 'track' : 'text'} disabled={isDisabled} isRepeatable {...props} />;
}

function MapControls({ camera, viewport, isFollowing, onCameraChange, onRecentre, onShowOverview }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const surfaceStyle = [styles.surface, { backgroundColor: colors.surface, borderColor: colors.border }];

  return (
    <View style={styles.controls}>
      {getUncoveredHeight(viewport) >= MIN_HEIGHT_FOR_ZOOM_BUTTONS && (
        <View style={surfaceStyle}>
          <ZoomButton
            icon="add"
            label={t('map.zoomIn')}
            isDisabled={camera.zoom >= MAX_ZOOM}
            onPress={() => onCameraChange(zoomCamera(camera, 1))}
          />
          <Divider />
          <ZoomButton
            icon="remove"
            label={t('map.zoomOut')}
            isDisabled={camera.zoom <= MIN_ZOOM}
            onPress={() => onCameraChange(zoomCamera(camera, -1))}
          />
        </View>
      )}
      <View style={surfaceStyle}>
        {isFollowing ? (
          <IconButton
            icon="scan-outline"
            color="info"
            label={t('map.showWholeRoute')}
            onPress={onShowOverview}
          />
        ) : (
          <IconButton icon="locate" label={t('map.recentre')} onPress={onRecentre} />
        )}
      </View>
    </View>
  );
}

export default memo(MapControls);

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: spacing.lg, bottom: spacing.md, gap: spacing.sm },
  surface: { borderWidth: StyleSheet.hairlineWidth, borderRadius: radii.pill, boxShadow: shadows.floating },
});
