import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../../dev/testing/renderComponent';
import { DayInput } from './DayInput';

it('offers only days that the server accepts', async () => {
  const { user } = await renderComponent(<DayInput label="Start date" day="2027-01-12" onChange={jest.fn()} />);

  await user.press(screen.getByRole('button', { name: /Start date/ }));

  expect(screen.getByTestId('date-time-picker').props).toMatchObject({
    minimumDate: new Date(1901, 0, 1),
    maximumDate: new Date(2100, 11, 31),
  });
});
