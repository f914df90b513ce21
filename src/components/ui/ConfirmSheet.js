import ConfirmActions from './ConfirmActions';
import Sheet from './Sheet';

/**
 * A Sheet that ends in ConfirmActions.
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
  return (
    <Sheet {...sheetProps} onClose={onClose}>
      {children}
      <ConfirmActions
        confirmButton={confirmButton}
        cancelLabel={cancelLabel}
        error={error}
        onCancel={onClose}
      />
    </Sheet>
  );
}
