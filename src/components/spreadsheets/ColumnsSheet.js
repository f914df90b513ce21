import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChoiceRow from '../forms/ChoiceRow';
import { Button, ItemRow, Sheet } from '../ui';

/** A header serves one field, so the field that had it is left without a column. */
function assignHeader(columns, fieldName, header) {
  const otherEntries = Object.entries(columns).map(([name, value]) => [
    name,
    value === header ? null : value,
  ]);
  return { ...Object.fromEntries(otherEntries), [fieldName]: header };
}

/** Lists the fields, and the headers for a tapped field. `onClose` receives the columns as the user left them. */
export default function ColumnsSheet({ fields, headers, initialColumns, onClose }) {
  const { t } = useTranslation();
  const [columns, setColumns] = useState(initialColumns);
  const [openField, setOpenField] = useState(null);

  function selectHeader(header) {
    setColumns(assignHeader(columns, openField.name, header));
    setOpenField(null);
  }

  if (openField) {
    return (
      <Sheet
        title={openField.label}
        message={t('spreadsheets.chooseColumn')}
        onClose={() => setOpenField(null)}
      >
        <View role="radiogroup" aria-label={openField.label}>
          {(openField.isRequired ? headers : [...headers, null]).map((header) => (
            <ChoiceRow
              key={header ?? ''}
              title={header ?? t('spreadsheets.noColumn')}
              isChecked={header === columns[openField.name]}
              onPress={() => selectHeader(header)}
            />
          ))}
        </View>
      </Sheet>
    );
  }

  return (
    <Sheet title={t('spreadsheets.changeColumns')} onClose={() => onClose(columns)}>
      <View>
        {fields.map((field) => (
          <ItemRow
            key={field.name}
            title={field.label}
            subtitle={columns[field.name] ?? t('spreadsheets.noColumn')}
            onPress={() => setOpenField(field)}
          />
        ))}
      </View>
      <Button icon="checkmark" label={t('common.done')} onPress={() => onClose(columns)} />
    </Sheet>
  );
}
