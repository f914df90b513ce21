import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../../theme/tokens';
import { PDF_MIME } from '../../utils/files';
import { IconTile } from '../ui';
import ThumbnailImage from './ThumbnailImage';

/** A square preview of a file reference. The icon shows for a PDF, and until an image has loaded. */
export default function Thumbnail({ file, size = sizes.iconTile }) {
  if (file.mime === PDF_MIME) return <IconTile icon="document-text-outline" size={size} />;

  return (
    <View aria-hidden>
      <IconTile icon="image-outline" tone="neutral" size={size} />
      <ThumbnailImage file={file} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radii.field },
});
