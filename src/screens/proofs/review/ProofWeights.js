import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Figure, FigureText, Icon, Row, Text, Touchable } from '../../../components/ui';
import { formatWeight, getReferenceWeight } from '../../../domain/weights';
import { sizes, spacing } from '../../../theme/tokens';
import { joinDetails } from '../../../utils/text';
import { formatWeightDifference } from './reviewText';

function EnteredWeight({ weightT, onCorrect }) {
  const { t } = useTranslation();
  const label = t('review.weight.entered');
  if (!onCorrect) {
    return <Figure label={label} value={weightT ? formatWeight(weightT) : t('common.noValue')} />;
  }

  const weight = weightT && formatWeight(weightT);
  return (
    <Touchable
      aria-label={weight ? `${t('review.weight.correct')}, ${weight}` : t('review.weight.add')}
      onPress={onCorrect}
      style={styles.editButton}
    >
      <Row gap="xs">
        <Text variant="small" color="textMuted">
          {label}
        </Text>
        <Icon name="create-outline" size={16} color="info" />
      </Row>
      <FigureText color="info" value={weight ?? t('common.add')} />
    </Touchable>
  );
}

/** The proof's weight against the job's. With `onCorrect`, the weight is a button. */
export default function ProofWeights({ proof, onCorrect }) {
  const { t } = useTranslation();
  const { weightT, originalWeightT, weightEditedByName: name } = proof;
  const reference = getReferenceWeight(proof);

  const hasWarning = proof.hasWeightWarning || proof.hasWeightShortfall || proof.hasWeightSurplus;
  const correction = originalWeightT
    ? t('review.weight.correctedBy', { name, weight: formatWeight(originalWeightT) })
    : t('review.weight.addedBy', { name });
  const footnote = joinDetails(
    reference.name === 'loaded' &&
      t('proofs.form.plannedHint', { weight: formatWeight(proof.plannedWeightT) }),
    proof.weightEditedBy && correction,
  );

  return (
    <>
      <Row align="flex-start" canWrap>
        <EnteredWeight weightT={weightT} onCorrect={onCorrect} />
        <Figure label={t(`review.weight.${reference.name}`)} value={formatWeight(reference.weightT)} />
        <Figure
          label={t('review.weight.difference')}
          value={weightT ? formatWeightDifference(weightT, reference.weightT) : t('common.noValue')}
          color={hasWarning ? 'warning' : 'text'}
        />
      </Row>
      {Boolean(footnote) && (
        <Text variant="small" color="textMuted">
          {footnote}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  editButton: { flexGrow: 1, gap: spacing.xxs, minHeight: sizes.touchTarget },
});
