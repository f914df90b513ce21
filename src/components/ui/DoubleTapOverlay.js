import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DOUBLE_TAP_RADIUS, recentTapStore } from './doubleTap';

/**
 * Covers the point of the last tap for a moment, so that a second tap reaches nothing that has appeared there. Each
 * window has one as its last child: the root, and every Modal.
 *
 *   <Modal>…<DoubleTapOverlay /></Modal>
 */
export default function DoubleTapOverlay() {
  const { point } = useStore(recentTapStore);
  if (!point) return null;

  return (
    <View aria-hidden style={styles.window}>
      <View
        collapsable={false}
        style={[styles.area, { left: point.x - DOUBLE_TAP_RADIUS, top: point.y - DOUBLE_TAP_RADIUS }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  area: { position: 'absolute', width: DOUBLE_TAP_RADIUS * 2, height: DOUBLE_TAP_RADIUS * 2 },
});
