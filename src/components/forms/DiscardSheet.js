import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ui';

/** Asks before a form's input is lost. `guard` comes from useDiscardGuard. */
export default function DiscardSheet({ guard }) {
  const { t } = useTranslation();
  if (!guard.isConfirmationVisible) return null;

  return (
    <ConfirmSheet
      title={t('forms.discard.title')}
      message={t('forms.discard.message')}
      confirmButton={{
        variant: 'danger',
        icon: 'trash-outline',
        label: t('common.discard'),
        onPress: guard.confirmExit,
      }}
      cancelLabel={t('forms.discard.keepEditing')}
      onClose={guard.cancelExit}
    />
  );
}
