import { StyleSheet } from 'react-native';
import JobProgress from '../../../components/jobs/JobProgress';
import RouteTitle from '../../../components/jobs/RouteTitle';
import { GradientPanel, Row, Text } from '../../../components/ui';
import { getLoadWeightT, isDelivered } from '../../../domain/jobs';
import { formatJobStatus } from '../../../domain/jobText';
import { formatWeight } from '../../../domain/weights';
import { spacing } from '../../../theme/tokens';
import { joinDetails, preventLineBreaks } from '../../../utils/text';

export default function JobSummary({ job }) {
  return (
    <GradientPanel style={styles.panel}>
      <RouteTitle job={job} variant="heading" color="onFill" />
      <JobProgress status={isDelivered(job) ? 'delivered' : job.status} isOnFill />
      <Row justify="space-between" canWrap>
        <Text testID="job-status" variant="bodyStrong" color="onFill">
          {formatJobStatus(job)}
        </Text>
        <Text variant="small" color="onFillMuted">
          {joinDetails(
            job.cargo,
            ...[formatWeight(getLoadWeightT(job)), job.vehicleReg].map(preventLineBreaks),
          )}
        </Text>
      </Row>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
