import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildVisit } from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';

it('selects the same weekday of the next week after a swipe to the left', async () => {
  await renderApp({ records: { visits: [buildVisit({ plannedStart: '2027-01-19T10:00:00.000Z' })] } });

  await act(async () => {
    fireGestureHandler(getByGestureTestId('weekSwipe'), [
      { state: State.BEGAN },
      { state: State.END, translationX: -120 },
    ]);
  });

  expect(await screen.findByRole('radio', { name: /January 19, 1 visit/ })).toBeChecked();
});
