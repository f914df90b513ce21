import { useTranslation } from 'react-i18next';
import { useTransporters } from '../../hooks/useUsers';
import ListCard from '../ListCard';
import { IconTile, ItemRow } from '../ui';

/** The organisation's transporters, for FormSelectField. */
export default function TransporterOptions({ onSelect }) {
  const { t } = useTranslation();
  const list = useTransporters();

  return (
    <ListCard
      list={list}
      emptyText={t('forms.noOptions')}
      renderRow={({ id, name, registrationNo }) => (
        <ItemRow
          key={id}
          leading={<IconTile icon="business-outline" />}
          title={name}
          subtitle={registrationNo}
          onPress={() => onSelect({ id, name })}
        />
      )}
    />
  );
}
