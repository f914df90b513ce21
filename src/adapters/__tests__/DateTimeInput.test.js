import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { pressButton } from '../../../test/renderApp';
import { RuntimeContext } from '../../context/RuntimeContext';
import { i18n } from '../../i18n';
import DateTimeInput from '../DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_VALUE = new Date(2027, 0, 9, 8, 0);
const VALUE_WITH_DATE = new Date(2027, 0, 12, 8, 0);
const VALUE_WITH_TIME = new Date(2027, 0, 12, 14, 30);

/** Resolves with the input's `onChange`. */
async function openPicker(platform, mode) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(
    <RuntimeContext value={createTestRuntime()}>
      <I18nextProvider i18n={i18n}>
        <DateTimeInput
          mode={mode}
          label="Starts"
          valueText="9 Jan"
          value={INITIAL_VALUE}
          onChange={onChange}
        />
      </I18nextProvider>
    </RuntimeContext>,
  );
  await pressButton('Starts, 9 Jan');
  return onChange;
}

describe('on Android', () => {
  function confirmDialog(date) {
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    onValueChange({}, date);
  }

  test('mode "date" reports the result of one dialog', async () => {
    const onChange = await openPicker('android', 'date');

    confirmDialog(VALUE_WITH_DATE);

    expect(onChange).toHaveBeenCalledWith(VALUE_WITH_DATE);
  });

  test('mode "datetime" opens the time dialog on the chosen date', async () => {
    await openPicker('android', 'datetime');

    confirmDialog(VALUE_WITH_DATE);

    expect(DateTimePickerAndroid.open).toHaveBeenLastCalledWith(
      expect.objectContaining({ mode: 'time', value: VALUE_WITH_DATE, is24Hour: true }),
    );
  });

  test('mode "datetime" reports only the result of the second dialog', async () => {
    const onChange = await openPicker('android', 'datetime');

    confirmDialog(VALUE_WITH_DATE);
    confirmDialog(VALUE_WITH_TIME);

    expect(onChange.mock.calls).toEqual([[VALUE_WITH_TIME]]);
  });
});

describe('on iOS', () => {
  test.each([
    ['Done', [VALUE_WITH_TIME]],
    ['Close', []],
  ])('pressing %s after turning the wheel reports %j', async (buttonName, expectedValues) => {
    const onChange = await openPicker('ios', 'datetime');
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, VALUE_WITH_TIME);

    await pressButton(buttonName);

    expect(onChange.mock.calls.flat()).toEqual(expectedValues);
  });
});
