import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useScrollToFocusedInput } from '../useScrollToFocusedInput';

/** Opens the keyboard under a ScrollView that spans y = 100 to 400 and is scrolled by 50. Returns its `scrollTo`. */
function openKeyboard({ inputBottom, containsInput = true }) {
  const input = { getBoundingClientRect: () => ({ bottom: inputBottom }) };
  const scrollView = {
    getBoundingClientRect: () => ({ bottom: 400, height: 300 }),
    getInnerViewRef: () => ({ contains: () => containsInput, getBoundingClientRect: () => ({ top: 50 }) }),
    scrollTo: jest.fn(),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  const scrollViewRef = renderHook(useScrollToFocusedInput).result.current;
  scrollViewRef.current = scrollView;

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView.scrollTo;
}

test('scrolls a covered input above the keyboard', () => {
  expect(openKeyboard({ inputBottom: 500 })).toHaveBeenCalledWith({ y: 194 });
});

test('does not scroll for a visible input', () => {
  expect(openKeyboard({ inputBottom: 200 })).not.toHaveBeenCalled();
});

test('does not scroll for an input outside the ScrollView', () => {
  expect(openKeyboard({ inputBottom: 500, containsInput: false })).not.toHaveBeenCalled();
});
