import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMetresPerPixel, getUncoveredHeight } from '../../../domain/map/camera';
import { useTheme } from '../../../hooks/useTheme';
import { spacing } from '../../../theme/tokens';
import { formatDistance } from '../../../utils/geography';
import { Row, Text } from '../../ui';

const MAX_SCALE_BAR_WIDTH_PX = 88;
// In a lower map, the scale bar would cover the markers.
const MIN_HEIGHT_FOR_SCALE_BAR_PX = 264;

/** The largest of 1, 2 or 5 times a power of ten that does not exceed `maxDistanceM`. */
function getRoundDistanceM(maxDistanceM) {
  const powerOfTen = 10 ** Math.floor(Math.log10(maxDistanceM));
  return ([5, 2].find((factor) => factor * powerOfTen <= maxDistanceM) ?? 1) * powerOfTen;
}

function ScaleBar({ camera }) {
  const { colors } = useTheme();
  const metresPerPixel = getMetresPerPixel(camera);
  const distanceM = getRoundDistanceM(MAX_SCALE_BAR_WIDTH_PX * metresPerPixel);

  return (
    <Row gap="xs">
      <View style={[styles.scaleBar, { width: distanceM / metresPerPixel, borderColor: colors.textMuted }]} />
      <Text variant="mapCredit" color="textMuted" maxFontSizeMultiplier={1}>
        {formatDistance(distanceM)}
      </Text>
    </Row>
  );
}

/** The scale bar, and the credit that the map data's licence requires. */
function MapLegend({ camera, viewport }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      style={[styles.legend, { bottom: viewport.bottom + spacing.xs, backgroundColor: colors.mapLegend }]}
    >
      {getUncoveredHeight(viewport) >= MIN_HEIGHT_FOR_SCALE_BAR_PX && <ScaleBar camera={camera} />}
      <Text variant="mapCredit" color="textMuted" maxFontSizeMultiplier={1}>
        {t('map.credit')}
      </Text>
    </View>
  );
}

export default memo(MapLegend);

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    left: spacing.md,
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: 6,
    pointerEvents: 'none',
  },
  scaleBar: { height: 5, borderWidth: 1, borderTopWidth: 0 },
});
