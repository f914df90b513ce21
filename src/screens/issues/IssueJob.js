import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import JobContactRow from '../../components/jobs/JobContactRow';
import { IconTile, ItemRow, RowGroup } from '../../components/ui';
import { formatJobStatus } from '../../domain/jobText';
import { joinDetails } from '../../utils/text';

/** Whom to call about an issue, and a link to its job unless another transporter has that now. */
export default function IssueJob({ job, issue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The issue has the driver and vehicle of its own assignment, except while it is queued.
  const assignment = { ...job, ...issue };

  return (
    <RowGroup>
      <JobContactRow job={assignment} />
      <ItemRow
        leading={<IconTile icon="cube-outline" />}
        title={job?.ref ?? issue.jobRef}
        subtitle={joinDetails(assignment.vehicleReg, job ? formatJobStatus(job) : t('issues.jobTransferred'))}
        onPress={job && (() => navigation.navigate('JobDetail', { jobId: job.id }, { pop: true }))}
      />
    </RowGroup>
  );
}
