import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ChoiceChips from '../../components/forms/ChoiceChips';
import FormTextField from '../../components/forms/FormTextField';
import OnlineFormScreen from '../../components/forms/OnlineFormScreen';
import { GroupTitle, Text } from '../../components/ui';
import { useFeedback } from '../../hooks/useFeedback';
import { useCreateInvitation, useTransporters } from '../../hooks/usePeople';
import { useCurrentUser } from '../../hooks/useSession';
import { spacing } from '../../theme/tokens';
import { formatPhone, parsePhone } from '../../utils/phoneNumbers';
import CompanyFields from './CompanyFields';
import NameField from './NameField';
import { useInvitationSms } from './useInvitationSms';

const INVITABLE_ROLES = ['driver', 'transporter', 'admin'];
const EMPTY_VALUES = {
  name: '',
  phone: '',
  companyMode: null,
  company: null,
  transporterName: '',
  registrationNo: '',
};

/** Null when the invitation names no company: an admin has none, and a transporter invites to their own. */
function getCompanyMode(user, { role, companyMode }, hasCompanies) {
  if (user.role !== 'admin' || role === 'admin') return null;
  if (!hasCompanies) return 'newCompany';
  return companyMode ?? (role === 'transporter' ? 'newCompany' : 'existingCompany');
}

function buildCompanyInput({ company, transporterName, registrationNo }, companyMode) {
  if (!companyMode) return {};
  return companyMode === 'newCompany' ? { transporterName, registrationNo } : { transporterId: company.id };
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
  const hasCompanies = useTransporters().items?.length !== 0;
  const form = useForm({
    defaultValues: { ...EMPTY_VALUES, role: isAdmin ? (route.params?.role ?? 'transporter') : 'driver' },
  });
  const values = useWatch({ control: form.control });
  const { name, role } = values;
  const phone = parsePhone(values.phone, user.country);
  const companyMode = getCompanyMode(user, values, hasCompanies);

  function submitInvitation(validValues, closeForm) {
    const input = { name, phone, role, ...buildCompanyInput(validValues, companyMode) };
    createInvitation(input, {
      onSuccess(invitation) {
        showSuccess(t('people.invite.saved', { name: invitation.name }), {
          label: t('people.invitation.tell'),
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
      title={t(isAdmin ? 'people.invite.title' : 'people.invite.driverTitle')}
      subtitle={user.transporterName ?? user.organisationName}
      form={form}
      hasUnsavedInput={Boolean(name || values.phone || values.transporterName || values.registrationNo)}
      submitButton={{ icon: 'person-add', label: t(`people.invite.submit.${role}`), isLoading: isPending }}
      error={getPhoneErrorKey(error) ? null : error}
      onSubmit={submitInvitation}
    >
      {isAdmin && (
        <>
          <GroupTitle>{t('people.invite.role')}</GroupTitle>
          <ChoiceChips
            label={t('people.invite.role')}
            values={INVITABLE_ROLES}
            getLabel={(option) => t(`roles.${option}`)}
            value={role}
            onChange={(newRole) => form.setValue('role', newRole)}
          />
          <Text variant="small" color="textMuted" style={styles.roleHint}>
            {t(`people.invite.roleHint.${role}`)}
          </Text>
          <GroupTitle>{t('people.invite.person')}</GroupTitle>
        </>
      )}
      <NameField control={form.control} />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('forms.phone.label')}
        hint={
          phone ? t('people.invite.phoneHint', { phone: formatPhone(phone) }) : t('people.invite.codeHint')
        }
        requiredText={t('forms.phone.required')}
        validate={(text) => (parsePhone(text, user.country) ? undefined : t('forms.phone.invalid'))}
        textVariant="mono"
        inputMode="tel"
      />
      {companyMode && <CompanyFields form={form} mode={companyMode} canChangeMode={hasCompanies} />}
    </OnlineFormScreen>
  );
}

const styles = StyleSheet.create({
  roleHint: { marginBottom: spacing.sm },
});
