import { useTranslation } from 'react-i18next';
import JobCard from '../../components/jobs/JobCard';
import JobListSkeleton from '../../components/jobs/JobListSkeleton';
import NavigationBar from '../../components/NavigationBar';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { EmptyState } from '../../components/ui';
import { formatPeriod } from './reportPeriods';
import { useDeliveryGroup } from './useDeliveries';

/** Params: `period` and `group`, a DeliveryGroup. */
export default function DeliveryGroupScreen({ route }) {
  const { t } = useTranslation();
  const { period, group } = route.params;
  const list = useDeliveryGroup(period, group);

  return (
    <Screen
      header={<NavigationBar title={t(`reports.group.${group}.title`)} subtitle={formatPeriod(period)} />}
    >
      <PagedList
        list={list}
        renderItem={({ item }) => <JobCard job={item} />}
        skeleton={<JobListSkeleton />}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('reports.groupEmpty.title')}
            message={t('reports.groupEmpty.message')}
          />
        }
      />
    </Screen>
  );
}
