import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMountAnimation } from '../../hooks/useMountAnimation';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { preventDoubleTap } from './doubleTap';
import Column from './Column';
import IconTile from './IconTile';
import Text from './Text';

const SLIDE_DISTANCE = 160;
const SLIDE_DURATION_MS = 220;

/**
 * The scrim and panel of a Sheet. It fills its parent.
 *
 *   <SheetPanel title="Appearance" onClose={close}>…</SheetPanel>
 */
export default function SheetPanel({ title, message, icon, tone, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useScrollToFocusedInput();
  const translateY = useMountAnimation(SLIDE_DURATION_MS).interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCE, 0],
  });

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={preventDoubleTap(onClose)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + sizes.touchTarget }]}
      >
        <Animated.View
          style={[styles.sheet, { backgroundColor: colors.surface, transform: [{ translateY }] }]}
        >
          <View style={[styles.handle, { backgroundColor: colors.track }]} />
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {icon && <IconTile icon={icon} tone={tone} size={sizes.mainAction} />}
            <Column gap="xs" style={styles.heading}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message && <Text color="textMuted">{message}</Text>}
            </Column>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: { alignSelf: 'center', width: 40, height: 4, marginVertical: 10, borderRadius: radii.pill },
  heading: { marginBottom: spacing.xs },
  content: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.xl },
});
