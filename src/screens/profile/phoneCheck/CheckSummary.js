import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text } from '../../../components/ui';
import { useTheme } from '../../../hooks/useTheme';
import { TONES } from '../../../theme/palettes';
import { radii, sizes, spacing } from '../../../theme/tokens';

export default function CheckSummary({ failedCount }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const result = failedCount > 0 ? 'failed' : 'passed';
  const { foreground, background } = TONES[failedCount > 0 ? 'warning' : 'success'];

  return (
    <Row gap="md" aria-live="polite" style={[styles.panel, { backgroundColor: colors[background] }]}>
      <Icon
        name={failedCount > 0 ? 'alert-circle' : 'checkmark-circle'}
        size={sizes.iconTile}
        color={foreground}
      />
      <Column flex={1} gap="xxs">
        <Text role="heading" variant="subheading" color={foreground}>
          {t(`phoneCheck.summary.${result}`, { count: failedCount })}
        </Text>
        <Text variant="small" color={foreground}>
          {t(`phoneCheck.summary.${result}Detail`)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.lg, borderRadius: radii.card },
});
