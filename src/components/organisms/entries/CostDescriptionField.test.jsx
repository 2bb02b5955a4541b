import { screen } from '@testing-library/react-native';
import { buildCost, buildPriceItem, buildVisit } from '../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { findButton, pressButton, pressButtonAndSync, replaceText } from '../../../../dev/testing/screenSteps';

const VISIT = buildVisit();
const PRICE_ITEMS = [
  buildPriceItem({ description: 'Condenser fan', unitPrice: '68.50' }),
  ...[1, 2, 3, 4, 5].map((length) => buildPriceItem({ description: `Patch cable ${length} m`, unitPrice: '4.125' })),
];

function renderVisit(costs = []) {
  const records = { visits: [VISIT], costs, 'price-items': PRICE_ITEMS };
  return renderApp({ route: 'VisitDetail', params: { visitId: VISIT.id }, records });
}

async function typeDescription(text) {
  const app = await renderVisit();
  await pressButton(app, 'Add cost');
  await replaceText('Description', text);
  return app;
}

it('saves the description and price of a suggestion', async () => {
  const app = await typeDescription('fan');

  await pressButton(app, 'Condenser fan, $68.50');
  await pressButtonAndSync(app, 'Save cost');

  expect(app.backend.listRecords('costs')).toMatchObject([{ description: 'Condenser fan', total: '68.50' }]);
});

it('keeps the quantity, and every decimal of the price', async () => {
  const app = await typeDescription('cable 2');
  await replaceText('Quantity', '8');

  await pressButton(app, 'Patch cable 2 m, $4.125');

  expect(screen.getByText('$33.00')).toBeOnTheScreen();
});

it('hides the suggestions once one is chosen', async () => {
  const app = await typeDescription('cable');

  await pressButton(app, 'Patch cable 1 m, $4.125');

  expect(screen.queryByLabelText('Price list')).toBeNull();
});

it('says how many matches are not shown', async () => {
  await typeDescription('cable');

  expect(await screen.findByText('1 more match. Keep typing.')).toBeOnTheScreen();
});

it('suggests for a saved cost only once its description is edited', async () => {
  const app = await renderVisit([buildCost({ visitId: VISIT.id, description: 'Condenser' })]);
  await pressButton(app, /^Condenser/);
  await screen.findByLabelText('Description');
  expect(screen.queryByLabelText('Price list')).toBeNull();

  await replaceText('Description', 'Condenser f');

  expect(await findButton('Condenser fan, $68.50')).toBeOnTheScreen();
});
