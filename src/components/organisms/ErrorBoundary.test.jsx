import { screen } from '@testing-library/react-native';
import { Text } from '@components/atoms/Text';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { ErrorBoundary } from './ErrorBoundary';

afterEach(() => jest.restoreAllMocks());

it('renders its children again from the fallback button', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn(() => {
    throw new Error('render failed');
  });
  const { user } = await renderComponent(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );

  Child.mockReturnValue(<Text>Recovered</Text>);
  await user.press(screen.getByRole('button', { name: 'Back to start' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
