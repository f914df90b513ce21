import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomMargin } from '../hooks/useBottomInset';
import { useToast } from '../hooks/useFeedback';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useTheme } from '../hooks/useTheme';
import { radii, shadows, sizes, spacing } from '../theme/tokens';
import { Icon, Row, Text, Touchable } from './ui';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

/** Shows the toast of useFeedback above the tab bar or the footer. Touches pass through all but its action. */
export default function ToastHost() {
  const { toast, isAtTop, dismissToast } = useToast();
  const { colors } = useTheme();
  const isKeyboardVisible = useIsKeyboardVisible();
  const top = useSafeAreaInsets().top + spacing.sm;
  const bottom = useBottomMargin() + sizes.tabBar + sizes.tabBarOverhang + spacing.sm;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, dismissToast]);

  if (!toast) return null;

  function runAction() {
    dismissToast();
    toast.action.onPress();
  }

  return (
    <View
      style={[
        styles.toast,
        isAtTop || isKeyboardVisible ? { top } : { bottom },
        { backgroundColor: toast.isError ? colors.danger : colors.offlineBanner },
      ]}
    >
      <Row style={styles.message}>
        <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} color="onFill" />
        <Text variant="control" color="onFill">
          {toast.text}
        </Text>
      </Row>
      {toast.action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="control" color="accent">
            {toast.action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, pointerEvents: 'none' },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
