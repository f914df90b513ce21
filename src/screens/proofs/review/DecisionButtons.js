import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../components/ui';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useFileUri } from '../../../hooks/useMedia';
import RejectProofSheet from './RejectProofSheet';

// Longer than a double tap, whose second tap would otherwise accept the next proof unseen.
const MIN_DISPLAY_DURATION_MS = 500;

/** Calls `onDecide(proof, { review, rejectReason })`. Accept is enabled once the proof's file is on screen. */
export default function DecisionButtons({ proof, failure, isDisabled = false, onDecide }) {
  const { t } = useTranslation();
  const { uri } = useFileUri(proof);
  const displayedProofId = useDebouncedValue(uri ? proof.id : null, MIN_DISPLAY_DURATION_MS);
  // The sheet keeps its own proof, because a failed request can replace `proof` while it is open.
  const [proofToReject, setProofToReject] = useState(null);

  function rejectProof(rejection) {
    setProofToReject(null);
    onDecide(proofToReject, { review: 'rejected', ...rejection });
  }

  return (
    <>
      <Row>
        <Button
          variant="dangerSecondary"
          icon="close"
          label={t('review.reject.action')}
          isDisabled={isDisabled || proof.review === 'rejected'}
          onPress={() => setProofToReject(proof)}
          style={styles.button}
        />
        <Button
          icon="checkmark"
          label={t('review.accept')}
          isDisabled={isDisabled || proof.review === 'accepted' || displayedProofId !== proof.id}
          onPress={() => onDecide(proof, { review: 'accepted', rejectReason: null })}
          style={styles.button}
        />
      </Row>
      {proofToReject && (
        <RejectProofSheet
          proof={proofToReject}
          defaultReason={failure?.decision.rejectReason ?? ''}
          onReject={rejectProof}
          onClose={() => setProofToReject(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
