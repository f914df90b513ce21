import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import OnlineFormScreen from '../../../components/forms/OnlineFormScreen';
import { Button, ConfirmSheet } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { useDeleteTransporter, useEditTransporter } from '../useAccountActions';
import TransporterNameFields from './TransporterNameFields';

function RemoveTransporterButton({ transporter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteTransporter(transporter.id);
  const buttonProps = { icon: 'trash-outline', label: t('transporters.remove.action') };

  function handleRemoved() {
    showSuccess(t('transporters.remove.saved'));
    setIsConfirming(false);
    navigation.goBack();
  }

  return (
    <>
      <Button
        {...buttonProps}
        variant="dangerSecondary"
        size="medium"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('transporters.remove.title', { name: transporter.name })}
          message={t('transporters.remove.message')}
          confirmButton={{
            ...buttonProps,
            variant: 'danger',
            isLoading: deletion.isPending,
            onPress: () => deletion.mutate(undefined, { onSuccess: handleRemoved }),
          }}
          cancelLabel={t('transporters.remove.keep')}
          error={deletion.error}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Params: `transporter`, a row of the list. */
export default function EditTransporterScreen({ route }) {
  const { t } = useTranslation();
  const { transporter } = route.params;
  const { showSuccess } = useFeedback();
  const { mutate: editTransporter, isPending, error } = useEditTransporter(transporter.id);
  const form = useForm({
    defaultValues: { transporterName: transporter.name, registrationNo: transporter.registrationNo },
  });
  const { isDirty, dirtyFields } = form.formState;
  const hasDriversOrInvitations = transporter.driverCount + transporter.invitationCount > 0;

  function submitChanges({ transporterName, registrationNo }, closeForm) {
    const changes = {
      ...(dirtyFields.transporterName && { name: transporterName }),
      ...(dirtyFields.registrationNo && { registrationNo }),
    };
    editTransporter(changes, {
      onSuccess() {
        showSuccess(t('transporters.saved'));
        closeForm();
      },
    });
  }

  return (
    <OnlineFormScreen
      title={t('transporters.edit')}
      subtitle={transporter.name}
      form={form}
      hasUnsavedInput={isDirty}
      submitButton={{ label: t('users.edit.submit'), isLoading: isPending }}
      error={error}
      onSubmit={submitChanges}
    >
      <TransporterNameFields control={form.control} />
      {!hasDriversOrInvitations && !isDirty && <RemoveTransporterButton transporter={transporter} />}
    </OnlineFormScreen>
  );
}
