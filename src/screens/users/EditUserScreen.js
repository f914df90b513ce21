import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormDateField from '../../components/forms/FormDateField';
import FormTextField from '../../components/forms/FormTextField';
import OnlineFormScreen from '../../components/forms/OnlineFormScreen';
import { Notice } from '../../components/ui';
import EditConflictNotice from '../../components/users/EditConflictNotice';
import { useChangedFields } from '../../hooks/useChangedFields';
import { useFeedback } from '../../hooks/useFeedback';
import { useCurrentUser } from '../../hooks/useSession';
import { useEditUser } from '../../hooks/useUsers';
import { formatDate } from '../../utils/dates';
import { formatPhone, parsePhone } from '../../utils/phoneNumbers';
import { preventLineBreaks } from '../../utils/text';
import NameField from './NameField';
import { getPhoneErrorKey, showPhoneError } from './phoneErrors';
import PhoneField from './PhoneField';
import UserLoader from './UserLoader';

const MAX_LICENCE_NO_LENGTH = 40;

function DriverFields({ control, currentPhone }) {
  const { t } = useTranslation();
  const phone = parsePhone(useWatch({ control, name: 'phone' }), useCurrentUser().country);

  return (
    <>
      <PhoneField control={control} />
      {phone && phone !== currentPhone && (
        <Notice
          tone="warning"
          text={t('users.edit.phoneNotice', { phone: preventLineBreaks(formatPhone(phone)) })}
        />
      )}
      <FormTextField
        control={control}
        name="licenceNo"
        label={t('users.licenceNo')}
        maxLength={MAX_LICENCE_NO_LENGTH}
        textVariant="mono"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormDateField control={control} name="licenceExpiry" mode="date" label={t('users.licenceExpiry')} />
    </>
  );
}

function UserForm({ user }) {
  const { t } = useTranslation();
  const { country } = useCurrentUser();
  const { showSuccess } = useFeedback();
  const { mutate: editUser, isPending, error } = useEditUser(user.id);
  const { name, phone, licenceNo, licenceExpiry } = user;
  const { initialValues, conflictingFields, buildChanges } = useChangedFields(
    { name, phone, licenceNo, licenceExpiry },
    error,
  );
  const form = useForm({
    defaultValues: { name, phone: formatPhone(phone), licenceNo: licenceNo ?? '', licenceExpiry },
  });
  const savedFields = {
    name: [t('users.name'), name],
    phone: [t('forms.phone.label'), preventLineBreaks(formatPhone(phone))],
    licenceNo: [t('users.licenceNo'), licenceNo],
    licenceExpiry: [t('users.licenceExpiry'), licenceExpiry && formatDate(licenceExpiry)],
  };

  function submitChanges(values, closeForm) {
    editUser(buildChanges({ ...values, phone: parsePhone(values.phone, country) }), {
      onSuccess() {
        showSuccess(t('users.edit.saved'));
        closeForm();
      },
      onError: (requestError) => showPhoneError(form, requestError),
    });
  }

  return (
    <OnlineFormScreen
      title={t('users.edit.title')}
      subtitle={formatPhone(phone)}
      form={form}
      hasUnsavedInput={form.formState.isDirty}
      submitButton={{ label: t('users.edit.submit'), isLoading: isPending }}
      progress={<EditConflictNotice fields={conflictingFields.map((field) => savedFields[field])} />}
      error={conflictingFields.length > 0 || getPhoneErrorKey(error) ? null : error}
      onSubmit={submitChanges}
    >
      <NameField control={form.control} />
      {user.role === 'driver' && <DriverFields control={form.control} currentPhone={initialValues.phone} />}
    </OnlineFormScreen>
  );
}

/** Params: `userId`. */
export default function EditUserScreen({ route }) {
  return <UserLoader userId={route.params.userId}>{(user) => <UserForm user={user} />}</UserLoader>;
}
