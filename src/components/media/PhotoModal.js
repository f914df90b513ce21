import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '../../hooks/useTheme';
import NavigationBar from '../NavigationBar';
import { DoubleTapOverlay } from '../ui';
import ZoomableImage from './ZoomableImage';

/** A zoomable photo over the whole screen, open while it is mounted. */
export default function PhotoModal({ uri, title, onClose }) {
  const { colors } = useTheme();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's root view, and needs its own for gestures. */}
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.viewerBackground }]}>
        <NavigationBar isForm title={title} onBack={onClose} />
        <ZoomableImage uri={uri} label={title} />
      </GestureHandlerRootView>
      <DoubleTapOverlay />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
