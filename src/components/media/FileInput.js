import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import { PDF_MIME } from '../../utils/files';
import { Button, Card, Column, ErrorNotice, IconButton, IconTile, ItemRow, RowGroup, Text } from '../ui';
import FileSourceButtons from './FileSourceButtons';

function PickedPdf({ file, onRemove }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ItemRow
        leading={<IconTile icon="document-text-outline" />}
        title={t('files.pdfAttached')}
        subtitle={t('units.kilobytes', { value: Math.ceil(file.sizeBytes / 1024) })}
        trailing={
          <IconButton icon="trash-outline" tone="plain" label={t('files.remove')} onPress={onRemove} />
        }
      />
    </RowGroup>
  );
}

function PickedPhoto({ file, picker, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.photoFrame, { backgroundColor: colors.viewerBackground }]}>
      <Image
        source={{ uri: file.uri }}
        accessible
        accessibilityLabel={t('files.photoAttached')}
        contentFit="contain"
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
      <IconButton icon="trash-outline" tone="plain" label={t('files.remove')} onPress={onRemove} />
      <Button
        variant="outline"
        size="pill"
        icon="camera-outline"
        label={t('files.retake')}
        isLoading={picker.isPicking}
        onPress={() => picker.pickFile('camera')}
      />
    </View>
  );
}

/** A form's one photo or PDF: the source buttons, then a preview. `picker` comes from useFilePicker. */
export default function FileInput({ file, picker, prompt, errorText, onRemove }) {
  const Preview = file?.mime === PDF_MIME ? PickedPdf : PickedPhoto;

  return (
    <Column gap="sm">
      {file ? (
        <Preview file={file} picker={picker} onRemove={onRemove} />
      ) : (
        <Card style={styles.sourceCard}>
          <Text color={errorText ? 'error' : 'textMuted'} align="center" aria-live="polite">
            {errorText ?? prompt}
          </Text>
          <FileSourceButtons picker={picker} />
        </Card>
      )}
      <ErrorNotice error={picker.error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  sourceCard: { gap: spacing.md },
  photoFrame: {
    height: 250,
    flexDirection: 'row',
    // The buttons stay at the top, because the net weight is printed at the bottom of a ticket.
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
});
