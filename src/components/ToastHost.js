import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useBottomMargin } from '../hooks/useBottomInset';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useRuntime } from '../hooks/useRuntime';
import { useTheme } from '../hooks/useTheme';
import { radii, shadows, sizes, spacing } from '../theme/tokens';
import { Icon, Row, Text, Touchable } from './ui';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

/** Shows the toast of useFeedback above the tab bar or the footer. Touches pass through all but its action. */
export default function ToastHost() {
  const { toastStore } = useRuntime();
  const { colors } = useTheme();
  const toast = useStore(toastStore, (state) => state.toast);
  const isAtTop = useStore(toastStore, (state) => state.isAtTop);
  const isKeyboardVisible = useIsKeyboardVisible();
  const top = useSafeAreaInsets().top + spacing.sm;
  const bottom = useBottomMargin() + sizes.tabBar + sizes.tabBarOverhang + spacing.sm;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(() => toastStore.setState({ toast: null }), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, toastStore]);

  if (!toast) return null;

  function runAction() {
    toastStore.setState({ toast: null });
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
