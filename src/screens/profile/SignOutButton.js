import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Notice } from '../../components/ui';
import { useSignOut } from '../../hooks/useSession';
import { useUnsentWork } from '../../hooks/useUnsentWork';

export default function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { itemCount, positionCount } = useUnsentWork();
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);
  const buttonProps = { icon: 'log-out-outline', label: t('profile.signOut.action') };

  return (
    <>
      <Button
        {...buttonProps}
        variant="outline"
        size="medium"
        onPress={() => setIsConfirmationVisible(true)}
      />
      {isConfirmationVisible && (
        <ConfirmSheet
          title={t('profile.signOut.title')}
          message={t('profile.signOut.message')}
          confirmButton={{ ...buttonProps, variant: 'danger', onPress: signOut }}
          cancelLabel={t('profile.signOut.stay')}
          onClose={() => setIsConfirmationVisible(false)}
        >
          {itemCount > 0 && (
            <Notice tone="warning" text={t('profile.signOut.unsent', { count: itemCount })} />
          )}
          {positionCount > 0 && <Notice tone="warning" text={t('profile.signOut.unsentRoute')} />}
        </ConfirmSheet>
      )}
    </>
  );
}
