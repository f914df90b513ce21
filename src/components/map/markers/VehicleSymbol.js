import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme';
import { radii, spacing } from '../../../theme/tokens';
import { Icon, Text } from '../../ui';

const CONDITIONS = {
  normal: { background: 'primary', foreground: 'onFill' },
  late: { background: 'accent', foreground: 'onAccent', icon: 'time' },
  long_stop: { background: 'accent', foreground: 'onAccent', icon: 'pause' },
  off_route: { background: 'accent', foreground: 'onAccent', icon: 'git-branch' },
  long_wait: { background: 'accent', foreground: 'onAccent', icon: 'hourglass' },
  no_signal: { background: 'mapInactive', foreground: 'onFill', icon: 'cloud-offline' },
  issue: { background: 'danger', foreground: 'onFill', icon: 'warning' },
};

// The "navigate" glyph points north-east.
const ARROW_GLYPH_HEADING = 45;

function HeadingArrow({ heading }) {
  if (heading === null) return <Icon name="ellipse" size={11} color="onFill" />;
  return (
    <View style={{ transform: [{ rotate: `${heading - ARROW_GLYPH_HEADING}deg` }] }}>
      <View style={styles.arrow}>
        <Icon name="navigate" size={16} color="onFill" />
      </View>
    </View>
  );
}

/** A vehicle. `condition` is a key of CONDITIONS, and `heading` is null for a vehicle that stands still. */
export default function VehicleSymbol({ condition, heading, label, isSelected, isApproximate }) {
  const { colors } = useTheme();
  const { background, foreground, icon } = CONDITIONS[condition];

  return (
    <>
      <View
        style={[
          styles.halo,
          isSelected && styles.selectedHalo,
          isApproximate && styles.approximateHalo,
          { backgroundColor: colors[background] },
        ]}
      />
      <View style={[styles.disc, { backgroundColor: colors[background], borderColor: colors.onFill }]}>
        {icon ? <Icon name={icon} size={16} color={foreground} /> : <HeadingArrow heading={heading} />}
      </View>
      {Boolean(label) && (
        <View style={[styles.label, { backgroundColor: isSelected ? colors.primary : colors.offlineBanner }]}>
          <Text variant="monoSmall" color="onFill" numberOfLines={1} maxFontSizeMultiplier={1}>
            {label}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', width: 46, height: 46, borderRadius: radii.pill, opacity: 0.2 },
  selectedHalo: { width: 56, height: 56 },
  approximateHalo: { width: 80, height: 80 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderWidth: 3,
    borderRadius: radii.pill,
  },
  // Moves the glyph's centre of mass to the centre of the disc.
  arrow: { top: 1, left: -1 },
  label: {
    position: 'absolute',
    bottom: 0,
    maxWidth: '100%',
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: 6,
  },
});
