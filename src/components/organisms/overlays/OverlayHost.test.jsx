import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';
import { hideToast, showToast } from '@hooks/toast';
import { renderComponent } from '../../../../dev/testing/renderComponent';
import { BottomSheet } from './BottomSheet';

afterEach(() => act(hideToast));

async function renderWithToast(element) {
  const { user } = await renderComponent(element);
  const onPress = jest.fn();
  act(() => showToast({ message: 'Ticket assigned', onPress }));
  return { user, onPress };
}

it('runs the action of a pressed toast', async () => {
  const { user, onPress } = await renderWithToast(null);

  await user.press(screen.getByText('Ticket assigned'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('ignores a press on a toast while a sheet is open', async () => {
  const { user, onPress } = await renderWithToast(<BottomSheet title="Status" />);

  await user.press(screen.getByText('Ticket assigned'));

  expect(onPress).not.toHaveBeenCalled();
});

it('moves toasts above the keyboard', async () => {
  await renderWithToast(null);
  const [toastArea] = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View');
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

  fireEvent(toastArea, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } });
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500, height: 300 } }));

  expect(toastArea).toHaveStyle({ paddingBottom: 300 });
});
