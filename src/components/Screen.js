import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useBottomMargin } from '../hooks/useBottomInset';
import { useTheme } from '../hooks/useTheme';
import { spacing } from '../theme/tokens';
import StatusBanners from './StatusBanners';

/**
 * The frame of a signed-in screen: header, status banners, body, and a footer that stays above the keyboard. The
 * body is usually a ScrollBody or a PagedList.
 *
 *   <Screen header={<NavigationBar title="People" />} footer={<Button … />}>…</Screen>
 */
export default function Screen({ header, banners = <StatusBanners />, footer, children }) {
  const { colors } = useTheme();
  const paddingBottom = useBottomMargin();

  return (
    // Android draws edge to edge and does not resize the window for the keyboard, so both platforms need padding.
    // The offset lets the keyboard cover the footer's gap for the home bar.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.md - paddingBottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {header}
      {banners}
      <View style={styles.fill}>{children}</View>
      {footer && (
        <View
          style={[
            styles.footer,
            { paddingBottom, backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.lg, borderTopWidth: 1 },
});
