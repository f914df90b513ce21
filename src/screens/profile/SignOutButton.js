import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Notice } from '../../components/ui';
import { useSignOut } from '../../hooks/useSession';

export default function SignOutButton({ unsentCount }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const buttonProps = { icon: 'log-out-outline', label: t('profile.signOut.action') };

  return (
    <>
      <Button {...buttonProps} variant="outline" size="medium" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('profile.signOut.title')}
          message={t('profile.signOut.message')}
          confirmButton={{ ...buttonProps, variant: 'danger', onPress: signOut }}
          cancelLabel={t('profile.signOut.stay')}
          onClose={() => setIsConfirming(false)}
        >
          {unsentCount > 0 && (
            <Notice tone="warning" text={t('profile.signOut.unsent', { count: unsentCount })} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
