import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipRow, Icon, Sheet } from '../../../components/ui';
import TransporterOptions from '../../../components/users/TransporterOptions';
import { useIsAdmin } from '../../../hooks/useSession';
import { formatPeriod } from '../../reports/reportPeriods';
import { useHasOrders } from '../useOrders';
import OrderFilterOptions from './OrderFilterOptions';
import PeriodFilterOptions from './PeriodFilterOptions';

const OPTIONS_BY_FILTER = {
  order: OrderFilterOptions,
  transporter: TransporterOptions,
  period: PeriodFilterOptions,
};

function formatFilterLabel(name, value) {
  return name === 'period' ? formatPeriod(value) : value.name;
}

/** A chip for each filter that the user has a use for. `filters` is a JobFilters. */
export default function JobFilterChips({ filters, hasPeriod = false, onChange }) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const hasOrders = useHasOrders();
  const [openName, setOpenName] = useState(null);
  const names = [
    (hasOrders || filters.order) && 'order',
    isAdmin && 'transporter',
    hasPeriod && 'period',
  ].filter(Boolean);
  const Options = OPTIONS_BY_FILTER[openName];
  if (names.length === 0) return null;

  function applyFilter(value) {
    onChange({ ...filters, [openName]: value });
    setOpenName(null);
  }

  return (
    <>
      <ChipRow role="toolbar" label={t('orders.filter.title')}>
        {names.map((name) => {
          const value = filters[name];
          const title = t(`orders.filter.${name}`);
          const label = value ? formatFilterLabel(name, value) : title;
          return (
            <Chip
              key={name}
              role="button"
              aria-checked={undefined}
              aria-label={value ? `${title}: ${label}` : title}
              variant="suggestion"
              label={label}
              isSelected={Boolean(value)}
              onPress={() => setOpenName(name)}
            >
              <Icon name="chevron-down" size={16} color={value ? 'info' : 'textMuted'} />
            </Chip>
          );
        })}
      </ChipRow>
      {openName && (
        <Sheet title={t(`orders.filter.${openName}`)} onClose={() => setOpenName(null)}>
          {filters[openName] && (
            <Button
              variant="secondary"
              size="medium"
              icon="close"
              label={t('orders.filter.clear')}
              onPress={() => applyFilter(undefined)}
            />
          )}
          <Options value={filters[openName]} onSelect={applyFilter} />
        </Sheet>
      )}
    </>
  );
}
