import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import JobContactRow from '../../components/jobs/JobContactRow';
import { IconTile, ItemRow, RowGroup } from '../../components/ui';
import { joinDetails } from '../../utils/text';

/** Whom to call about an issue, and a link to its job. */
export default function IssueJob({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup>
      <JobContactRow job={job} />
      <ItemRow
        leading={<IconTile icon="cube-outline" />}
        title={job.ref}
        subtitle={joinDetails(job.vehicleReg, t(`jobs.status.${job.status}`))}
        onPress={() => navigation.navigate('JobDetail', { jobId: job.id }, { pop: true })}
      />
    </RowGroup>
  );
}
