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

// A shorter query matches only a driver or a whole job number.
const MIN_FULL_QUERY_LENGTH = 3;

export default function JobSearchScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const list = useJobSearch(searchText);
  const emptyReason = searchText.trim().length < MIN_FULL_QUERY_LENGTH ? 'tooShort' : 'noMatch';

  return (
    <Screen header={<NavigationBar title={t('dispatch.search.title')} />}>
      <ListToolbar>
        <SearchField
          autoFocus
          label={t('dispatch.search.label')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </ListToolbar>
      <PagedList
        list={list}
        renderItem={({ item }) => <JobCard job={item} />}
        skeleton={<JobListSkeleton />}
        emptyState={
          <EmptyState
            icon="search"
            title={t(`dispatch.search.${emptyReason}.title`)}
            message={t(`dispatch.search.${emptyReason}.message`)}
          />
        }
      />
    </Screen>
  );
}
