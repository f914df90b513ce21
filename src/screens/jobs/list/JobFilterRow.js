import { useTranslation } from 'react-i18next';
import ListToolbar from '../../../components/ListToolbar';
import { Chip, ChipRow, CountBadge } from '../../../components/ui';
import { JOB_FILTERS } from '../../../domain/jobs';

/** `{ name, count }` for each filter that matches a job, and for `selectedFilter` even when it matches none. */
export function listOfferedFilters(filterCounts, selectedFilter) {
  return JOB_FILTERS.map((name) => ({ name, count: filterCounts?.[name] ?? 0 })).filter(
    ({ name, count }) => count > 0 || name === selectedFilter,
  );
}

export default function JobFilterRow({ filters, value, onChange }) {
  const { t } = useTranslation();

  return (
    <ListToolbar>
      <ChipRow label={t('dispatch.filter.title')}>
        <Chip
          variant="filter"
          label={t('dispatch.filter.all')}
          isSelected={!value}
          onPress={() => onChange(undefined)}
        />
        {filters.map(({ name, count }) => {
          const label = t(`dispatch.filter.${name}`);
          const labelWithCount = `${label} ${count}`;
          const isUrgent = name === 'problems';
          return (
            <Chip
              key={name}
              variant="filter"
              label={isUrgent ? label : labelWithCount}
              aria-label={labelWithCount}
              isSelected={name === value}
              onPress={() => onChange(name)}
            >
              {isUrgent && <CountBadge count={count} />}
            </Chip>
          );
        })}
      </ChipRow>
    </ListToolbar>
  );
}
