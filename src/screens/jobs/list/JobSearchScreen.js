import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import JobCard from '../../../components/jobs/JobCard';
import JobListSkeleton from '../../../components/jobs/JobListSkeleton';
import ListToolbar from '../../../components/ListToolbar';
import NavigationBar from '../../../components/NavigationBar';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import { EmptyState, SearchField } from '../../../components/ui';
import { useJobSearch } from '../../../hooks/useJobLists';
import JobFilterChips from '../../orders/filters/JobFilterChips';
import { toFilterParams } from '../../orders/filters/jobFilters';

// A shorter query matches only a driver or a whole job number.
const MIN_FULL_QUERY_LENGTH = 3;

function getEmptyTextKey(searchText, filters) {
  if (Object.values(filters).some(Boolean)) return 'orders.filter.noMatch';
  return searchText.trim().length < MIN_FULL_QUERY_LENGTH
    ? 'dispatch.search.tooShort'
    : 'dispatch.search.noMatch';
}

/** Optional param: `filters`, the JobFilters to start from. */
export default function JobSearchScreen({ route }) {
  const { t } = useTranslation();
  const initialFilters = route.params?.filters;
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(initialFilters ?? {});
  const list = useJobSearch(searchText, toFilterParams(filters));
  const emptyTextKey = getEmptyTextKey(searchText, filters);

  return (
    <Screen header={<NavigationBar title={t(initialFilters ? 'orders.loads' : 'dispatch.search.title')} />}>
      <ListToolbar>
        <SearchField
          autoFocus={!initialFilters}
          label={t('dispatch.search.label')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <JobFilterChips hasPeriod filters={filters} onChange={setFilters} />
      </ListToolbar>
      <PagedList
        list={list}
        renderItem={({ item }) => <JobCard job={item} />}
        skeleton={<JobListSkeleton />}
        emptyState={
          <EmptyState
            icon="search"
            title={t(`${emptyTextKey}.title`)}
            message={t(`${emptyTextKey}.message`)}
          />
        }
      />
    </Screen>
  );
}
