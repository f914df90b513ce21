import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormDateField from '../../components/forms/FormDateField';
import FormTextField from '../../components/forms/FormTextField';
import OnlineFormScreen from '../../components/forms/OnlineFormScreen';
import { useFeedback } from '../../hooks/useFeedback';
import { useEditUser } from '../../hooks/usePeople';
import { formatPhone } from '../../utils/phoneNumbers';
import NameField from './NameField';
import PersonLoader from './PersonLoader';

const MAX_LICENCE_NO_LENGTH = 40;

function PersonForm({ person }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { mutate: editUser, isPending, error } = useEditUser(person.id);
  const form = useForm({
    defaultValues: {
      name: person.name,
      licenceNo: person.licenceNo ?? '',
      licenceExpiry: person.licenceExpiry,
    },
  });
  const { control } = form;

  function submitChanges(changes, closeForm) {
    editUser(changes, {
      onSuccess() {
        showSuccess(t('people.edit.saved'));
        closeForm();
      },
    });
  }

  return (
    <OnlineFormScreen
      title={t('people.edit.title')}
      subtitle={formatPhone(person.phone)}
      form={form}
      hasUnsavedInput={form.formState.isDirty}
      submitButton={{ label: t('people.edit.submit'), isLoading: isPending }}
      error={error}
      onSubmit={submitChanges}
    >
      <NameField control={control} />
      {person.role === 'driver' && (
        <>
          <FormTextField
            control={control}
            name="licenceNo"
            label={t('people.licenceNo')}
            maxLength={MAX_LICENCE_NO_LENGTH}
            textVariant="mono"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormDateField
            control={control}
            name="licenceExpiry"
            mode="date"
            label={t('people.licenceExpiry')}
          />
        </>
      )}
    </OnlineFormScreen>
  );
}

/** Params: `userId`. */
export default function EditPersonScreen({ route }) {
  return (
    <PersonLoader userId={route.params.userId}>{(person) => <PersonForm person={person} />}</PersonLoader>
  );
}
