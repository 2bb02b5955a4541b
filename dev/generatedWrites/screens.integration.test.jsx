import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { QueryClientProvider } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { createFormatters } from '@formatters/display/createFormatters';
import { buildServiceReport } from '@formatters/reports/serviceReport';
import { createI18n } from '@i18n/createI18n';
import { HomeTabs } from '@navigation/HomeTabs';
import { createManualClock } from '../fakes/createManualClock';
import { ROOT_DIRECTORY } from '../server/directories.cjs';
import { renderApp } from '../testing/renderApp';

const SEED = 20270112;
const ROUND_COUNT = 8;
const BROKEN_TEXT = /\b(NaN|Invalid Date|undefined|Infinity)\b|\de\+\d|\[object /;

jest.setTimeout(300_000);

let stored;

beforeAll(async () => {
  const script = path.join(ROOT_DIRECTORY, 'dev/generatedWrites/printGeneratedRecords.mjs');
  const { stdout } = await promisify(execFile)(process.execPath, [script, SEED, ROUND_COUNT], { maxBuffer: Infinity });
  stored = JSON.parse(stdout);
});

async function waitForQueries() {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  // The read-ahead waits for an idle callback, which Jest never runs.
  const predicate = ({ queryKey }) => !queryKey.includes('readAhead');
  await waitFor(() => expect(client.isFetching({ predicate }) + screen.queryAllByLabelText(/^Loading/).length).toBe(0));
}

/** Opens each destination and each of its tabs, and resolves to the errors and broken texts that it causes. */
async function listDisplayFaults(destinations, records = stored.records) {
  const { desk, userId } = stored;
  const app = await renderApp({ desk, records, member: records.members.find(({ id }) => id === userId) });
  const brokenTexts = [];
  async function readScreen() {
    await waitForQueries();
    brokenTexts.push(...screen.queryAllByText(BROKEN_TEXT).map(({ props }) => props.children));
  }

  for (const [route, params] of destinations) {
    await app.navigate(route, params);
    await readScreen();
    for (const tab of screen.queryAllByRole('tab', { selected: false })) {
      await app.user.press(tab);
      await readScreen();
    }
    await app.runAndSync(() => screen.UNSAFE_getByType(HomeTabs).props.navigation.popTo('Home'));
  }
  const logEntries = await app.services.logger.readEntries();
  return [...brokenTexts, ...logEntries.filter(({ level }) => level !== 'info')];
}

it('displays the lists, the work log and the conflicts', async () => {
  expect(await listDisplayFaults([['Visits'], ['Team'], ['WorkLog'], ['Sync']])).toEqual([]);
});

it('displays the tickets that the generated filter hides', async () => {
  expect(await listDisplayFaults([['Tickets']], { ...stored.records, 'saved-filters': [] })).toEqual([]);
});

it.each([
  ['CustomerDetail', 'customers', 'customerId'],
  ['TicketDetail', 'tickets', 'ticketId'],
  ['SignOff', 'tickets', 'ticketId'],
  ['VisitDetail', 'visits', 'visitId'],
])('displays %s for all generated %s', async (route, resource, parameter) => {
  const destinations = stored.records[resource].map(({ id }) => [route, { [parameter]: id }]);

  expect(await listDisplayFaults(destinations)).toEqual([]);
});

it('builds the report of every generated signature', () => {
  const t = createI18n('en').getFixedT('en', 'signOff');
  const formatters = createFormatters({ t, locale: 'en', distanceUnit: 'km', clock: createManualClock() });

  const reports = stored.records.signatures.map((signature) =>
    JSON.stringify(buildServiceReport(signature, { language: 'en', formatters, images: new Map() })),
  );

  expect(reports.length).toBeGreaterThan(0);
  expect(reports.filter((report) => BROKEN_TEXT.test(report))).toEqual([]);
});
