import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SecondTapGuard } from './SecondTapGuard';
import { Touchable } from './Touchable';

const POINT = { pageX: 200, pageY: 700 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderButtons() {
  const pressedLabels = [];
  render(
    <SecondTapGuard>
      <Touchable aria-label="Post" onPress={() => pressedLabels.push('Post')} />
      <Touchable aria-label="Sign-off" onPress={() => pressedLabels.push('Sign-off')} />
      <Touchable aria-label="Zoom in" isRepeatable onPress={() => pressedLabels.push('Zoom in')} />
    </SecondTapGuard>,
  );
  return pressedLabels;
}

function pressAt(label, nativeEvent) {
  fireEvent.press(screen.getByLabelText(label), { nativeEvent });
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

it.each([120, 350])('ignores a second tap after %i ms on the control that took the position', (delayMs) => {
  const pressedLabels = renderButtons();

  pressAt('Post', POINT);
  advanceTime(delayMs);
  pressAt('Sign-off', { pageX: 210, pageY: 690 });

  expect(pressedLabels).toEqual(['Post']);
});

it('ignores a second tap on the same control', () => {
  const pressedLabels = renderButtons();

  pressAt('Post', POINT);
  pressAt('Post', POINT);

  expect(pressedLabels).toEqual(['Post']);
});

it('accepts a tap at the same position after 500 ms', () => {
  const pressedLabels = renderButtons();

  pressAt('Post', POINT);
  advanceTime(500);
  pressAt('Sign-off', POINT);

  expect(pressedLabels).toEqual(['Post', 'Sign-off']);
});

it('accepts an immediate tap one row away', () => {
  const pressedLabels = renderButtons();

  pressAt('Post', POINT);
  pressAt('Sign-off', { pageX: 200, pageY: 656 });

  expect(pressedLabels).toEqual(['Post', 'Sign-off']);
});

it('accepts every tap on a repeatable control', () => {
  const pressedLabels = renderButtons();

  pressAt('Zoom in', POINT);
  pressAt('Zoom in', POINT);

  expect(pressedLabels).toEqual(['Zoom in', 'Zoom in']);
});

it('accepts successive presses that have no position', () => {
  const pressedLabels = renderButtons();

  pressAt('Post', {});
  pressAt('Sign-off', {});

  expect(pressedLabels).toEqual(['Post', 'Sign-off']);
});
