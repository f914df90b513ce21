import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { describeShortfall, formatWeight } from '../../../domain/weights';
import { joinDetails } from '../../../utils/text';

export default function JobNotices({ job }) {
  const { t } = useTranslation();
  const cancellationReason = job.events.find((event) => event.to === 'cancelled')?.note;

  return (
    <>
      {job.status === 'cancelled' && (
        <Notice
          tone="error"
          icon="close-circle-outline"
          text={joinDetails(t('errors.job_cancelled'), cancellationReason)}
        />
      )}
      {job.hasWeightWarning && (
        <Notice
          tone="warning"
          icon="scale-outline"
          text={t('jobs.notice.weightVariance', {
            loaded: formatWeight(job.loadedWeightT),
            planned: formatWeight(job.plannedWeightT),
          })}
        />
      )}
      {job.hasWeightShortfall && (
        <Notice
          tone="warning"
          icon="trending-down"
          text={describeShortfall(job.loadedWeightT, job.deliveredWeightT)}
        />
      )}
      {job.hasDuplicateFile && (
        <Notice tone="warning" icon="copy-outline" text={t('jobs.notice.duplicateFile')} />
      )}
    </>
  );
}
