import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { Column, Text } from '../../components/ui';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';

// A pasted code can have spaces or words around it, which the screen removes.
const MAX_PASTE_LENGTH = 200;

/** One cell for each digit, over a single hidden text input. */
export default function CodeInput({ code, length, errorText, onChange }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();

  function renderCell({ index, symbol, isFocused }) {
    const highlightColor = errorText ? colors.error : isFocused && colors.primary;
    const highlightStyle = highlightColor && {
      borderColor: highlightColor,
      boxShadow: `0 0 0 1px ${highlightColor}`,
    };
    return (
      <View key={index} aria-hidden style={[styles.cell, { borderColor: colors.track }, highlightStyle]}>
        <Text variant="monoDisplay" maxFontSizeMultiplier={1.2}>
          {symbol}
        </Text>
      </View>
    );
  }

  return (
    <Column gap="sm">
      <CodeField
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={onChange}
        cellCount={length}
        maxLength={MAX_PASTE_LENGTH}
        renderCell={renderCell}
        rootStyle={styles.row}
        textInputStyle={{ color: colors.transparent }}
        inputMode="numeric"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        // Android offers Paste only with a visible caret.
        caretHidden={code !== ''}
        autoFocus
      />
      {Boolean(errorText) && (
        <Text variant="small" color="error" aria-live="polite">
          {errorText}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },

  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 60,
    borderWidth: 1,
    borderRadius: radii.field,
  },
});
