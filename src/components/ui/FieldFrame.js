import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme/tokens';
import Column from './Column';
import { preventDoubleTap } from './doubleTap';
import Row from './Row';
import Text from './Text';

function getBorderColor({ errorText, isFocused }) {
  if (errorText) return 'error';
  return isFocused ? 'primary' : 'track';
}

/**
 * The box, label and error that every field shares. Other props go to the box, which is pressable.
 *
 *   <FieldFrame label="Expires" errorText={errorText} role="button" onPress={openPicker}>…</FieldFrame>
 */
export default function FieldFrame({
  label,
  labelNote,
  hint,
  errorText,
  isFocused,
  leading,
  trailing,
  style,
  children,
  onPress,
  ...props
}) {
  const { colors } = useTheme();
  const borderColor = colors[getBorderColor({ errorText, isFocused })];
  const colorStyle = {
    backgroundColor: colors.surface,
    borderColor,
    // A shadow thickens the border without moving the content.
    boxShadow: isFocused || errorText ? `0 0 0 1px ${borderColor}` : undefined,
  };

  return (
    <Column gap="xs" style={style}>
      <Pressable
        onPress={props.role === 'button' ? preventDoubleTap(onPress) : onPress}
        style={[styles.box, colorStyle]}
        {...props}
      >
        {leading}
        <Column flex={1}>
          {label && (
            <Row justify="space-between">
              <Text variant="small" color="textMuted">
                {label}
              </Text>
              {labelNote && (
                <Text variant="small" color="textMuted">
                  {labelNote}
                </Text>
              )}
            </Row>
          )}
          {children}
        </Column>
        {trailing}
      </Pressable>
      {Boolean(errorText ?? hint) && (
        <Text
          variant="small"
          color={errorText ? 'error' : 'textMuted'}
          aria-live="polite"
          style={styles.message}
        >
          {errorText ?? hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.mainAction,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  message: { paddingHorizontal: spacing.xs },
});
