import { screen } from '@testing-library/react-native';
import { buildTimeEntry, buildVisit } from '../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressButton, pressButtonAndSync, replaceText } from '../../../../dev/testing/screenSteps';

async function editTimeEntry(fields) {
  const visit = buildVisit({ status: 'completed' });
  const records = {
    visits: [visit],
    'time-entries': [buildTimeEntry({ visitId: visit.id, note: 'Fan swap', ...fields })],
  };
  const app = await renderApp({ route: 'VisitDetail', params: { visitId: visit.id }, records });
  await pressButton(app, /Fan swap/);
  await screen.findByLabelText('Duration');
  return app;
}

async function saveTimeEntry(app) {
  await pressButtonAndSync(app, 'Save time');
  return app.backend.listRecords('time-entries')[0];
}

it('takes a break that is added from the duration', async () => {
  const app = await editTimeEntry({ minutes: 150 });

  await app.user.press(screen.getByRole('radio', { name: 'Other' }));
  await replaceText('Length of the break', '4');
  await replaceText('Length of the break', '40');

  expect(await saveTimeEntry(app)).toMatchObject({ minutes: 110, breakMinutes: 40 });
});

it('gives a break that is removed back to the duration', async () => {
  const app = await editTimeEntry({ minutes: 110, breakMinutes: 40 });

  await app.user.press(screen.getByRole('radio', { name: 'None' }));

  expect(await saveTimeEntry(app)).toMatchObject({ minutes: 150, breakMinutes: 0 });
});

it('keeps the break when the duration is edited', async () => {
  const app = await editTimeEntry({ minutes: 110, breakMinutes: 40 });

  await replaceText('Duration', '2 h');

  expect(await saveTimeEntry(app)).toMatchObject({ minutes: 120, breakMinutes: 40 });
});

it('sends no break for an entry of release 1.0 whose note is edited', async () => {
  const app = await editTimeEntry({ minutes: 50, breakMinutes: undefined });

  await replaceText('Note (optional)', 'Warranty');

  expect((await saveTimeEntry(app)).breakMinutes).toBeUndefined();
});
