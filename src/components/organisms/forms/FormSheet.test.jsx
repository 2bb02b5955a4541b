import { screen, waitFor } from '@testing-library/react-native';
import { Text } from '@components/atoms/Text';
import { TextField } from '@components/molecules/TextField';
import { renderComponent } from '../../../../dev/testing/renderComponent';
import { FormSheet } from './FormSheet';

async function renderSheet({ onSubmit = jest.fn() } = {}) {
  const onDismiss = jest.fn();
  const { user } = await renderComponent(
    <>
      <Text>Screen content</Text>
      <FormSheet
        title="Add task"
        initialValues={{ text: '' }}
        submitLabel="Save"
        onSubmit={onSubmit}
        onDismiss={onDismiss}
      >
        <TextField name="text" label="Task" />
      </FormSheet>
    </>,
  );
  await user.type(await screen.findByLabelText('Task'), 'Test');
  return { user, onDismiss };
}

it('closes after a save', async () => {
  const { user, onDismiss } = await renderSheet();

  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1));
});

it('stays open when the save fails', async () => {
  const { user, onDismiss } = await renderSheet({ onSubmit: jest.fn().mockRejectedValue({ code: 'ticket_closed' }) });

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByText('This ticket is closed. Reopen it to make changes.')).toBeOnTheScreen();
  expect(onDismiss).not.toHaveBeenCalled();
});

it('stays open while a save is in progress', async () => {
  const { user, onDismiss } = await renderSheet({ onSubmit: () => new Promise(() => {}) });

  await user.press(screen.getByRole('button', { name: 'Save' }));
  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(onDismiss).not.toHaveBeenCalled();
});

it('asks before it discards input', async () => {
  const { user, onDismiss } = await renderSheet();

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  expect(onDismiss).not.toHaveBeenCalled();
});

it('hides the screen behind it from screen readers', async () => {
  await renderSheet();

  expect(screen.queryByText('Screen content')).toBeNull();
});
