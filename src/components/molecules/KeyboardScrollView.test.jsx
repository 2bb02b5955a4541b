import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { KeyboardScrollView } from './KeyboardScrollView';

afterEach(() => jest.restoreAllMocks());

/** The view is scrolled by 100 and ends at 400 in the window. */
function renderWithKeyboard({ inputBottom, containsInput = true }) {
  const ref = createRef();
  const inputRect = { bottom: inputBottom };
  render(<KeyboardScrollView ref={ref} testID="scroll-view" />);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ getBoundingClientRect: () => inputRect });
  ref.current.scrollTo = jest.fn();
  ref.current.getNativeScrollRef = () => ({
    scrollTop: 100,
    contains: () => containsInput,
    getBoundingClientRect: () => ({ bottom: 400 }),
  });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 480, height: 320 } }));
  return { scrollTo: ref.current.scrollTo, inputRect };
}

it('scrolls to an input that the keyboard covers', () => {
  const { scrollTo } = renderWithKeyboard({ inputBottom: 600 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 336 });
});

it('does not scroll when the input is in view', () => {
  const { scrollTo } = renderWithKeyboard({ inputBottom: 300 });

  expect(scrollTo).not.toHaveBeenCalled();
});

it('does not scroll to an input of another view', () => {
  const { scrollTo } = renderWithKeyboard({ inputBottom: 600, containsInput: false });

  expect(scrollTo).not.toHaveBeenCalled();
});

it('follows an input that grows out of view', () => {
  const { scrollTo, inputRect } = renderWithKeyboard({ inputBottom: 360 });

  inputRect.bottom = 382;
  fireEvent(screen.getByTestId('scroll-view'), 'contentSizeChange', 390, 822);

  expect(scrollTo).toHaveBeenCalledWith({ y: 118 });
});
