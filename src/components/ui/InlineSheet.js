import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { useToastsAtTop } from '../../hooks/useFeedback';
import SheetPanel from './SheetPanel';

/**
 * A Sheet that fills its parent and is no Modal, so that iOS can show it while a Modal opens or closes.
 *
 *   {isOpen && <InlineSheet title="J-004821" onClose={close}>…</InlineSheet>}
 */
export default function InlineSheet(props) {
  useBackButton(props.onClose);
  useToastsAtTop(true);

  return (
    <View role="dialog" aria-modal aria-label={props.title} style={StyleSheet.absoluteFill}>
      <SheetPanel {...props} />
    </View>
  );
}
