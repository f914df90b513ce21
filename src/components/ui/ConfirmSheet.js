import { useTranslation } from 'react-i18next';
import Button from './Button';
import ErrorNotice from './ErrorNotice';
import Sheet from './Sheet';

/**
 * A Sheet that ends in a main button and a way out. `confirmButton` holds Button props. While that button is
 * loading the sheet stays open, because closing it would not stop the action.
 *
 *   <ConfirmSheet title="Sign out?" confirmButton={{ label: 'Sign out', variant: 'danger', onPress }} onClose={close} />
 */
export default function ConfirmSheet({
  confirmButton,
  cancelLabel,
  error,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();

  function closeUnlessLoading() {
    if (!confirmButton.isLoading) onClose();
  }

  return (
    <Sheet {...sheetProps} onClose={closeUnlessLoading}>
      {children}
      <ErrorNotice error={error} />
      <Button {...confirmButton} />
      <Button
        variant="quiet"
        size="medium"
        label={cancelLabel ?? t('common.notNow')}
        isDisabled={confirmButton.isLoading}
        onPress={onClose}
      />
    </Sheet>
  );
}
