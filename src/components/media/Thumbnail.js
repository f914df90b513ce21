import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useThumbnailSource } from '../../hooks/useMedia';
import { radii, sizes } from '../../theme/tokens';
import { PDF_MIME } from '../../utils/files';
import { IconTile } from '../ui';

/** A square preview of a file reference. The icon shows for a PDF, and until an image has loaded. */
export default function Thumbnail({ file, size = sizes.iconTile }) {
  const source = useThumbnailSource(file);
  if (file.mime === PDF_MIME) return <IconTile icon="document-text-outline" size={size} />;

  return (
    <View aria-hidden>
      <IconTile icon="image-outline" tone="neutral" size={size} />
      {/* The disk cache would outlive the user's access to the file. */}
      {source && (
        <Image
          source={source}
          cachePolicy="memory"
          recyclingKey={source.uri}
          accessibilityLabel=""
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', inset: 0, borderRadius: radii.field },
});
