import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { BelowFold } from './BelowFold';

function renderAt(top) {
  jest.spyOn(View.prototype, 'getBoundingClientRect').mockReturnValueOnce({ top });
  render(
    <BelowFold>
      <Text>Visits</Text>
    </BelowFold>,
  );
}

it('mounts content that starts inside the window before the first paint', () => {
  renderAt(500);

  expect(screen.getByText('Visits')).toBeOnTheScreen();
});

it('mounts content that starts below the window later, without a scroll', async () => {
  renderAt(5000);

  expect(screen.queryByText('Visits')).toBeNull();
  expect(await screen.findByText('Visits')).toBeOnTheScreen();
});
