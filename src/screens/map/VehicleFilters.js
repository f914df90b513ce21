import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, CountBadge } from '../../components/ui';

/** A chip for all vehicles, and one for each condition that some vehicle has. */
function VehicleFilters({ filter, allCount, issueCount, lateCount, noSignalCount, onChange }) {
  const { t } = useTranslation();
  const counts = { all: allCount, issue: issueCount, late: lateCount, noSignal: noSignalCount };
  const shownFilters = Object.keys(counts).filter((name) => counts[name] > 0 || name === filter);

  return (
    <ChipRow label={t('map.vehicles.filterLabel')}>
      {shownFilters.map((name) => (
        <Chip
          key={name}
          variant="filter"
          label={t(`map.vehicles.filter.${name}`, { count: counts[name] })}
          isSelected={name === filter}
          onPress={() => onChange(name)}
        >
          {name === 'issue' && <CountBadge count={issueCount} />}
        </Chip>
      ))}
    </ChipRow>
  );
}

export default memo(VehicleFilters);
