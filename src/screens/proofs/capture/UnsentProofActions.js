import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DiscardItemSheet from '../../../components/queue/DiscardItemSheet';
import { Button, Row } from '../../../components/ui';
import { useQueueActions } from '../../../hooks/useQueue';
import { useProofCorrection } from './useProofCorrection';

/** Corrects or removes a proof that is still in the queue. */
export default function UnsentProofActions({ proof }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { discardItem } = useQueueActions();
  const { canOpenCorrection, openCorrection } = useProofCorrection(proof);
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);

  function removeProof() {
    setIsConfirmationVisible(false);
    navigation.goBack();
    discardItem(proof.queueItem);
  }

  return (
    <Row>
      <Button
        variant="dangerSecondary"
        size="medium"
        icon="trash-outline"
        label={t('proofs.remove')}
        onPress={() => setIsConfirmationVisible(true)}
        style={styles.button}
      />
      <Button
        variant="secondary"
        size="medium"
        icon="create-outline"
        label={t('proofs.correct')}
        isDisabled={!canOpenCorrection}
        onPress={openCorrection}
        style={styles.button}
      />
      {isConfirmationVisible && (
        <DiscardItemSheet
          item={proof.queueItem}
          onDiscard={removeProof}
          onClose={() => setIsConfirmationVisible(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
