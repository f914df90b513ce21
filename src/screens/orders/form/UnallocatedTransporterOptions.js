import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ListCard from '../../../components/ListCard';
import { IconTile, ItemRow } from '../../../components/ui';
import { findAllocation } from '../../../domain/orders';
import { useTransporters } from '../../../hooks/useUsers';

/** The transporters that the order form has no allocation for, for FormSelectField. */
export default function UnallocatedTransporterOptions({ onSelect }) {
  const { t } = useTranslation();
  const allocations = useWatch({ name: 'allocations' });
  const list = useTransporters();
  const items = list.items?.filter(({ id }) => !findAllocation({ allocations }, id));

  return (
    <ListCard
      list={{ ...list, items }}
      emptyText={t('orders.allocation.noTransporters')}
      renderRow={({ id, name }) => (
        <ItemRow
          key={id}
          leading={<IconTile icon="business-outline" />}
          title={name}
          onPress={() => onSelect({ id, name })}
        />
      )}
    />
  );
}
