import { screen } from '@testing-library/react-native';
import { Text } from '@components/atoms/Text';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { ErrorBoundary } from './ErrorBoundary';

afterEach(() => jest.restoreAllMocks());

async function renderFailingChild() {
  jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn(() => {
    throw new TypeError('visit is null');
  });
  const rendered = await renderComponent(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  return { ...rendered, Child };
}

it('renders its children again from the fallback button', async () => {
  const { user, Child } = await renderFailingChild();

  Child.mockReturnValue(<Text>Recovered</Text>);
  await user.press(screen.getByRole('button', { name: 'Back to start' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

it('logs the error', async () => {
  const { services } = await renderFailingChild();

  expect(await services.logger.readEntries()).toMatchObject([
    { message: 'render failed', error: { name: 'TypeError' } },
  ]);
});
