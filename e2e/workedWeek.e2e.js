import { readFile } from 'node:fs/promises';
import Big from 'big.js';
import Papa from 'papaparse';
import { chooseOption, getButton } from './steps/controls.js';
import { createWorkedWeek } from './steps/workedWeek.js';
import { exportCsv, openCompleteWorkLog } from './steps/workLog.js';
import { expectAccessibleDocument } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

const PHONE_TOTALS = [
  'Time logged: 8 h 18 min',
  'Travel time: 1 h 17 min',
  'Billable: 7 h 43 min',
  'Overlap: −20 min',
  'Total time: 9 h 15 min',
  'Mileage: 35.6 km',
  'Mileage amount: $17.80',
  'Costs: $37.50',
  'Labour: $309.50',
];

const COLUMN_SUMS = {
  Minutes: 498,
  'Travel minutes': 77,
  'Break minutes': 30,
  'Included minutes': 240,
  'Overlap minutes': 20,
  'Distance (km)': 35.6,
  'Mileage amount (USD)': 17.8,
  'Amount (USD)': 37.5,
  'Labour amount (USD)': 309.5,
};

const DASHBOARD_ROWS = [
  'Maya Reyes 1 h 45 min 30 min — 2 h 15 min',
  'Sam Okoro 6 h 33 min 47 min −20 min 7 h',
  'Whole team 8 h 18 min 1 h 17 min −20 min 9 h 15 min',
  'Maya Reyes 0.0 km — $0.00 $157.50',
  'Sam Okoro 35.6 km $17.80 $37.50 $152.00',
  'Whole team 35.6 km $17.80 $37.50 $309.50',
];

function sumColumns(csv) {
  const { data: rows } = Papa.parse(csv, { header: true });
  const sumColumn = (column) => rows.reduce((sum, row) => sum.plus(row[column] || 0), new Big(0)).toNumber();
  return Object.fromEntries(Object.keys(COLUMN_SUMS).map((column) => [column, sumColumn(column)]));
}

async function downloadCsv(page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download work log' }).click();
  return readFile(await (await download).path(), 'utf8');
}

test('a week worked out by hand has the same totals on the phone, in its CSV and in the dashboard', async ({
  phone,
  page,
  dashboard,
  server,
  desk,
  t,
}) => {
  const { firstDay, lastDay } = await createWorkedWeek(server, desk);
  // Rates that are raised afterwards must not reprice the week.
  await server.runAdminCommand('update-desk', { desk: desk.identifier, 'hourly-rate': '99', 'mileage-rate': '2/mi' });

  await phone.launchSignedIn(desk.manager);
  await openCompleteWorkLog(phone, t);
  await getButton(page, 'Previous week').click();
  await chooseOption(page, /^Maya Reyes$/, 'Whole team');
  for (const name of PHONE_TOTALS) await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
  await expect(getButton(page, /^Maya Reyes 2 h 15 min .* \$157\.50 labour/)).toBeVisible();
  await expect(getButton(page, /^Sam Okoro 7 h .* \$152\.00 labour .* 20 min overlap/)).toBeVisible();
  await phone.expectAccessible();

  const phoneCsv = await exportCsv(phone, t);
  expect(sumColumns(phoneCsv)).toEqual(COLUMN_SUMS);

  await dashboard.signIn(desk.manager, '/exports');
  await dashboard.page.getByLabel('First day').fill(firstDay);
  await dashboard.page.getByLabel('Last day').fill(lastDay);
  await dashboard.page.getByRole('button', { name: 'Show totals' }).click();
  await expect(dashboard.page.locator('tbody tr')).toHaveText(DASHBOARD_ROWS);
  await expectAccessibleDocument(dashboard.page);
  expect(await downloadCsv(dashboard.page)).toBe(phoneCsv);
});
