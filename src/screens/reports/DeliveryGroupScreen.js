import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import JobCard from '../../components/jobs/JobCard';
import JobListSkeleton from '../../components/jobs/JobListSkeleton';
import ListToolbar from '../../components/ListToolbar';
import NavigationBar from '../../components/NavigationBar';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { EmptyState, SearchField } from '../../components/ui';
import { joinDetails } from '../../utils/text';
import { toFilterParams } from '../orders/filters/jobFilters';
import { formatPeriod } from './reportPeriods';
import { useDeliveries } from './useDeliveries';

/** Params: `period`, and optionally `group`, a DeliveryGroup, and `filters`, a JobFilters. */
export default function DeliveryGroupScreen({ route }) {
  const { t } = useTranslation();
  const { period, group, filters = {} } = route.params;
  const [searchText, setSearchText] = useState('');
  const list = useDeliveries({ ...toFilterParams({ ...filters, period }), group }, searchText);
  const partyName = (filters.driver ?? filters.transporter)?.name;

  const header = (
    <NavigationBar
      title={group ? t(`reports.group.${group}.title`) : (partyName ?? t('reports.deliveredLoads'))}
      subtitle={joinDetails(formatPeriod(period), filters.order?.name, group && partyName)}
    />
  );
  const emptyState =
    group && !searchText.trim() ? (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title={t('reports.groupEmpty.title')}
        message={t('reports.groupEmpty.message')}
      />
    ) : (
      <EmptyState icon="search" title={t('reports.noMatch.title')} message={t('reports.noMatch.message')} />
    );

  return (
    <Screen header={header}>
      <ListToolbar>
        <SearchField label={t('dispatch.search.label')} value={searchText} onChangeText={setSearchText} />
      </ListToolbar>
      <PagedList
        list={list}
        renderItem={({ item }) => <JobCard job={item} />}
        skeleton={<JobListSkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
