import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import SharingIndicator from '../../components/tracking/SharingIndicator';
import { Button, EmptyState, Row } from '../../components/ui';
import { findLeadingJob } from '../../domain/jobs';
import { useJob } from '../../hooks/useJob';
import { useJobSegment } from '../../hooks/useJobLists';
import { shadows } from '../../theme/tokens';
import JobMap from './JobMap';
import MapHeader from './MapHeader';
import MapPlaceholder from './MapPlaceholder';

function DriverJobMap({ listedJob }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobId = listedJob.id;
  const job = useJob(jobId).job ?? listedJob;

  const header = (
    <MapHeader>
      <Row style={styles.controls}>
        <SharingIndicator isFloating />
        <Button
          variant="danger"
          size="pill"
          icon="warning"
          label={t('map.driver.issue')}
          onPress={() => navigation.navigate('ReportIssue', { jobId })}
          style={styles.issueButton}
        />
      </Row>
    </MapHeader>
  );
  const openJobButton = (
    <Button
      icon="cube-outline"
      label={t('map.vehicles.openJob')}
      onPress={() => navigation.navigate('JobDetail', { jobId })}
    />
  );

  return <JobMap job={job} header={header} untrackedAction={openJobButton} />;
}

/** The job that the driver is working on or, with none, the next assigned one. */
export default function DriverMapScreen({ navigation }) {
  const { t } = useTranslation();
  const inProgress = useJobSegment('in_progress');
  const assigned = useJobSegment('assigned');
  if (!inProgress.items) return <MapPlaceholder error={inProgress.error} onRetry={inProgress.refetch} />;

  const job = findLeadingJob(inProgress.items) ?? assigned.items?.[0];
  if (job) return <DriverJobMap listedJob={job} />;
  if (!assigned.items) return <MapPlaceholder error={assigned.error} onRetry={assigned.refetch} />;

  const emptyState = (
    <EmptyState
      icon="map-outline"
      title={t('map.driver.emptyTitle')}
      message={t('map.driver.emptyMessage')}
      action={{
        icon: 'cube-outline',
        label: t('map.driver.seeJobs'),
        onPress: () => navigation.navigate('Jobs'),
      }}
    />
  );
  return <MapPlaceholder emptyState={emptyState} />;
}

const styles = StyleSheet.create({
  controls: { pointerEvents: 'box-none' },
  issueButton: { marginLeft: 'auto', boxShadow: shadows.floating },
});
