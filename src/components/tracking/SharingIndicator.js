import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SHARING_APPEARANCES } from '../../domain/locationSharing';
import { useTheme } from '../../hooks/useTheme';
import { useSharingStatus } from '../../hooks/useTracking';
import { TONES } from '../../theme/palettes';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import { Icon, Text, Touchable } from '../ui';

/** The state of location sharing in a pill, hidden with no active job. `isFloating` is for use over a map. */
export default function SharingIndicator({ isFloating = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const status = useSharingStatus();
  if (status === 'idle') return null;

  const { icon, tone } = SHARING_APPEARANCES[status];
  const { foreground, background } = TONES[tone];
  const label = t(`tracking.status.${status}.label`);

  return (
    <Touchable
      aria-label={t('tracking.indicatorLabel', { status: label })}
      onPress={() => navigation.navigate('LocationAccess')}
      style={[
        styles.pill,
        { backgroundColor: colors[isFloating ? 'surface' : background] },
        isFloating && styles.floating,
      ]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <Text variant="control" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  floating: { boxShadow: shadows.floating },
});
