import JobStatusChip from '../../../components/jobs/JobStatusChip';
import { Row, Text } from '../../../components/ui';

export default function JobCardHeader({ job, isOnFill = false }) {
  return (
    <Row canWrap>
      <Text variant="mono" color={isOnFill ? 'onFillMuted' : 'textMuted'} style={{ flexGrow: 1 }}>
        {job.ref}
      </Text>
      <JobStatusChip status={job.status} tone={isOnFill ? 'shaded' : undefined} />
    </Row>
  );
}
