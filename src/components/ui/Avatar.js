import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { TONES } from '../../theme/palettes';
import { radii, sizes } from '../../theme/tokens';
import { getInitials } from '../../utils/text';
import Text from './Text';

const LARGE = { size: 64, textVariant: 'heading' };
const MEDIUM = { size: sizes.iconTile, textVariant: 'bodyStrong' };
const SMALL = { size: sizes.smallAvatar, textVariant: 'smallStrong' };

/**
 * A user's initials in a circle.
 *
 *   <Avatar name="Sipho Mahlangu" />
 */
export default function Avatar({ name, tone = 'info', isLarge = false, isSmall = false }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const { size, textVariant } = (isLarge && LARGE) || (isSmall && SMALL) || MEDIUM;

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Text variant={textVariant} color={foreground} maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
