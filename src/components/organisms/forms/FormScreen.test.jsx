import { useNavigation } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { object } from 'yup';
import { DecimalField } from '@components/molecules/DecimalField';
import { createDecimalSchema } from '@formatters/input/inputSchemas';
import { useForm } from '@hooks/forms/useForm';
import { LIMITS } from '@waydesk/domain';
import { renderComponent } from '../../../../dev/testing/renderComponent';
import { FormScreen } from './FormScreen';

const validationSchema = object({ quantity: createDecimalSchema(LIMITS.quantity) });

function QuantityForm({ onSave }) {
  const navigation = useNavigation();
  const form = useForm({
    initialValues: { quantity: '' },
    validationSchema,
    onSubmit: (values) => onSave(values, navigation),
  });

  return (
    <FormScreen form={form} title="Cost" submitLabel="Save">
      <DecimalField name="quantity" label="Quantity" />
    </FormScreen>
  );
}

async function renderForm({ quantity, onSave = jest.fn() }) {
  const { user, navigationRef } = await renderComponent(<QuantityForm onSave={onSave} />);
  if (quantity) {
    await user.type(screen.getByLabelText('Quantity'), quantity);
  }
  return {
    onSave,
    pressButton: async (name) => user.press(await screen.findByRole('button', { name })),
    getRouteName: () => navigationRef.getCurrentRoute().name,
  };
}

it('submits the cast values', async () => {
  const { onSave, pressButton } = await renderForm({ quantity: '1,5' });

  await pressButton('Save');

  expect(onSave.mock.lastCall[0]).toEqual({ quantity: '1.5' });
});

it('saves once when the second tap follows a finished save', async () => {
  const { onSave, pressButton } = await renderForm({ quantity: '2' });

  await pressButton('Save');
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledTimes(1);
});

it('shows the error of an empty required field on submit', async () => {
  const { pressButton } = await renderForm({ quantity: '' });

  await pressButton('Save');

  expect(screen.getByText('This field is required')).toBeOnTheScreen();
});

it('announces invalid input to screen readers', async () => {
  const { pressButton } = await renderForm({ quantity: '' });
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Check the marked fields');
});

it('closes the keyboard on submit', async () => {
  const { pressButton } = await renderForm({ quantity: '2' });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Save');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('keeps the input and shows the reason when the save fails', async () => {
  const { pressButton } = await renderForm({
    quantity: '2',
    onSave: jest.fn().mockRejectedValue({ code: 'storage_failed' }),
  });

  await pressButton('Save');

  expect(screen.getByText(/Couldn't save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
});

it('accepts an immediate retry after a failed save', async () => {
  const { onSave, pressButton } = await renderForm({
    quantity: '2',
    onSave: jest.fn().mockRejectedValueOnce({ code: 'timeout' }),
  });

  await pressButton('Save');
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledTimes(2);
});

it('leaves without a question after a save', async () => {
  const { pressButton, getRouteName } = await renderForm({
    quantity: '2',
    onSave: (values, navigation) => navigation.goBack(),
  });

  await pressButton('Save');

  expect(getRouteName()).toBe('Previous');
});

it('keeps the input when the user declines to discard it', async () => {
  const { pressButton } = await renderForm({ quantity: '2' });

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
});

it('leaves when the user discards the input', async () => {
  const { pressButton, getRouteName } = await renderForm({ quantity: '2' });

  await pressButton('Close');
  await pressButton('Discard');

  expect(getRouteName()).toBe('Previous');
});
