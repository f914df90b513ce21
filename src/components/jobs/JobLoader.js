import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useJob } from '../../hooks/useJob';
import NavigationBar from '../NavigationBar';
import Screen from '../Screen';
import ScrollBody from '../ScrollBody';
import { EmptyState, ErrorState, RowGroupSkeleton } from '../ui';

/**
 * Renders `children(job, query)` once the job is available, and until then a screen that says why it is not.
 *
 *   <JobLoader jobId={jobId} title="Job chat">{(job) => <ChatThread job={job} />}</JobLoader>
 */
export default function JobLoader({
  jobId,
  title,
  skeleton = <RowGroupSkeleton />,
  unavailableScreen,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useJob(jobId);
  const { job, error, refetch } = query;
  if (job) return children(job, query);

  const isUnavailable = error?.code === 'not_found';
  if (isUnavailable && unavailableScreen) return unavailableScreen;
  return (
    <Screen header={<NavigationBar title={title} />}>
      <ScrollBody>
        {!error && skeleton}
        {error && !isUnavailable && <ErrorState error={error} onRetry={refetch} />}
        {isUnavailable && (
          <EmptyState
            icon="swap-horizontal"
            tone="neutral"
            title={t('jobs.unavailable.title')}
            message={t('jobs.unavailable.message')}
            action={{
              icon: 'cube-outline',
              label: t('jobs.backToJobs'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Jobs' }),
            }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
