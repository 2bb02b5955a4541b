import { fireEvent, screen } from '@testing-library/react-native';
import { buildCost, buildVisit } from '../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../dev/testing/renderApp';

const VISIT = buildVisit();

function renderVisit(costs = []) {
  return renderApp({ route: 'VisitDetail', params: { visitId: VISIT.id }, records: { visits: [VISIT], costs } });
}

async function enterCost(quantity, unitPrice) {
  const app = await renderVisit();
  await app.user.press(await screen.findByRole('button', { name: 'Add cost' }));
  await app.user.paste(await screen.findByLabelText('Description'), 'Patch cable');
  await app.user.paste(screen.getByLabelText('Quantity'), quantity);
  await app.user.paste(screen.getByLabelText('Unit price'), unitPrice);
  return app;
}

async function saveCost(app) {
  await app.user.press(screen.getByRole('button', { name: 'Save cost' }));
  await app.waitUntilIdle();
}

describe('CostSheet', () => {
  it('shows the total before saving', async () => {
    await enterCost('3', '12.50');

    expect(screen.getByText('$37.50')).toBeOnTheScreen();
  });

  it('saves 1,5 × 12,50 as 18.75', async () => {
    const app = await enterCost('1,5', '12,50');

    await saveCost(app);

    expect(app.backend.listRecords('costs')).toMatchObject([{ total: '18.75' }]);
  });

  it('shows and saves 0.5 × 2.01 as 1.01', async () => {
    const app = await enterCost('0.5', '2.01');
    expect(screen.getByText('$1.01')).toBeOnTheScreen();

    await saveCost(app);

    expect(app.backend.listRecords('costs')).toMatchObject([{ total: '1.01' }]);
  });

  it('saves one cost when Save is tapped twice', async () => {
    const app = await enterCost('1', '5');
    const saveButton = screen.getByRole('button', { name: 'Save cost' });

    await app.runAndSync(() => Promise.all([fireEvent.press(saveButton), fireEvent.press(saveButton)]));
    await app.waitUntilIdle();

    expect(app.backend.listRecords('costs')).toHaveLength(1);
  });

  it('accepts a unit price of 0', async () => {
    const app = await enterCost('1', '0');

    await saveCost(app);

    expect(app.backend.listRecords('costs')).toMatchObject([{ total: '0.00' }]);
  });

  it.each([
    ['0', '5', 'Enter more than 0'],
    ['1', '-5', 'Enter 0 or more'],
    ['1', '1,250', 'This could mean two numbers. Type 1250 or 1.250'],
  ])('refuses quantity %s with unit price %s', async (quantity, unitPrice, expectedMessage) => {
    const app = await enterCost(quantity, unitPrice);

    await saveCost(app);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(app.backend.listRecords('costs')).toEqual([]);
  });

  it('keeps a cost when its deletion is not confirmed', async () => {
    const app = await renderVisit([buildCost({ visitId: VISIT.id })]);
    await app.user.press(await screen.findByRole('button', { name: /Toner/ }));
    await app.user.press(await screen.findByRole('button', { name: 'Delete cost' }));

    await app.user.press(await screen.findByRole('button', { name: 'Cancel' }));
    await app.waitUntilIdle();

    expect(app.backend.listRecords('costs')).toHaveLength(1);
  });
});
