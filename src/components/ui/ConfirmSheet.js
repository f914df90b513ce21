import { useTranslation } from 'react-i18next';
import Button from './Button';
import ErrorNotice from './ErrorNotice';
import Sheet from './Sheet';

/**
 * A Sheet that ends in a main button and a way out. `confirmButton` holds Button props.
 *
 *   <ConfirmSheet title="Sign out?" confirmButton={{ label: 'Sign out', variant: 'danger', onPress }} onClose={close} />
 */
export default function ConfirmSheet({ confirmButton, cancelLabel, error, children, ...sheetProps }) {
  const { t } = useTranslation();

  return (
    <Sheet {...sheetProps}>
      {children}
      <ErrorNotice error={error} />
      <Button {...confirmButton} />
      <Button
        variant="quiet"
        size="medium"
        label={cancelLabel ?? t('common.notNow')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
