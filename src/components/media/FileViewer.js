import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAdapterViews } from '../../hooks/useAdapters';
import { useFileUri } from '../../hooks/useMedia';
import { useTheme } from '../../hooks/useTheme';
import { PDF_MIME } from '../../utils/files';
import { EmptyState, ErrorState } from '../ui';
import ZoomableImage from './ZoomableImage';

/** Fills its parent with a zoomable image or a PDF. `file` is a file reference. */
export default function FileViewer({ file, label }) {
  const { t } = useTranslation();
  const { PdfView } = useAdapterViews();
  const { colors } = useTheme();
  const { uri, error, refetch } = useFileUri(file);
  const [unreadableUri, setUnreadableUri] = useState(null);
  const Content = file.mime === PDF_MIME ? PdfView : ZoomableImage;

  if (!uri && error) return <ErrorState error={error} onRetry={refetch} />;
  if (uri === unreadableUri) {
    return (
      <EmptyState
        icon="document-outline"
        tone="warning"
        title={t('viewer.unreadableTitle')}
        message={t('viewer.unreadableMessage')}
      />
    );
  }

  return (
    <View style={[styles.viewer, { backgroundColor: colors.viewerBackground }]}>
      {uri ? (
        <Content key={uri} uri={uri} label={label} onError={() => setUnreadableUri(uri)} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.onFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, justifyContent: 'center' },
});
