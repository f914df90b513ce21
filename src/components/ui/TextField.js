import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTextStyles } from '../../hooks/useSettings';
import { useTheme } from '../../hooks/useTheme';
import { MAX_FONT_SCALE } from '../../theme/typography';
import FieldFrame from './FieldFrame';

/**
 * A labelled TextInput with its error underneath. In a form, use FormTextField.
 *
 *   <TextField label="Cargo" value={cargo} onChangeText={setCargo} errorText={errorText} />
 */
export default function TextField({
  ref,
  label,
  isLabelHidden = false,
  labelNote,
  hint,
  errorText,
  leading,
  trailing,
  textVariant = 'body',
  style,
  onBlur,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const { lineHeight, ...fontStyle } = useTextStyles()[textVariant];
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      labelNote={labelNote}
      hint={hint}
      errorText={errorText}
      isFocused={isFocused}
      leading={leading}
      trailing={trailing}
      style={style}
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current.focus()}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          fontStyle,
          styles.input,
          // With a line height, iOS draws a single line too low and clips its descenders.
          inputProps.multiline ? [styles.multiline, { lineHeight }] : { minHeight: lineHeight },
          { color: colors.text },
        ]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { padding: 0 },
  multiline: { minHeight: 66, maxHeight: 176, textAlignVertical: 'top' },
});
