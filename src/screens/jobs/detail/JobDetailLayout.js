import { ScrollView, StyleSheet, View } from 'react-native';
import PullToRefresh from '../../../components/PullToRefresh';
import Screen from '../../../components/Screen';
import StaleDataNotice from '../../../components/StaleDataNotice';
import StatusBanners from '../../../components/StatusBanners';
import { Column } from '../../../components/ui';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useJob } from '../../../hooks/useJob';
import { spacing } from '../../../theme/tokens';
import JobNotices from './JobNotices';
import JobSummary from './JobSummary';
import JobTopBar from './JobTopBar';

const BANNERS_CHILD_INDEX = 1;

/** The frame of Job detail for every role. `children` are its sections, below the job's notices. */
export default function JobDetailLayout({ job, headerAction, footer, children }) {
  const query = useJob(job.id);
  const paddingBottom = useBottomInset() + spacing.xs;

  return (
    <Screen header={<JobTopBar job={job} action={headerAction} />} banners={null} footer={footer}>
      {/* The summary scrolls away under the top bar, and the banners stop below it. */}
      <ScrollView
        stickyHeaderIndices={[BANNERS_CHILD_INDEX]}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      >
        <JobSummary job={job} />
        <View>
          <StatusBanners />
        </View>
        <Column gap="md" style={[styles.sections, { paddingBottom }]}>
          <StaleDataNotice query={query} />
          <JobNotices job={job} />
          {children}
        </Column>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { padding: spacing.lg },
});
