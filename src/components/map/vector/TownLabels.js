import { memo, useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme';
import { radii, spacing } from '../../../theme/tokens';
import { Text } from '../../ui';
import { estimateLabelWidth, LABEL_HEIGHT_PX, omitCoveredTowns, selectLabelledTowns } from './labelLayout';
import { projectVisibleItems } from './projectVisibleItems';

const DOT_SIZE = 6;
const MIN_CITY_POPULATION = 400_000;

const TownLabel = memo(function TownLabel({ name, population, x, y, inverseScale }) {
  const { colors } = useTheme();
  const layout = {
    left: x - DOT_SIZE / 2,
    top: y - LABEL_HEIGHT_PX / 2,
    width: estimateLabelWidth(name) + spacing.lg,
    transform: [{ scale: inverseScale }],
  };

  return (
    <Animated.View style={[styles.label, layout]}>
      <View style={[styles.dot, { backgroundColor: colors.mapInactive }]} />
      <Text
        variant={population >= MIN_CITY_POPULATION ? 'caption' : 'mapLabel'}
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {name}
      </Text>
    </Animated.View>
  );
});

/** `markers` are projected. A moving marker hides the labels under it, and does not rearrange the others. */
export default function TownLabels({ projection, viewport, bounds, tiles, markers, inverseScale }) {
  const labelledTowns = useMemo(() => {
    const towns = tiles.flatMap((tile) => tile.towns);
    return selectLabelledTowns(projectVisibleItems(towns, projection, bounds), viewport);
  }, [tiles, projection, bounds, viewport]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {omitCoveredTowns(labelledTowns, markers).map((town) => (
        <TownLabel key={town.id} {...town} inverseScale={inverseScale} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  label: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    transformOrigin: 'left',
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
});
