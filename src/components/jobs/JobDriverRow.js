import { hasInactiveDriver } from '../../domain/jobs';
import { spacing } from '../../theme/tokens';
import { joinDetails, preventLineBreaks } from '../../utils/text';
import { Avatar, Column, Row, Text } from '../ui';

/** The driver, transporter and vehicle on a job's card. */
export default function JobDriverRow({ job, trailing }) {
  return (
    <Row style={{ marginTop: spacing.xxs }}>
      <Avatar isSmall name={job.driverName} tone={hasInactiveDriver(job) ? 'neutral' : 'info'} />
      <Column flex={1}>
        <Text variant="control">{job.driverName}</Text>
        <Text variant="small" color="textMuted">
          {joinDetails(job.transporterName, preventLineBreaks(job.vehicleReg))}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
