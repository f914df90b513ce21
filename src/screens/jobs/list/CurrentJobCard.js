import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import JobCardHeader from '../../../components/jobs/JobCardHeader';
import JobProgress from '../../../components/jobs/JobProgress';
import JobWarnings from '../../../components/jobs/JobWarnings';
import RouteTitle from '../../../components/jobs/RouteTitle';
import TripFigures from '../../../components/map/TripFigures';
import { Column, Figure, GradientPanel, Text, Touchable } from '../../../components/ui';
import { formatPickup } from '../../../domain/jobText';
import { formatWeight } from '../../../domain/weights';
import { useLiveJob } from '../../../hooks/useLiveJob';
import { radii, shadows, spacing } from '../../../theme/tokens';
import { joinDetails } from '../../../utils/text';
import NextStepButton from '../steps/NextStepButton';

/** The job that the driver is working on, with its next step. */
export default function CurrentJobCard({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const liveJob = useLiveJob(job);

  return (
    <GradientPanel style={styles.card}>
      <Touchable onPress={() => navigation.navigate('JobDetail', { jobId: job.id })} style={styles.summary}>
        <JobCardHeader job={job} isOnFill />
        <Column>
          <RouteTitle job={job} variant="heading" color="onFill" />
          <Text variant="small" color="onFillMuted" numberOfLines={2}>
            {joinDetails(formatPickup(job), job.cargo)}
          </Text>
        </Column>
        <JobProgress status={job.status} isOnFill />
        <TripFigures job={liveJob} color="onFill">
          <Figure
            color="onFill"
            label={t('jobs.load')}
            value={formatWeight(job.loadedWeightT ?? job.plannedWeightT)}
          />
        </TripFigures>
        <JobWarnings job={job} />
      </Touchable>
      <NextStepButton key={job.id} jobId={job.id} variant="inverse" />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.card + spacing.xs,
    boxShadow: shadows.primary,
  },
  summary: { gap: spacing.md },
});
