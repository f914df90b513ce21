import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components/ui';
import { isBeforeDeparture, isJobOpen } from '../../../domain/jobs';
import CancelJobSheet from './CancelJobSheet';
import StaffActionTile from './StaffActionTile';

/** The footer of Job detail for staff. */
export default function StaffActions({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isCancelling, setIsCancelling] = useState(false);
  const repeatAction = {
    icon: 'repeat',
    label: t('dispatch.repeatJob'),
    onPress: () => navigation.navigate('JobForm', { repeatJobId: job.id }),
  };

  return (
    <>
      {isJobOpen(job) ? (
        <Row align="stretch" gap="xs">
          {isBeforeDeparture(job) && (
            <StaffActionTile
              icon="create-outline"
              label={t('dispatch.editJob')}
              onPress={() => navigation.navigate('JobForm', { jobId: job.id })}
            />
          )}
          <StaffActionTile
            icon="people-outline"
            label={t('dispatch.reassign.action')}
            onPress={() => navigation.navigate('ReassignJob', { jobId: job.id })}
          />
          <StaffActionTile {...repeatAction} />
          <StaffActionTile
            icon="close-circle-outline"
            tone="error"
            label={t('jobs.cancel.action')}
            onPress={() => setIsCancelling(true)}
          />
        </Row>
      ) : (
        <Button {...repeatAction} />
      )}
      <CancelJobSheet job={job} isOpen={isCancelling} onClose={() => setIsCancelling(false)} />
    </>
  );
}
