import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/forms/FormTextField';
import { Button, Chip, ConfirmSheet, Row } from '../../../components/ui';
import { canDeclineJob } from '../../../domain/jobs';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { useAssignmentResponse } from './useAssignmentResponse';

const PRESET_KEYS = ['vehicle', 'distance', 'rest', 'illness'];

/** It renders nothing once the driver has accepted, taken over or declined the job. */
export default function DeclineButton({ job }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { reason: '' } });
  const currentReason = useWatch({ control, name: 'reason' });
  const { submitResponse, isSaving, error } = useAssignmentResponse(job, 'declined', closeSheet);
  if (!canDeclineJob(job)) return null;

  const presetReasons = PRESET_KEYS.map((key) => t(`jobs.response.declined.preset.${key}`));
  return (
    <>
      <Button
        variant="dangerLink"
        size="medium"
        label={t('jobs.response.declined.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmSheet
          title={t('jobs.response.declined.title', { ref: job.ref })}
          message={t('jobs.response.declined.message')}
          confirmButton={{
            variant: 'danger',
            icon: 'close',
            label: t('jobs.response.declined.confirm'),
            isLoading: isSaving,
            onPress: handleSubmit(({ reason }) => submitResponse(reason.trim())),
          }}
          error={error}
          onClose={closeSheet}
        >
          <Row canWrap>
            {presetReasons.map((reason) => (
              <Chip
                key={reason}
                variant="suggestion"
                label={reason}
                isSelected={reason === currentReason}
                onPress={() => setValue('reason', reason, { shouldValidate: true })}
              />
            ))}
          </Row>
          <FormTextField
            control={control}
            name="reason"
            label={t('jobs.response.declined.reason')}
            requiredText={t('jobs.response.declined.reasonRequired')}
            maxLength={MAX_NOTE_LENGTH}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
