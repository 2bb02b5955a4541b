import { render, screen } from '@testing-library/react-native';
import { ListCell } from './ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 60 } } };

function renderCell(onLayout) {
  render(<ListCell testID="cell" index={5} onLayout={onLayout} />);
  return screen.getByTestId('cell').props.onLayout;
}

it('drops a layout event that arrives after the cell was removed', () => {
  const onLayout = jest.fn();
  const deliverEvent = renderCell(onLayout);

  screen.unmount();
  deliverEvent(LAYOUT_EVENT);

  expect(onLayout).not.toHaveBeenCalled();
});

it("passes a late layout event to the handler of the cell's new index", () => {
  const deliverEvent = renderCell(jest.fn());
  const onLayout = jest.fn();

  screen.rerender(<ListCell testID="cell" index={0} onLayout={onLayout} />);
  deliverEvent(LAYOUT_EVENT);

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});
