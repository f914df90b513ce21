import { render, screen } from '@testing-library/react-native';
import ListCell from '../ListCell';

function renderCell(onLayout) {
  render(<ListCell testID="cell" index={3} onLayout={onLayout} />);
  return screen.getByTestId('cell').props.onLayout;
}

test('drops a layout event that arrives after the cell has unmounted', () => {
  const onLayout = jest.fn();
  const emitLayout = renderCell(onLayout);
  screen.unmount();

  emitLayout({});

  expect(onLayout).not.toHaveBeenCalled();
});

test('sends a pending layout event of a recycled cell to the handler of its new index', () => {
  const onLayout = jest.fn();
  const emitLayout = renderCell(jest.fn());
  screen.rerender(<ListCell testID="cell" index={0} onLayout={onLayout} />);

  emitLayout({});

  expect(onLayout).toHaveBeenCalled();
});
