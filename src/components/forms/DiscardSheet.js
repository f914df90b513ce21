import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../ui';

const DISCARD_PROMPT = { textKey: 'forms.discard', icon: 'trash-outline', labelKey: 'common.discard' };
const UNCONFIRMED_PROMPT = {
  textKey: 'forms.unconfirmed',
  icon: 'close',
  labelKey: 'forms.unconfirmed.action',
};

/** Asks before a form's input is lost. `guard` comes from useDiscardGuard. */
export default function DiscardSheet({ guard }) {
  const { t } = useTranslation();
  if (!guard.isConfirmationVisible) return null;

  if (guard.isSaving) {
    return (
      <Sheet
        icon="cloud-upload-outline"
        title={t('forms.saving.title')}
        message={t('forms.saving.message')}
        onClose={guard.cancelExit}
      >
        <Button variant="secondary" label={t('common.understood')} onPress={guard.cancelExit} />
      </Sheet>
    );
  }

  const { textKey, icon, labelKey } = guard.isSaveUnconfirmed ? UNCONFIRMED_PROMPT : DISCARD_PROMPT;
  // A Sheet like the one above, because iOS cannot replace one sheet with another when the save fails.
  return (
    <Sheet title={t(`${textKey}.title`)} message={t(`${textKey}.message`)} onClose={guard.cancelExit}>
      <Button variant="danger" icon={icon} label={t(labelKey)} onPress={guard.confirmExit} />
      <Button
        variant="quiet"
        size="medium"
        label={t('forms.discard.keepEditing')}
        onPress={guard.cancelExit}
      />
    </Sheet>
  );
}
