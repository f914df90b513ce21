import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/forms/FormTextField';
import { Button, Row } from '../../../components/ui';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../domain/limits';
import { MAX_TICKET_LENGTH, WEIGHED_PROOF_TYPES } from '../../../domain/proofs';

/** The optional fields. The note is hidden behind a button until it is needed. */
export default function ProofTextFields({ control, type, hasNote }) {
  const { t } = useTranslation();
  const [isNoteRequested, setIsNoteRequested] = useState(hasNote);
  const optionalProps = { control, labelNote: t('proofs.form.optional'), autoCorrect: false };

  return (
    <>
      {WEIGHED_PROOF_TYPES.includes(type) && (
        <FormTextField
          {...optionalProps}
          name="ticketNo"
          label={t('proofs.form.ticketNo')}
          maxLength={MAX_TICKET_LENGTH}
          autoCapitalize="characters"
          textVariant="monoLarge"
        />
      )}
      {type === 'offloading_receipt' && (
        <FormTextField
          {...optionalProps}
          name="receivedBy"
          label={t('proofs.form.receivedBy')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
        />
      )}
      {isNoteRequested ? (
        <FormTextField
          control={control}
          name="note"
          label={t('proofs.form.note')}
          placeholder={t('proofs.form.notePlaceholder')}
          maxLength={MAX_NOTE_LENGTH}
          autoFocus={!hasNote}
        />
      ) : (
        <Row>
          <Button
            variant="link"
            size="medium"
            icon="add"
            label={t('proofs.form.addNote')}
            onPress={() => setIsNoteRequested(true)}
          />
        </Row>
      )}
    </>
  );
}
