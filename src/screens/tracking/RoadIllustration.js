import { StyleSheet, View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { Icon } from '../../components/ui';
import { useTheme } from '../../hooks/useTheme';
import { TONES } from '../../theme/palettes';
import { radii } from '../../theme/tokens';

const WIDTH = 360;
const HEIGHT = 144;
const CENTER = { cx: WIDTH / 2, cy: HEIGHT / 2 };
const SIDE_ROADS_PATH = 'M0 40 Q70 56 104 0 M76 144 Q96 90 62 40 M232 0 Q246 96 360 112 M250 144 L286 88';
const TRAVELLED_PATH = 'M36 108 C100 124 116 72 180 72';
const REMAINING_PATH = 'M180 72 C244 72 260 24 324 38';

/** A route between two sites, with `icon` at the vehicle's position. */
export default function RoadIllustration({ icon, tone }) {
  const { colors } = useTheme();
  const color = colors[TONES[tone].foreground];

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors[TONES[tone].background] }]}>
      <Svg
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        fill="none"
        strokeLinecap="round"
        style={StyleSheet.absoluteFill}
      >
        <Path d={SIDE_ROADS_PATH} stroke={colors.surface} strokeWidth={4} opacity={0.7} />
        <Path d={`${TRAVELLED_PATH} ${REMAINING_PATH}`} stroke={colors.surface} strokeWidth={16} />
        <Path d={TRAVELLED_PATH} stroke={color} strokeWidth={5} />
        <Path d={REMAINING_PATH} stroke={color} strokeWidth={4} strokeDasharray="1 9" />
        <Circle cx={36} cy={108} r={8} fill={colors.surface} stroke={color} strokeWidth={4} />
        <Rect x={316} y={30} width={16} height={16} rx={4} fill={color} />
        <Circle {...CENTER} r={46} fill={color} opacity={0.14} />
        <Circle {...CENTER} r={29} fill={color} stroke={colors.surface} strokeWidth={4} />
      </Svg>
      <View>
        <Icon name={icon} size={26} color="surface" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: WIDTH / HEIGHT,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
