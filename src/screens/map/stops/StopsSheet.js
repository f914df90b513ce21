import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/forms/FormTextField';
import { ConfirmActions, Sheet } from '../../../components/ui';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { formatStopName } from '../../../domain/map/stops';
import { useFeedback } from '../../../hooks/useFeedback';
import { useCreateUsualStop, useDeleteUsualStop } from './useUsualStops';

function MarkStopForm({ stop, onDone, onCancel }) {
  const { t } = useTranslation();
  const mutation = useCreateUsualStop();
  const { control, handleSubmit } = useForm({ defaultValues: { name: formatStopName(stop) } });
  const submitForm = handleSubmit(({ name }) =>
    mutation.mutate(
      { name, lat: stop.lat, lng: stop.lng },
      { onSuccess: () => onDone(t('map.usualStops.marked')) },
    ),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('map.usualStops.name')}
        requiredText={t('map.usualStops.nameRequired')}
        maxLength={MAX_NAME_LENGTH}
        selectTextOnFocus
      />
      <ConfirmActions
        confirmButton={{
          icon: 'checkmark',
          label: t('map.usualStops.mark'),
          isLoading: mutation.isPending,
          onPress: submitForm,
        }}
        error={mutation.error}
        onCancel={onCancel}
      />
    </>
  );
}

function RemoveStopForm({ usualStop, onDone, onCancel }) {
  const { t } = useTranslation();
  const mutation = useDeleteUsualStop();

  return (
    <ConfirmActions
      confirmButton={{
        variant: 'danger',
        icon: 'trash-outline',
        label: t('map.usualStops.remove'),
        isLoading: mutation.isPending,
        onPress: () =>
          mutation.mutate(usualStop.id, { onSuccess: () => onDone(t('map.usualStops.removed')) }),
      }}
      error={mutation.error}
      onCancel={onCancel}
    />
  );
}

/**
 * Marks a stop as usual, or unmarks one that has a `usualStop`. It starts with `initialStop`, or with the list that
 * `renderList(selectStop)` returns.
 */
export default function StopsSheet({ title, message, initialStop, renderList, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const [stop, setStop] = useState(initialStop);
  if (!stop) {
    return (
      <Sheet title={title} message={message} onClose={onClose}>
        {renderList(setStop)}
      </Sheet>
    );
  }

  function finishEditing(text) {
    showSuccess(text);
    onClose();
  }

  const { usualStop } = stop;
  return (
    <Sheet
      title={
        usualStop ? t('map.usualStops.removeTitle', { name: usualStop.name }) : t('map.usualStops.markTitle')
      }
      message={t(usualStop ? 'map.usualStops.removeMessage' : 'map.usualStops.explanation')}
      onClose={onClose}
    >
      {usualStop ? (
        <RemoveStopForm usualStop={usualStop} onDone={finishEditing} onCancel={onClose} />
      ) : (
        <MarkStopForm stop={stop} onDone={finishEditing} onCancel={onClose} />
      )}
    </Sheet>
  );
}
