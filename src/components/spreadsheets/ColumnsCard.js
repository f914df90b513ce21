import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Badge, Button, Chip, ChipRow, Column, Notice, Row, RowGroup, Text } from '../ui';
import ColumnsSheet from './ColumnsSheet';

/**
 * Which sheet and columns the preview of `useSpreadsheetPreview` was read from. `fields` holds
 * `{ name, label, isRequired }`.
 *
 *   <ColumnsCard fields={fields} spreadsheet={spreadsheet} />
 */
export default function ColumnsCard({ fields, spreadsheet }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { headers, columns, sheetName, sheetNames = [] } = spreadsheet.preview;
  const foundFields = fields.filter(({ name }) => columns[name]);
  const missingLabels = fields
    .filter(({ name, isRequired }) => isRequired && !columns[name])
    .map(({ label }) => label);
  const startEditing = () => setIsEditing(true);

  function finishEditing(chosenColumns) {
    setIsEditing(false);
    if (fields.some(({ name }) => chosenColumns[name] !== columns[name])) {
      spreadsheet.changeColumns(chosenColumns);
    }
  }

  const changeButton = (
    <Button
      variant="link"
      size="inline"
      label={t('spreadsheets.change')}
      aria-label={t('spreadsheets.changeColumns')}
      onPress={startEditing}
    />
  );

  return (
    <>
      <RowGroup title={t('spreadsheets.columns')} action={changeButton}>
        {sheetNames.length > 1 && (
          <Column gap="sm" style={styles.section}>
            <Text variant="small" color="textMuted">
              {t('spreadsheets.sheets', { sheetCount: sheetNames.length })}
            </Text>
            <ChipRow label={t('spreadsheets.sheet')}>
              {sheetNames.map((name) => (
                <Chip
                  key={name}
                  label={name}
                  isSelected={name === sheetName}
                  onPress={() => spreadsheet.changeSheet(name)}
                />
              ))}
            </ChipRow>
          </Column>
        )}
        <Column gap="md" style={styles.section}>
          {foundFields.length > 0 && (
            <Row canWrap>
              {foundFields.map(({ name, label }) => (
                <Badge key={name} label={`${label}: ${columns[name]}`} />
              ))}
            </Row>
          )}
          {missingLabels.length > 0 && (
            <Notice
              tone="warning"
              text={t('spreadsheets.missingColumns', { fields: missingLabels.join(', ') })}
              action={{ label: t('forms.choose'), onPress: startEditing }}
            />
          )}
        </Column>
      </RowGroup>
      {isEditing && (
        <ColumnsSheet fields={fields} headers={headers} initialColumns={columns} onClose={finishEditing} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.md },
});
