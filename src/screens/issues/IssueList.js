import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PagedList from '../../components/PagedList';
import { Chip, ChipRow, EmptyState, RowGroupSkeleton } from '../../components/ui';
import { useIssueList } from '../../hooks/useIssues';
import IssueCard from './IssueCard';

const STATUSES = ['unresolved', 'resolved'];

export default function IssueList() {
  const { t } = useTranslation();
  const [status, setStatus] = useState('unresolved');
  const list = useIssueList(status);

  const filters = (
    <ChipRow label={t('issues.filter.label')}>
      {STATUSES.map((value) => (
        <Chip
          key={value}
          variant="filter"
          label={t(`issues.filter.${value}`)}
          isSelected={value === status}
          onPress={() => setStatus(value)}
        />
      ))}
    </ChipRow>
  );

  return (
    <PagedList
      key={status}
      list={list}
      header={filters}
      renderItem={({ item }) => <IssueCard issue={item} />}
      skeleton={<RowGroupSkeleton rowCount={3} />}
      emptyState={
        <EmptyState
          icon="shield-checkmark-outline"
          tone="success"
          title={t(`issues.empty.${status}.title`)}
          message={t(`issues.empty.${status}.message`)}
        />
      }
    />
  );
}
