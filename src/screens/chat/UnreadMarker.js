import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../components/ui';
import { useTheme } from '../../hooks/useTheme';
import { opacities, spacing } from '../../theme/tokens';

export default function UnreadMarker() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const lineStyle = [styles.line, { backgroundColor: colors.info }];

  return (
    <Row gap="md" style={styles.marker}>
      <View style={lineStyle} />
      <Text role="heading" variant="smallStrong" color="info">
        {t('chat.unreadMarker')}
      </Text>
      <View style={lineStyle} />
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: { paddingBottom: spacing.md, paddingLeft: spacing.xl, paddingRight: spacing.lg },
  line: { flex: 1, height: 1, opacity: opacities.disabled },
});
