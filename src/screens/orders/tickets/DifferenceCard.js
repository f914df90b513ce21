import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Figure, Notice, Row } from '../../../components/ui';
import { formatWeight } from '../../../domain/weights';
import { useFeedback } from '../../../hooks/useFeedback';
import { spacing } from '../../../theme/tokens';
import { useReviewProof } from '../../proofs/review/useProofDecisions';
import TicketRow from './TicketRow';

function formatDifference(differenceT) {
  return `${differenceT < 0 ? '−' : '+'}${formatWeight(Math.abs(differenceT))}`;
}

/** A row whose number is a proof's, with another weight or vehicle. `onWeightChanged` receives the corrected proof. */
export default function DifferenceCard({ row, onOpen, onWeightChanged }) {
  const { t } = useTranslation();
  const { showError, showSuccess } = useFeedback();
  const { mutateAsync: reviewProof, isPending, variables } = useReviewProof();
  const { difference, weightT, proofId, proof } = row;
  const weight = formatWeight(weightT);

  async function applyFileWeight() {
    const { jobId, review, jobRef } = proof;
    onWeightChanged(await reviewProof({ proof: { id: proofId, jobId, review }, changes: { weightT } }));
    showSuccess(t('tickets.weightSaved', { ref: jobRef, weight }));
  }

  return (
    <Card style={styles.card}>
      <TicketRow row={row} onOpen={onOpen} />
      {difference.includes('weight') && (
        <Row gap="md" canWrap>
          <Figure
            label={t('tickets.entered')}
            value={proof.weightT ? formatWeight(proof.weightT) : t('common.noValue')}
          />
          <Figure label={t('tickets.weighbridge')} value={weight} />
          {proof.weightT !== null && (
            <Figure
              label={t('tickets.difference')}
              value={formatDifference(weightT - proof.weightT)}
              color="warning"
            />
          )}
        </Row>
      )}
      {difference.includes('vehicle') && (
        <Notice
          tone="warning"
          text={t('tickets.otherVehicle', { fileReg: row.vehicleReg, jobReg: proof.vehicleReg })}
        />
      )}
      {difference === 'several_proofs' && <Notice tone="warning" text={t('tickets.severalProofs')} />}
      {proof.isFrozen && <Notice icon="lock-closed-outline" text={t('errors.statement_closed')} />}
      {difference === 'weight' && !proof.isFrozen && (
        <Button
          variant="secondary"
          size="medium"
          icon="create-outline"
          label={t('tickets.useWeight', { weight })}
          isLoading={isPending && variables.proof.id === proofId}
          onPress={() => applyFileWeight().catch(showError)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingTop: spacing.xs },
});
