import { useTranslation } from 'react-i18next';
import JobCard from '../../../components/jobs/JobCard';
import JobListSkeleton from '../../../components/jobs/JobListSkeleton';
import NavigationBar from '../../../components/NavigationBar';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import { EmptyState, Notice } from '../../../components/ui';
import { useExcludedJobs } from './useStatements';

/** The loads that a draft leaves out. Params: `transporterId`, `transporterName`, `endDate` and `reason`. */
export default function ExcludedLoadsScreen({ route }) {
  const { t } = useTranslation();
  const { transporterName, ...criteria } = route.params;
  const list = useExcludedJobs(criteria);
  const textKey = `statements.reason.${criteria.reason}`;

  return (
    <Screen header={<NavigationBar title={t(`${textKey}.title`)} subtitle={transporterName} />}>
      <PagedList
        list={list}
        header={list.items?.length > 0 && <Notice tone="info" text={t(`${textKey}.remedy`)} />}
        renderItem={({ item }) => <JobCard job={item} />}
        skeleton={<JobListSkeleton />}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('reports.groupEmpty.title')}
            message={t('statements.noneExcluded')}
          />
        }
      />
    </Screen>
  );
}
