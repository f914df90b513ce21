import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow, CountBadge, IconButton, Row } from '../../components/ui';
import { CONDITION_APPEARANCES } from '../../domain/map/vehicles';
import { useTheme } from '../../hooks/useTheme';
import { radii, shadows, spacing } from '../../theme/tokens';

const FILTERS = ['all', ...Object.keys(CONDITION_APPEARANCES)];

/** The search button, a chip for all vehicles, and one for each condition that some vehicle has. `counts` is by filter. */
function VehicleFilters({ filter, onChange, onSearch, ...counts }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const shownFilters = FILTERS.filter((name) => counts[name] > 0 || name === filter);

  return (
    <Row>
      <IconButton
        icon="search"
        label={t('map.vehicles.search')}
        onPress={onSearch}
        style={[styles.search, { backgroundColor: colors.surface, borderColor: colors.border }]}
      />
      <ChipRow
        label={t('map.vehicles.filterLabel')}
        style={styles.chipRow}
        contentContainerStyle={styles.chips}
      >
        {shownFilters.map((name) => (
          <Chip
            key={name}
            variant="filter"
            label={t(`map.vehicles.filter.${name}`, { count: counts[name] ?? 0 })}
            isSelected={name === filter}
            onPress={() => onChange(name)}
          >
            {name === 'issue' && <CountBadge count={counts.issue} />}
          </Chip>
        ))}
      </ChipRow>
    </Row>
  );
}

export default memo(VehicleFilters);

const styles = StyleSheet.create({
  chipRow: {
    flex: 1,
    marginRight: -spacing.lg,
    borderTopLeftRadius: radii.pill,
    borderBottomLeftRadius: radii.pill,
  },
  chips: { gap: spacing.sm, paddingRight: spacing.lg },
  search: { borderWidth: 1, boxShadow: shadows.floating },
});
