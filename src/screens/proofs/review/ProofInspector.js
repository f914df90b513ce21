import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import FileViewer from '../../../components/media/FileViewer';
import { IconButton } from '../../../components/ui';
import { useBottomMargin } from '../../../hooks/useBottomInset';
import { useCanReviewProofs } from '../../../hooks/useProofReview';
import { radii, spacing } from '../../../theme/tokens';
import CorrectTicketSheet from './CorrectTicketSheet';
import CorrectWeightSheet from './CorrectWeightSheet';
import ProofFacts from './ProofFacts';
import ProofWarnings from './ProofWarnings';
import RelatedProofs from './RelatedProofs';
import ReviewOutcome from './ReviewOutcome';
import { listProofWarnings } from './reviewText';

const MIN_VIEWER_HEIGHT_FRACTION = 0.3;

/**
 * What staff check a proof by: its file, its figures and its warnings. `proof` is a ProofDetail, `failure` comes
 * from useProofDecisions, `viewerAction` lies over a corner of the file, and `viewerOverlay` over all of it.
 */
export default function ProofInspector({
  proof,
  failure,
  isInQueue = false,
  hasFooter = true,
  viewerAction,
  viewerOverlay,
}) {
  const { t } = useTranslation();
  const canReview = useCanReviewProofs() && !proof.isFrozen;
  const bottomMargin = useBottomMargin();
  const minViewerHeight = useWindowDimensions().height * MIN_VIEWER_HEIGHT_FRACTION;
  const paddingBottom = hasFooter ? spacing.sm : bottomMargin;
  const [proofToCorrect, setProofToCorrect] = useState(null);
  const [ticketProof, setTicketProof] = useState(null);
  const scrollViewRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const warnings = listProofWarnings(proof);
  const hasClippedWarnings =
    (warnings.length > 0 || proof.relatedProofs?.length > 0) &&
    contentHeight - paddingBottom > viewportHeight;

  return (
    <>
      <ScrollView
        // A new key resets the scroll offset, which brings a changed outcome into view.
        key={`${proof.id}/${proof.review}`}
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(width, height) => setContentHeight(height)}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <ReviewOutcome proof={proof} failure={failure} isInQueue={isInQueue} />
        <View style={[styles.viewer, { minHeight: minViewerHeight }]}>
          <FileViewer file={proof} label={t(`proofs.type.${proof.type}`)} />
          {hasClippedWarnings && (
            <IconButton
              icon="warning"
              tone="warning"
              label={t('review.warning.show')}
              onPress={() => scrollViewRef.current.scrollToEnd()}
              style={styles.warningsButton}
            />
          )}
          <View style={styles.viewerAction}>{viewerAction}</View>
          {viewerOverlay}
        </View>
        <ProofFacts
          proof={proof}
          onCorrectWeight={canReview ? () => setProofToCorrect(proof) : undefined}
          onCorrectTicket={canReview ? () => setTicketProof(proof) : undefined}
        />
        <ProofWarnings warnings={warnings} />
        <RelatedProofs proof={proof} />
      </ScrollView>
      {ticketProof && <CorrectTicketSheet proof={ticketProof} onClose={() => setTicketProof(null)} />}
      {proofToCorrect && (
        <CorrectWeightSheet proof={proofToCorrect} onClose={() => setProofToCorrect(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  viewer: { flexGrow: 1, overflow: 'hidden', borderRadius: radii.card },
  warningsButton: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  viewerAction: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
