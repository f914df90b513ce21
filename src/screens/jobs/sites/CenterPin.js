import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui';
import { useTheme } from '../../../hooks/useTheme';
import { radii } from '../../../theme/tokens';

const PIN_SIZE = 44;
// The glyph's tip is 1/16 of its size above the bottom of its box.
const TIP_OFFSET = PIN_SIZE / 2 - PIN_SIZE / 16;

/** A pin whose tip marks the camera's position. It is a child of MapFrame. */
export default function CenterPin() {
  const { colors } = useTheme();

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={[styles.shadow, { backgroundColor: colors.mapInactive }]} />
      <View style={styles.pin}>
        <Icon name="location" size={PIN_SIZE} color="mapBreadcrumb" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  shadow: { position: 'absolute', width: 14, height: 6, borderRadius: radii.pill, opacity: 0.5 },
  pin: { top: -TIP_OFFSET },
});
