import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrentSiteField, getNextStep } from '../../domain/jobs';
import { useArrivingJob } from '../../hooks/useTracking';
import StepConfirmationSheet from '../jobs/StepConfirmationSheet';
import { Banner } from '../ui';

/** Offers the arrival step near the next site. Only a tap opens the sheet, so it never opens over another sheet. */
export default function ArrivalBanner() {
  const { t } = useTranslation();
  const arrivingJob = useArrivingJob(useRoute().params?.jobId);
  // Held in state, so that a fix outside the site's radius does not close the open sheet.
  const [selectedJob, setSelectedJob] = useState(null);

  return (
    <>
      {arrivingJob && (
        <Banner
          background="primaryDeep"
          icon="flag"
          text={t('tracking.arrival.prompt', {
            ref: arrivingJob.ref,
            siteName: arrivingJob[getCurrentSiteField(arrivingJob)].name,
          })}
          action={{ label: t('tracking.arrival.action'), onPress: () => setSelectedJob(arrivingJob) }}
        />
      )}
      {selectedJob && (
        <StepConfirmationSheet
          job={selectedJob}
          step={getNextStep(selectedJob)}
          onClose={() => setSelectedJob(null)}
        />
      )}
    </>
  );
}
