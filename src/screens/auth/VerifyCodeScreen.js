import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row } from '../../components/ui';
import { useVerifyCode } from '../../hooks/useSession';
import { getErrorText, isClientError } from '../../utils/errors';
import { formatPhone } from '../../utils/phoneNumbers';
import { normalizeDigits, preventLineBreaks } from '../../utils/text';
import AuthLayout from './AuthLayout';
import CodeInput from './CodeInput';
import ResendButton from './ResendButton';

const CODE_LENGTH = 6;

export default function VerifyCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { phone, isSmsUnconfirmed } = route.params;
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
      isBrandCompact
      title={t('auth.code.title')}
      message={t(isSmsUnconfirmed ? 'auth.code.unsentMessage' : 'auth.code.message', {
        phone: preventLineBreaks(formatPhone(phone)),
      })}
      footer={
        <Button
          label={t(canRetry ? 'common.retry' : 'auth.code.submit')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={isPending}
          onPress={() => verifyCode({ phone, code })}
        />
      }
    >
      <CodeInput
        code={code}
        length={CODE_LENGTH}
        errorText={error ? getErrorText(error) : undefined}
        onChange={changeCode}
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
      <Notice tone="info" icon="help-circle-outline" text={t('auth.code.staffHint')} />
    </AuthLayout>
  );
}
