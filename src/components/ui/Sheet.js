import { Modal } from 'react-native';
import DoubleTapOverlay from './DoubleTapOverlay';
import SheetPanel from './SheetPanel';

/**
 * A bottom sheet, open while it is mounted. The scrim and Android's back button call `onClose`. iOS cannot present
 * one sheet while it dismisses another, so a flow changes the content of a single sheet.
 *
 *   {isOpen && <Sheet title="Appearance" onClose={close}>…</Sheet>}
 */
export default function Sheet(props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} />
      <DoubleTapOverlay />
    </Modal>
  );
}
