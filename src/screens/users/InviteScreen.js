import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ChoiceChips from '../../components/forms/ChoiceChips';
import FormTextField from '../../components/forms/FormTextField';
import OnlineFormScreen from '../../components/forms/OnlineFormScreen';
import { GroupTitle, Text } from '../../components/ui';
import { useFeedback } from '../../hooks/useFeedback';
import { useCurrentUser } from '../../hooks/useSession';
import { useCreateInvitation, useTransporters } from '../../hooks/useUsers';
import { spacing } from '../../theme/tokens';
import { formatPhone, parsePhone } from '../../utils/phoneNumbers';
import NameField from './NameField';
import TransporterFields from './TransporterFields';
import { useInvitationSms } from './useInvitationSms';

const INVITABLE_ROLES = ['driver', 'transporter', 'admin'];
const EMPTY_VALUES = {
  name: '',
  phone: '',
  transporterMode: null,
  transporter: null,
  transporterName: '',
  registrationNo: '',
};

/** Null when the invitation names no transporter: an admin has none, and a transporter invites to their own. */
function getTransporterMode(user, { role, transporterMode }, hasTransporters) {
  if (user.role !== 'admin' || role === 'admin') return null;
  if (!hasTransporters) return 'newTransporter';
  return transporterMode ?? (role === 'transporter' ? 'newTransporter' : 'existingTransporter');
}

function buildTransporterInput({ transporter, transporterName, registrationNo }, transporterMode) {
  if (!transporterMode) return {};
  return transporterMode === 'newTransporter'
    ? { transporterName, registrationNo }
    : { transporterId: transporter.id };
}

/** The text key for an API error about the phone, otherwise null. The API's check is stricter than `parsePhone`. */
function getPhoneErrorKey(error) {
  if (error?.code === 'phone_in_use') return 'errors.phone_in_use';
  return error?.fieldErrors?.some(({ path }) => path === 'phone') ? 'forms.phone.invalid' : null;
}

/** Params: optionally `role`, which only an admin can change. */
export default function InviteScreen({ route }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isAdmin = user.role === 'admin';
  const { showSuccess } = useFeedback();
  const composeInvitationSms = useInvitationSms();
  const { mutate: createInvitation, isPending, error } = useCreateInvitation();
  const hasTransporters = useTransporters().items?.length !== 0;
  const form = useForm({
    defaultValues: { ...EMPTY_VALUES, role: isAdmin ? (route.params?.role ?? 'transporter') : 'driver' },
  });
  const values = useWatch({ control: form.control });
  const { name, role } = values;
  const phone = parsePhone(values.phone, user.country);
  const transporterMode = getTransporterMode(user, values, hasTransporters);

  function submitInvitation(validValues, closeForm) {
    const input = { name, phone, role, ...buildTransporterInput(validValues, transporterMode) };
    createInvitation(input, {
      onSuccess(invitation) {
        showSuccess(t('users.invite.saved', { name: invitation.name }), {
          label: t('users.invitation.tell'),
          onPress: () => composeInvitationSms(invitation),
        });
        closeForm();
      },
      onError(requestError) {
        const errorKey = getPhoneErrorKey(requestError);
        if (errorKey) form.setError('phone', { message: t(errorKey) }, { shouldFocus: true });
      },
    });
  }

  return (
    <OnlineFormScreen
      title={t(isAdmin ? 'users.invite.title' : 'users.invite.driverTitle')}
      subtitle={user.transporterName ?? user.organisationName}
      form={form}
      hasUnsavedInput={Boolean(name || values.phone || values.transporterName || values.registrationNo)}
      submitButton={{ icon: 'person-add', label: t(`users.invite.submit.${role}`), isLoading: isPending }}
      error={getPhoneErrorKey(error) ? null : error}
      onSubmit={submitInvitation}
    >
      {isAdmin && (
        <>
          <GroupTitle>{t('users.invite.role')}</GroupTitle>
          <ChoiceChips
            label={t('users.invite.role')}
            values={INVITABLE_ROLES}
            getLabel={(option) => t(`roles.${option}`)}
            value={role}
            onChange={(newRole) => form.setValue('role', newRole)}
          />
          <Text variant="small" color="textMuted" style={styles.roleHint}>
            {t(`users.invite.roleHint.${role}`)}
          </Text>
          <GroupTitle>{t('users.invite.user')}</GroupTitle>
        </>
      )}
      <NameField control={form.control} />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('forms.phone.label')}
        hint={phone ? t('users.invite.phoneHint', { phone: formatPhone(phone) }) : t('users.invite.codeHint')}
        requiredText={t('forms.phone.required')}
        validate={(text) => (parsePhone(text, user.country) ? undefined : t('forms.phone.invalid'))}
        textVariant="mono"
        inputMode="tel"
      />
      {transporterMode && (
        <TransporterFields form={form} mode={transporterMode} canChangeMode={hasTransporters} />
      )}
    </OnlineFormScreen>
  );
}

const styles = StyleSheet.create({
  roleHint: { marginBottom: spacing.sm },
});
