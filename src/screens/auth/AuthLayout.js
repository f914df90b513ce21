import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import logoImage from '../../../assets/logo.png';
import HeaderSurface from '../../components/HeaderSurface';
import { Column, GradientPanel, Row, Text } from '../../components/ui';
import { useIsShortWindow } from '../../components/ui/useIsShortWindow';
import { useBottomMargin } from '../../hooks/useBottomInset';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';

function Brand({ isCompact }) {
  const { t } = useTranslation();
  const appName = (
    <Text role="heading" variant={isCompact ? 'title' : 'display'} color="onFill" maxFontSizeMultiplier={1.3}>
      {t('auth.appName')}
    </Text>
  );

  if (isCompact) {
    return (
      <Row gap="md">
        <Image source={logoImage} accessibilityLabel="" style={styles.compactLogo} />
        {appName}
      </Row>
    );
  }
  return (
    <>
      <Image source={logoImage} accessibilityLabel="" style={styles.logo} />
      {appName}
      <Text variant="lead" color="onFillMuted">
        {t('auth.tagline')}
      </Text>
    </>
  );
}

/** The brand panel above a form. The brand is hidden while the keyboard is open, so that a small phone shows the whole form. */
export default function AuthLayout({ isBrandCompact = false, title, message, footer, children }) {
  const { colors } = useTheme();
  const paddingBottom = useBottomMargin();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortWindow = useIsShortWindow();
  const surfaceStyle = { backgroundColor: colors.surface };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.md - paddingBottom}
      style={[styles.screen, surfaceStyle]}
    >
      <HeaderSurface isFilled />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <GradientPanel style={[styles.brand, isKeyboardVisible && styles.collapsedBrand]}>
          {!isKeyboardVisible && <Brand isCompact={isBrandCompact || isShortWindow} />}
        </GradientPanel>
        <Column gap="md" style={[styles.form, surfaceStyle]}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
          {children}
        </Column>
      </ScrollView>
      <Column gap="xs" style={[styles.footer, { paddingBottom }]}>
        {footer}
      </Column>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.xxl,
    paddingBottom: spacing.xxl + radii.sheet,
  },
  collapsedBrand: { flexGrow: 0, paddingBottom: spacing.lg },
  logo: { width: 72, height: 72, marginBottom: spacing.xs },
  compactLogo: { width: 48, height: 48 },
  form: {
    flexGrow: 1,
    marginTop: -radii.sheet,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.xl },
});
