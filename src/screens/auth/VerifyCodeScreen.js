import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, TextField } from '../../components/ui';
import { useVerifyCode } from '../../hooks/useSession';
import { getErrorText, isClientError } from '../../utils/errors';
import { formatPhone } from '../../utils/phoneNumbers';
import { normalizeDigits } from '../../utils/text';
import AuthLayout from './AuthLayout';
import ResendButton from './ResendButton';

const CODE_LENGTH = 6;

export default function VerifyCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { phone } = route.params;
  const [code, setCode] = useState('');
  const { mutate: verifyCode, reset: clearError, isPending, error } = useVerifyCode();
  const canRetry = error && !isClientError(error);

  function changeCode(text) {
    const digits = normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (isPending || digits === code) return;
    setCode(digits);
    clearError();
    if (digits.length === CODE_LENGTH) verifyCode({ phone, code: digits });
  }

  return (
    <AuthLayout
      title={t('auth.code.title')}
      message={t('auth.code.message', { phone: formatPhone(phone) })}
      footer={
        <Button
          label={t(canRetry ? 'common.retry' : 'auth.code.submit')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={isPending}
          onPress={() => verifyCode({ phone, code })}
        />
      }
    >
      <TextField
        label={t('auth.code.label')}
        value={code}
        onChangeText={changeCode}
        errorText={error ? getErrorText(error) : undefined}
        textVariant="monoDisplay"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Row justify="space-between" canWrap>
        <Button
          variant="link"
          size="inline"
          label={t('auth.code.changeNumber')}
          onPress={() => navigation.goBack()}
        />
        <ResendButton phone={phone} onResent={() => changeCode('')} />
      </Row>
    </AuthLayout>
  );
}
