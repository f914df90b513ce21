import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import { formatDistance } from '../../utils/geography';
import { describeShortfall } from '../../utils/proofReview';
import { formatWeight } from '../../utils/weights';
import { Column, Icon, Row, Text } from '../ui';

/** The warnings share one box, which leaves more height for the file than a Notice for each. */
export default function ProofWarnings({ proof }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const warnings = [
    proof.hasDuplicateFile && {
      icon: 'copy-outline',
      text: proof.duplicateJobRef
        ? t('review.warning.duplicateOnJob', { ref: proof.duplicateJobRef })
        : t('review.warning.duplicate'),
    },
    proof.hasWeightShortfall && {
      icon: 'trending-down',
      text: describeShortfall(proof.loadedWeightT, proof.weightT),
    },
    proof.hasWeightWarning && {
      icon: 'scale-outline',
      text: t('jobs.notice.weightVariance', {
        loaded: formatWeight(proof.weightT),
        planned: formatWeight(proof.plannedWeightT),
      }),
    },
    proof.isFarFromSite && {
      icon: 'location-outline',
      text: t('review.warning.farFromSite', {
        distance: formatDistance(proof.siteDistanceM),
        siteName: proof.siteName,
      }),
    },
  ].filter(Boolean);
  if (warnings.length === 0) return null;

  return (
    <Column gap="xs" style={[styles.box, { backgroundColor: colors.warningBackground }]}>
      {warnings.map(({ icon, text }) => (
        <Row key={icon} align="flex-start">
          <Icon name={icon} size={18} color="warning" />
          <Text variant="small" color="warning">
            {text}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { padding: spacing.md, borderRadius: radii.field },
});
