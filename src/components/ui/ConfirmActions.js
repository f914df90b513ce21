import { useTranslation } from 'react-i18next';
import { useSheetLock } from '../../hooks/useSheetLock';
import Button from './Button';
import ErrorNotice from './ErrorNotice';

/**
 * The error, main button and cancel button that end a Sheet. `confirmButton` holds Button props. While that button
 * is loading, the sheet cannot be closed.
 *
 *   <ConfirmActions confirmButton={{ label: 'Revoke', isLoading, onPress }} error={error} onCancel={close} />
 */
export default function ConfirmActions({ confirmButton, cancelLabel, error, onCancel }) {
  const { t } = useTranslation();
  useSheetLock(confirmButton.isLoading);

  return (
    <>
      <ErrorNotice error={error} />
      <Button {...confirmButton} />
      <Button
        variant="quiet"
        size="medium"
        label={cancelLabel ?? t('common.notNow')}
        isDisabled={confirmButton.isLoading}
        onPress={onCancel}
      />
    </>
  );
}
