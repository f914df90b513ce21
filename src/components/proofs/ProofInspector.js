import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBottomMargin } from '../../hooks/useBottomInset';
import { useCanReviewProofs } from '../../hooks/useProofReview';
import { radii, spacing } from '../../theme/tokens';
import FileViewer from '../media/FileViewer';
import CorrectWeightSheet from './CorrectWeightSheet';
import ProofFacts from './ProofFacts';
import ProofWarnings from './ProofWarnings';
import ReviewOutcome from './ReviewOutcome';

/**
 * What staff check a proof by: its warnings, its file and its figures. `proof` is a ProofDetail, `failure` comes
 * from useProofDecisions, and `viewerAction` lies over a corner of the file.
 */
export default function ProofInspector({
  proof,
  failure,
  isInQueue = false,
  hasFooter = true,
  viewerAction,
}) {
  const { t } = useTranslation();
  const canReview = useCanReviewProofs();
  const bottomMargin = useBottomMargin();
  const paddingBottom = hasFooter ? spacing.sm : bottomMargin;
  const [proofToCorrect, setProofToCorrect] = useState(null);

  return (
    <>
      <ScrollView
        key={proof.id}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <ReviewOutcome proof={proof} failure={failure} isInQueue={isInQueue} />
        <ProofWarnings proof={proof} />
        <View style={styles.viewer}>
          <FileViewer file={proof} label={t(`proofs.type.${proof.type}`)} />
          <View style={styles.viewerAction}>{viewerAction}</View>
        </View>
        <ProofFacts proof={proof} onCorrectWeight={canReview ? () => setProofToCorrect(proof) : undefined} />
      </ScrollView>
      {proofToCorrect && (
        <CorrectWeightSheet proof={proofToCorrect} onClose={() => setProofToCorrect(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  viewer: { flexGrow: 1, minHeight: 124, overflow: 'hidden', borderRadius: radii.card },
  viewerAction: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
