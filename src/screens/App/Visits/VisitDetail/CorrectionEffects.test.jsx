import { screen } from '@testing-library/react-native';
import { buildTimeEntry } from '../../../../../dev/testing/recordFactories';
import { renderVisitDetail } from '../../../../../dev/testing/renderVisitDetail';

const VISIT_ID = 'b0000000-0000-4000-8000-000000000001';

it('says that a corrected entry keeps its break', async () => {
  const timeEntry = buildTimeEntry({
    visitId: VISIT_ID,
    start: '2027-01-12T08:15:00.000Z',
    minutes: 20,
    breakMinutes: 10,
  });
  const { pressButton, pickTime } = await renderVisitDetail({
    visitFields: { id: VISIT_ID, status: 'completed' },
    records: { 'time-entries': [timeEntry] },
  });
  await pressButton('Correct times');

  await pickTime('Arrived', '08:00');

  expect(
    await screen.findByText('The time entry changes from 20 min to 35 min. Its 10 min break is still subtracted.'),
  ).toBeOnTheScreen();
});
