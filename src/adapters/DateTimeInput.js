import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { Button, Sheet, Touchable } from '../components/ui';
import { useTheme } from '../hooks/useTheme';

// Android has no combined dialog, so 'datetime' asks for the date and then the time.
function openAndroidDialogs(mode, value, onChange) {
  if (mode === 'datetime') {
    openAndroidDialogs('date', value, (date) => openAndroidDialogs('time', date, onChange));
    return;
  }
  DateTimePickerAndroid.open({ mode, value, is24Hour: true, onValueChange: (event, date) => onChange(date) });
}

/**
 * Makes `children` open the platform's picker at `value`, a Date. `mode` is 'date', 'time' or 'datetime'.
 *
 *   <DateTimeInput mode="date" label="Expires" valueText="14 Mar 2030" value={date} onChange={setDate}>…</DateTimeInput>
 */
export default function DateTimeInput({ mode, label, valueText, value, onChange, children }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [iosDraft, setIosDraft] = useState(null);

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') openAndroidDialogs(mode, value, onChange);
    else setIosDraft(value);
  }

  function confirmIosDraft() {
    onChange(iosDraft);
    setIosDraft(null);
  }

  return (
    <>
      <Touchable aria-label={`${label}, ${valueText}`} onPress={openPicker}>
        {children}
      </Touchable>
      {iosDraft && (
        <Sheet title={label} onClose={() => setIosDraft(null)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={iosDraft}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(event, date) => setIosDraft(date)}
            style={{ alignSelf: 'center' }}
          />
          <Button icon="checkmark" label={t('common.done')} onPress={confirmIosDraft} />
        </Sheet>
      )}
    </>
  );
}
