import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { TONES } from '../../theme/palettes';
import { opacities, radii, sizes, spacing } from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: TONES.primary,
  secondary: TONES.info,
  outline: { foreground: 'text', background: 'surface', border: 'track' },
  quiet: { foreground: 'textMuted', background: 'transparent' },
  link: { foreground: 'info', background: 'transparent' },
  danger: TONES.danger,
  dangerSecondary: TONES.error,
  dangerLink: { foreground: 'error', background: 'transparent' },
  inverse: TONES.inverse,
  inverseDanger: { foreground: 'danger', background: 'onFill' },
  shaded: TONES.shaded,
};

const SIZES = {
  large: {
    textVariant: 'action',
    iconSize: 20,
    shape: { minHeight: sizes.mainAction, borderRadius: radii.card },
  },
  medium: {
    textVariant: 'bodyStrong',
    iconSize: 18,
    shape: { borderRadius: radii.field, paddingHorizontal: spacing.md },
  },
  pill: { textVariant: 'control', iconSize: 18, shape: { borderRadius: radii.pill } },
  inline: {
    textVariant: 'bodyStrong',
    iconSize: 18,
    shape: { justifyContent: 'flex-end', paddingHorizontal: 0 },
  },
};

/**
 * A labelled button. `children` follow the label.
 *
 *   <Button icon="camera" label="Take photo" onPress={takePhoto} />
 */
export default function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  isDisabled = false,
  style,
  children,
  ...props
}) {
  const { colors } = useTheme();
  const { foreground, background, border } = VARIANTS[variant];
  const { textVariant, iconSize, shape } = SIZES[size];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        shape,
        { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={iconSize} color={foreground} />}
      <Text variant={textVariant} color={foreground} align="center">
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  disabled: { opacity: opacities.disabled },
});
