import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { PDF_MIME } from '../../utils/files';
import { Card, Column, ErrorNotice, IconButton, IconTile, ItemRow, RowGroup, Text } from '../ui';
import FileSourceButtons from './FileSourceButtons';
import PickedPhoto from './PickedPhoto';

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
});
