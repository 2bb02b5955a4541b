import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { showToast } from '@hooks/actions/toast';
import { renderComponent } from '../../../../dev/testing/renderComponent';
import { Screen } from '../Screen';
import { BottomSheet } from './BottomSheet';

afterEach(() => jest.useRealTimers());

async function renderWithToast(element) {
  const { user, navigationRef } = await renderComponent(element);
  const onPress = jest.fn();
  act(() => showToast({ message: 'Ticket assigned', onPress }));
  return { user, navigationRef, onPress };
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

it('shows a toast between the body and the footer of the focused screen', async () => {
  await renderWithToast(
    <Screen footer={<Text>Footer</Text>}>
      <Text>Body</Text>
    </Screen>,
  );

  const texts = screen.getAllByText(/Body|Ticket assigned|Footer/).map(({ props }) => props.children);

  expect(texts).toEqual(['Body', 'Ticket assigned', 'Footer']);
});

it('keeps a toast when its screen closes', async () => {
  const { navigationRef } = await renderWithToast(<Screen />);

  act(() => navigationRef.goBack());

  expect(screen.getByText('Ticket assigned')).toBeOnTheScreen();
});

it('hides an information toast after 5 s', async () => {
  await renderComponent(null);
  jest.useFakeTimers();
  act(() => showToast({ type: 'info', message: 'Ticket assigned' }));

  act(() => jest.advanceTimersByTime(5000));

  expect(screen.queryByText('Ticket assigned')).not.toBeOnTheScreen();
});
