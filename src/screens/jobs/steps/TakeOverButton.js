import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, IconTile, ItemRow } from '../../../components/ui';
import { formatJobStatus, formatRoute } from '../../../domain/jobText';
import { joinDetails } from '../../../utils/text';
import { useAssignmentResponse } from './useAssignmentResponse';

/** Confirms a job that another driver has started. */
export default function TakeOverButton({ job, variant }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const { submitResponse, isSaving, error } = useAssignmentResponse(job, 'accepted', closeSheet);

  return (
    <>
      <Button
        variant={variant}
        icon="swap-horizontal"
        label={t('jobs.response.accepted.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmSheet
          title={t('jobs.response.accepted.title', { ref: job.ref })}
          message={t('jobs.response.accepted.message', { status: formatJobStatus(job) })}
          confirmButton={{
            icon: 'checkmark',
            label: t('common.confirm'),
            isLoading: isSaving,
            onPress: () => submitResponse(),
          }}
          error={error}
          onClose={closeSheet}
        >
          <ItemRow
            leading={<IconTile icon="cube-outline" />}
            title={formatRoute(job)}
            subtitle={joinDetails(job.cargo, job.vehicleReg, job.trailerReg)}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
