import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Button, IconButton, IconTile, Touchable } from '../ui';
import ContainedImage from './ContainedImage';
import PhotoModal from './PhotoModal';

/** The preview of a form's photo. A tap enlarges it. */
export default function PickedPhoto({ file, picker, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isEnlarged, setIsEnlarged] = useState(false);

  function enlargePhoto() {
    Keyboard.dismiss();
    setIsEnlarged(true);
  }

  return (
    <View style={[styles.frame, { backgroundColor: colors.viewerBackground }]}>
      <Touchable aria-label={t('files.enlarge')} onPress={enlargePhoto} style={StyleSheet.absoluteFill}>
        <ContainedImage uri={file.uri} accessibilityLabel={t('files.photoAttached')} />
        <View style={styles.enlargeIcon}>
          <IconTile icon="expand-outline" tone="plain" size={sizes.touchTarget} />
        </View>
      </Touchable>
      <IconButton icon="trash-outline" tone="plain" label={t('files.remove')} onPress={onRemove} />
      <Button
        variant="outline"
        size="pill"
        icon="camera-outline"
        label={t('files.retake')}
        isLoading={picker.isPicking}
        onPress={() => picker.pickFile('camera')}
      />
      {isEnlarged && (
        <PhotoModal uri={file.uri} title={t('files.photoAttached')} onClose={() => setIsEnlarged(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 250,
    flexDirection: 'row',
    // The buttons stay at the top, because the net weight is printed at the bottom of a ticket.
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  enlargeIcon: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
