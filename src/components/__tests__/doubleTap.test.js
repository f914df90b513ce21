import { preventDoubleTap } from '../ui/doubleTap';

function tapAt(x, y) {
  const onPress = jest.fn();
  preventDoubleTap(onPress)({ nativeEvent: { pageX: x, pageY: y } });
  return onPress;
}

beforeEach(() => {
  jest.useFakeTimers();
  tapAt(200, 800);
});

afterEach(() => {
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
});

test('ignores an immediate second tap near the first', () => {
  expect(tapAt(206, 792)).not.toHaveBeenCalled();
});

test('accepts an immediate tap on an adjacent control', () => {
  expect(tapAt(248, 800)).toHaveBeenCalled();
});

test('accepts a tap on the same point after 500 ms', () => {
  jest.advanceTimersByTime(500);

  expect(tapAt(200, 800)).toHaveBeenCalled();
});

test('accepts a press that has no coordinates', () => {
  expect(tapAt(undefined, undefined)).toHaveBeenCalled();
});
