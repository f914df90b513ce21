import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { TONES } from '../../theme/palettes';
import { sizes } from '../../theme/tokens';
import Icon from './Icon';

/**
 * An icon on a tinted square.
 *
 *   <IconTile icon="scale-outline" tone="warning" />
 */
export default function IconTile({ icon, tone = 'info', size = sizes.iconTile }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.28, backgroundColor: colors[background] };

  return (
    <View style={[styles.tile, shape]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
