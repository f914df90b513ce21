import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { useFeedback } from '../../hooks/useFeedback';
import { useRequestCode } from '../../hooks/useSession';

// A new code replaces the old one, whose SMS may still be in transit.
const RESEND_DELAY_SECONDS = 30;

export default function ResendButton({ phone, onResent }) {
  const { t } = useTranslation();
  const { showSuccess, showError } = useFeedback();
  const { mutate: requestCode, isPending } = useRequestCode();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const intervalId = setInterval(() => setRemainingSeconds((seconds) => seconds - 1), 1000);
    return () => clearInterval(intervalId);
  }, [isWaiting]);

  function handleResent() {
    setRemainingSeconds(RESEND_DELAY_SECONDS);
    showSuccess(t('auth.code.resent'));
    onResent();
  }

  return (
    <Button
      variant={isWaiting ? 'quiet' : 'link'}
      size="inline"
      label={isWaiting ? t('auth.code.resendIn', { seconds: remainingSeconds }) : t('auth.code.resend')}
      disabled={isWaiting || isPending}
      onPress={() => requestCode(phone, { onSuccess: handleResent, onError: showError })}
    />
  );
}
