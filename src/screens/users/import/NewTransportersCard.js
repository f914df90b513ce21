import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ListCard from '../../../components/ListCard';
import { Button, Column, GroupTitle, IconTile, ItemRow, Row, Sheet } from '../../../components/ui';
import TransporterOptions from '../../../components/users/TransporterOptions';
import { findTransporterByName } from '../../../domain/users';
import { useTransporters } from '../../../hooks/useUsers';
import { joinDetails } from '../../../utils/text';
import TransporterNameFields from '../transporters/TransporterNameFields';
import { useGrowingList } from './useGrowingList';

function TransporterChoiceSheet({ listedName, onChoose, onClose }) {
  const { t } = useTranslation();
  const transporters = useTransporters().items;
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { transporterName: listedName ?? '', registrationNo: '' },
  });

  const chooseNewTransporter = handleSubmit(({ transporterName: name, registrationNo }) => {
    if (findTransporterByName(transporters, name)) {
      setError('transporterName', { message: t('errors.transporter_exists') });
    } else {
      onChoose({ name, registrationNo });
    }
  });

  return (
    <Sheet title={t('users.invite.chooseTransporter')} onClose={onClose}>
      <TransporterNameFields control={control} />
      <Button icon="add" label={t('driverImport.transporters.addNew')} onPress={chooseNewTransporter} />
      {transporters?.length > 0 && (
        <>
          <GroupTitle>{t('driverImport.transporters.useExisting')}</GroupTitle>
          <TransporterOptions onSelect={onChoose} />
        </>
      )}
    </Sheet>
  );
}

function NewTransporterRow({ listedName, driverCount, choice, onChoose }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = listedName ?? t('driverImport.transporters.unnamed');
  const choiceKey = choice?.name === listedName ? 'added' : 'joins';

  function chooseInSheet(transporter) {
    setIsSheetOpen(false);
    onChoose(transporter);
  }

  return (
    <Row>
      <Column flex={1}>
        <ItemRow
          leading={
            <IconTile
              icon={choice ? 'checkmark' : 'business-outline'}
              tone={choice ? 'success' : 'warning'}
            />
          }
          title={name}
          subtitle={joinDetails(
            t('transporters.driverCount', { count: driverCount }),
            choice && t(`driverImport.transporters.${choiceKey}`, { name: choice.name }),
          )}
          onPress={() => setIsSheetOpen(true)}
        />
      </Column>
      {listedName && !choice && (
        <Button
          variant="secondary"
          size="pill"
          label={t('common.add')}
          aria-label={t('driverImport.transporters.add', { name })}
          onPress={() => onChoose({ name })}
        />
      )}
      {isSheetOpen && (
        <TransporterChoiceSheet
          listedName={listedName}
          onChoose={chooseInSheet}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

/**
 * The list's unknown transporter names. The choice for one is the `{ id, name }` of an existing transporter, or the
 * `{ name, registrationNo }` of a new one.
 */
export default function NewTransportersCard({ rowCountsByName, choicesByName, onChoose }) {
  const { t } = useTranslation();
  const list = useGrowingList([...rowCountsByName]);
  if (rowCountsByName.size === 0) return null;

  return (
    <ListCard
      title={t('driverImport.transporters.title')}
      list={list}
      renderRow={([name, driverCount]) => (
        <NewTransporterRow
          key={name ?? ''}
          listedName={name}
          driverCount={driverCount}
          choice={choicesByName.get(name)}
          onChoose={(choice) => onChoose(name, choice)}
        />
      )}
    />
  );
}
