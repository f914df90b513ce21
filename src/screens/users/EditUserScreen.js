import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormDateField from '../../components/forms/FormDateField';
import FormTextField from '../../components/forms/FormTextField';
import OnlineFormScreen from '../../components/forms/OnlineFormScreen';
import { useFeedback } from '../../hooks/useFeedback';
import { useEditUser } from '../../hooks/useUsers';
import { formatPhone } from '../../utils/phoneNumbers';
import NameField from './NameField';
import UserLoader from './UserLoader';

const MAX_LICENCE_NO_LENGTH = 40;

function UserForm({ user }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { mutate: editUser, isPending, error } = useEditUser(user.id);
  const form = useForm({
    defaultValues: {
      name: user.name,
      licenceNo: user.licenceNo ?? '',
      licenceExpiry: user.licenceExpiry,
    },
  });
  const { control } = form;

  function submitChanges(changes, closeForm) {
    editUser(changes, {
      onSuccess() {
        showSuccess(t('users.edit.saved'));
        closeForm();
      },
    });
  }

  return (
    <OnlineFormScreen
      title={t('users.edit.title')}
      subtitle={formatPhone(user.phone)}
      form={form}
      hasUnsavedInput={form.formState.isDirty}
      submitButton={{ label: t('users.edit.submit'), isLoading: isPending }}
      error={error}
      onSubmit={submitChanges}
    >
      <NameField control={control} />
      {user.role === 'driver' && (
        <>
          <FormTextField
            control={control}
            name="licenceNo"
            label={t('users.licenceNo')}
            maxLength={MAX_LICENCE_NO_LENGTH}
            textVariant="mono"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormDateField
            control={control}
            name="licenceExpiry"
            mode="date"
            label={t('users.licenceExpiry')}
          />
        </>
      )}
    </OnlineFormScreen>
  );
}

/** Params: `userId`. */
export default function EditUserScreen({ route }) {
  return <UserLoader userId={route.params.userId}>{(user) => <UserForm user={user} />}</UserLoader>;
}
