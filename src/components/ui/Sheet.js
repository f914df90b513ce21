import { useState } from 'react';
import { Modal } from 'react-native';
import { SheetLockContext } from '../../context/SheetLockContext';
import DoubleTapOverlay from './DoubleTapOverlay';
import SheetPanel from './SheetPanel';

/**
 * A bottom sheet, open while it is mounted. The scrim and Android's back button call `onClose`, unless its content
 * is saving (useSheetLock). iOS cannot present one sheet while it dismisses another, so a flow changes the content of
 * a single sheet.
 *
 *   {isOpen && <Sheet title="Appearance" onClose={close}>…</Sheet>}
 */
export default function Sheet({ onClose, ...props }) {
  const [isLocked, setIsLocked] = useState(false);

  function closeUnlessLocked() {
    if (!isLocked) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={closeUnlessLocked}
    >
      <SheetLockContext value={setIsLocked}>
        <SheetPanel {...props} onClose={closeUnlessLocked} />
      </SheetLockContext>
      <DoubleTapOverlay />
    </Modal>
  );
}
