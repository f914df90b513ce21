import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../components/forms/FormTextField';
import { Button, ErrorNotice, Notice, Row } from '../../components/ui';
import { useIsShortWindow } from '../../components/ui/useIsShortWindow';
import { useDeviceInfo } from '../../hooks/useAdapters';
import { useRequestCode, useSessionState } from '../../hooks/useSession';
import { isClientError } from '../../utils/errors';
import { parsePhone } from '../../utils/phoneNumbers';
import AuthLayout from './AuthLayout';
import { getCountry } from './countries';
import CountryButton from './CountryButton';
import LanguageButton from './LanguageButton';

// After these the user may still have a code: from staff, or from an earlier or delayed SMS.
const UNSENT_CODE_ERRORS = ['sms_unavailable', 'rate_limited'];

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const deviceInfo = useDeviceInfo();
  const hasSessionExpired = useSessionState().hasExpired;
  const [country, setCountry] = useState(() => getCountry(deviceInfo.getCountry()));
  const { control, handleSubmit } = useForm({ defaultValues: { phone: '' } });
  const { mutate: requestCode, variables: requestedPhone, isPending, error } = useRequestCode();
  const isShortWindow = useIsShortWindow();
  const canRetry = error && !isClientError(error);

  const submitForm = handleSubmit((values) => {
    const phone = parsePhone(values.phone, country.code);
    requestCode(phone, { onSuccess: () => navigation.navigate('VerifyCode', { phone }) });
  });

  return (
    <AuthLayout
      title={t('auth.phone.title')}
      message={t('auth.phone.message')}
      footer={
        <>
          <Button
            label={t(canRetry ? 'common.retry' : 'auth.phone.submit')}
            isLoading={isPending}
            onPress={submitForm}
          />
          <LanguageButton />
        </>
      }
    >
      <Row align="flex-start">
        <CountryButton country={country} onChange={setCountry} />
        <FormTextField
          control={control}
          name="phone"
          label={t('forms.phone.label')}
          isLabelHidden
          placeholder={t('forms.phone.label')}
          requiredText={t('forms.phone.required')}
          validate={(text) => (parsePhone(text, country.code) ? undefined : t('forms.phone.invalid'))}
          textVariant={isShortWindow ? 'mono' : 'monoLarge'}
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={submitForm}
          style={{ flex: 1 }}
        />
      </Row>
      <ErrorNotice error={error} />
      {UNSENT_CODE_ERRORS.includes(error?.code) && (
        <Notice
          tone="info"
          icon="help-circle-outline"
          text={t('auth.code.staffHint')}
          action={{
            label: t('auth.code.haveCode'),
            onPress: () =>
              navigation.navigate('VerifyCode', { phone: requestedPhone, isSmsUnconfirmed: true }),
          }}
        />
      )}
      {hasSessionExpired && !error && <Notice tone="info" text={t('auth.sessionExpired')} />}
    </AuthLayout>
  );
}
