import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../components/ui';
import { useTextStyles } from '../../hooks/useSettings';
import { useTheme } from '../../hooks/useTheme';
import { sizes, spacing } from '../../theme/tokens';
import { MAX_FONT_SCALE } from '../../theme/typography';

const MAX_VISIBLE_LINE_COUNT = 4;

/** A text box that grows with its text. */
export default function MessageInput({ value, onChangeText }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const textStyles = useTextStyles();

  return (
    <View style={[styles.frame, { borderColor: colors.track }]}>
      {/* An invisible copy sets the height, which then also follows a draft that is restored or cleared in code. */}
      <View aria-hidden style={[styles.content, styles.sizer]}>
        <Text numberOfLines={MAX_VISIBLE_LINE_COUNT}>{`${value}|`}</Text>
      </View>
      <TextInput
        multiline
        aria-label={t('chat.composer.label')}
        placeholder={t('chat.composer.label')}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChangeText}
        style={[textStyles.body, styles.content, styles.input, { color: colors.text }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: sizes.touchTarget,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: sizes.touchTarget / 2,
  },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.md },
  sizer: { opacity: 0 },
  input: { position: 'absolute', inset: 0, textAlignVertical: 'top' },
});
