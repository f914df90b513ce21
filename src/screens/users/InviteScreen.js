import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ChoiceChips from '../../components/forms/ChoiceChips';
import OnlineFormScreen from '../../components/forms/OnlineFormScreen';
import { ConfirmSheet, GroupTitle, Text } from '../../components/ui';
import { findTransporterByName } from '../../domain/users';
import { useFeedback } from '../../hooks/useFeedback';
import { useCurrentUser } from '../../hooks/useSession';
import { useTransporters } from '../../hooks/useUsers';
import { spacing } from '../../theme/tokens';
import { formatPhone, parsePhone } from '../../utils/phoneNumbers';
import NameField from './NameField';
import { getPhoneErrorKey, showPhoneError } from './phoneErrors';
import PhoneField from './PhoneField';
import PhoneHolderNotice from './PhoneHolderNotice';
import SmsCheckbox from './SmsCheckbox';
import TransporterFields from './TransporterFields';
import { useCreateInvitation } from './useAccountActions';
import { useInvitationSms } from './useInvitationSms';

const INVITABLE_ROLES = ['driver', 'transporter', 'admin'];
const EMPTY_VALUES = {
  name: '',
  phone: '',
  transporterMode: null,
  transporter: null,
  transporterName: '',
  registrationNo: '',
  isSmsRequested: false,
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

/** Params: optionally `name`, `phone` and `role`, which only an admin can change. */
export default function InviteScreen({ route }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isAdmin = user.role === 'admin';
  const { showSuccess } = useFeedback();
  const composeInvitationSms = useInvitationSms();
  const { mutate: createInvitation, variables: sentInput, isPending, error } = useCreateInvitation();
  const transporters = useTransporters();
  const hasTransporters = transporters.items?.length !== 0;
  const [nameMatch, setNameMatch] = useState(null);
  const form = useForm({
    defaultValues: {
      ...EMPTY_VALUES,
      ...route.params,
      role: isAdmin ? (route.params?.role ?? 'transporter') : 'driver',
    },
  });
  const values = useWatch({ control: form.control });
  const { name, role } = values;
  const phone = parsePhone(values.phone, user.country);
  const transporterMode = getTransporterMode(user, values, hasTransporters);

  function sendInvitation(transporterInput, closeForm) {
    const input = {
      name,
      phone,
      role,
      ...transporterInput,
      isSmsRequested: values.isSmsRequested || undefined,
    };
    createInvitation(input, {
      onSuccess(invitation) {
        const smsAction = {
          label: t('users.invitation.tell'),
          onPress: () => composeInvitationSms(invitation),
        };
        showSuccess(
          t('users.invite.saved', { name: invitation.name }),
          input.isSmsRequested ? undefined : smsAction,
        );
        closeForm();
      },
      onError: (requestError) => showPhoneError(form, requestError),
    });
  }

  async function submitInvitation(validValues, closeForm) {
    const transporterInput = buildTransporterInput(validValues, transporterMode);
    // The API joins a known name to its transporter, which a colleague may have added since the form opened.
    const transporter =
      transporterMode === 'newTransporter' &&
      findTransporterByName((await transporters.refetch()).data, validValues.transporterName);
    if (transporter) setNameMatch({ transporter, closeForm });
    else sendInvitation(transporterInput, closeForm);
  }

  function joinMatchingTransporter() {
    setNameMatch(null);
    sendInvitation({ transporterId: nameMatch.transporter.id }, nameMatch.closeForm);
  }

  return (
    <OnlineFormScreen
      title={t(isAdmin ? 'users.invite.title' : 'users.invite.driverTitle')}
      subtitle={user.transporterName ?? user.organisationName}
      form={form}
      hasUnsavedInput={Boolean(name || values.phone || values.transporterName || values.registrationNo)}
      submitButton={{
        icon: 'person-add',
        label: t(`users.invite.submit.${role}`),
        isLoading: isPending || form.formState.isSubmitting,
      }}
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
      <PhoneField
        control={form.control}
        hint={phone ? t('users.invite.phoneHint', { phone: formatPhone(phone) }) : t('users.invite.codeHint')}
      />
      {error?.code === 'phone_in_use' && sentInput.phone === phone && (
        <PhoneHolderNotice invitation={sentInput} />
      )}
      {transporterMode && (
        <TransporterFields form={form} mode={transporterMode} canChangeMode={hasTransporters} />
      )}
      <SmsCheckbox
        isChecked={values.isSmsRequested}
        onChange={(isChecked) => form.setValue('isSmsRequested', isChecked)}
      />
      {nameMatch && (
        <ConfirmSheet
          icon="business-outline"
          tone="warning"
          title={t('users.invite.sameName.title', { name: nameMatch.transporter.name })}
          message={t('users.invite.sameName.message', { inviteeName: name })}
          confirmButton={{
            icon: 'person-add',
            label: t('users.invite.sameName.join'),
            onPress: joinMatchingTransporter,
          }}
          cancelLabel={t('users.invite.sameName.rename')}
          onClose={() => setNameMatch(null)}
        />
      )}
    </OnlineFormScreen>
  );
}

const styles = StyleSheet.create({
  roleHint: { marginBottom: spacing.sm },
});
