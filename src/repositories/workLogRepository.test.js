import Papa from 'papaparse';
import { createNumberFormatters } from '@formatters/display/numberFormatters';
import { createI18n } from '@i18n/createI18n';
import { openTestPhone } from '../../dev/testing/openTestPhone';
import {
  buildContract,
  buildCost,
  buildCustomer,
  buildDeskSettings,
  buildTicket,
  buildTimeEntry,
  buildVisit,
  CUSTOMER,
  TECHNICIAN,
} from '../../dev/testing/recordFactories';
import { createTicket } from './ticketRepository';
import { createTimeEntry } from './timeEntryRepository';
import { exportWorkLog, getWorkLog } from './workLogRepository';

const TICKET = buildTicket({ number: 1042 });
const ticketId = TICKET.id;
const FILTER = { firstDay: '2027-01-11', lastDay: '2027-01-17', userId: TECHNICIAN.id, customerId: null };

const ONE_OF_EACH_KIND = {
  contracts: [buildContract({ hourlyRate: '1085.50' })],
  'time-entries': [buildTimeEntry({ ticketId, start: '2027-01-11T08:00:00.000Z', minutes: 45, note: 'Diagnóstico' })],
  costs: [buildCost({ ticketId, quantity: '3', unitPrice: '412.50' })],
  visits: [buildVisit({ status: 'completed', address: 'Alzaibar 1320', mileageKm: 12.3, mileageSource: 'gps' })],
};

function buildFormat({ language = 'en', distanceUnit = 'km', currency = 'USD' } = {}) {
  const { decimalSeparator, convertFromKm } = createNumberFormatters({ locale: language, distanceUnit });
  return { t: createI18n(language).t, currency, decimalSeparator, distanceUnit, convertFromKm };
}

function openPhone(records) {
  return openTestPhone({ records: { tickets: [TICKET], ...records }, isOnline: false });
}

async function exportDocument(phone, formatOptions, filter = FILTER) {
  await exportWorkLog(phone.workspace, filter, buildFormat(formatOptions));
  return phone.services.documentSharing.sharedDocuments[0];
}

async function exportRows(phone, formatOptions) {
  const { content } = await exportDocument(phone, formatOptions);
  return Papa.parse(content, { header: true, delimiter: ',' }).data;
}

describe('getWorkLog', () => {
  it("rejects a technician's request for the whole team", async () => {
    const { workspace } = await openPhone();

    await expect(getWorkLog(workspace, { ...FILTER, userId: null })).rejects.toMatchObject({
      code: 'manager_required',
    });
  });
});

describe('exportWorkLog', () => {
  it('writes a byte order mark and one row per time entry, cost and trip, oldest first', async () => {
    const { content } = await exportDocument(await openPhone(ONE_OF_EACH_KIND));

    expect(content.split('\r\n')).toEqual([
      '\uFEFFDate,Member,Customer,Ticket number,Description,Billable,Minutes,Contract rate (USD/h),Amount (USD),Distance (km),' +
        'Start,End,Travel minutes,Quantity,Unit price (USD),Mileage amount (USD),Labour amount (USD),' +
        'Break minutes,Included minutes,Overlap minutes',
      '2027-01-11,Sam Okoro,Harbor Dental,1042,Diagnóstico,Yes,45,1085.50,,,2027-01-11 08:00,2027-01-11 08:45,,,,,814.13,,,',
      '2027-01-11,Sam Okoro,Harbor Dental,1042,Toner,,,,1237.50,,,,,3,412.50,,,,,',
      '2027-01-12,Sam Okoro,Harbor Dental,,Trip to site: Alzaibar 1320,,,,,12.3,2027-01-12 07:45,2027-01-12 08:15,30,,,,,,,',
    ]);
  });

  it('separates columns with semicolons where the decimal separator is a comma', async () => {
    const { content } = await exportDocument(await openPhone(ONE_OF_EACH_KIND), { language: 'es' });

    expect(content.split('\r\n').slice(1)).toEqual([
      '2027-01-11;Sam Okoro;Harbor Dental;1042;Diagnóstico;Sí;45;1085,50;;;2027-01-11 08:00;2027-01-11 08:45;;;;;814,13;;;',
      '2027-01-11;Sam Okoro;Harbor Dental;1042;Toner;;;;1237,50;;;;;3;412,50;;;;;',
      '2027-01-12;Sam Okoro;Harbor Dental;;Viaje de ida: Alzaibar 1320;;;;;12,3;2027-01-12 07:45;2027-01-12 08:15;30;;;;;;;',
    ]);
  });

  it('writes distances in the chosen unit', async () => {
    const rows = await exportRows(await openPhone(ONE_OF_EACH_KIND), { distanceUnit: 'mi' });

    expect(rows[2]['Distance (mi)']).toBe('7.6');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line', '\tcell'])(
    'keeps the text %j from running as a formula',
    async (note) => {
      const rows = await exportRows(await openPhone({ 'time-entries': [buildTimeEntry({ ticketId, note })] }));

      expect(rows[0].Description).toBe(`'${note}`);
    },
  );

  it("keeps a customer's name from running as a formula", async () => {
    const rows = await exportRows(
      await openPhone({ ...ONE_OF_EACH_KIND, customers: [{ ...CUSTOMER, name: '@Home' }] }),
    );

    expect(rows[0].Customer).toBe("'@Home");
  });

  it('keeps quotes, separators and line breaks inside their cell', async () => {
    const note = '27" monitor, stand;\nand cable';
    const rows = await exportRows(await openPhone({ 'time-entries': [buildTimeEntry({ ticketId, note })] }));

    expect(rows).toMatchObject([{ Description: note, Minutes: '30' }]);
  });

  it("takes each rate from the customer's contract on the entry's day", async () => {
    const otherCustomer = buildCustomer();
    const phone = await openPhone({
      customers: [otherCustomer],
      contracts: [
        buildContract({ endDate: '2027-01-11', hourlyRate: '80.00' }),
        buildContract({ startDate: '2027-01-13', hourlyRate: '95.00' }),
        buildContract({ customerId: otherCustomer.id, hourlyRate: '1.00' }),
      ],
      'time-entries': [11, 12, 13].map((day) => buildTimeEntry({ ticketId, start: `2027-01-${day}T08:00:00.000Z` })),
    });

    expect((await exportRows(phone)).map((row) => row['Contract rate (USD/h)'])).toEqual(['80.00', '', '95.00']);
  });

  it.each([
    ['a', 'b'],
    ['b', 'a'],
  ])('takes the rate of the managed contract, with the ids %s and %s', async (managedId, otherId) => {
    const phone = await openPhone({
      contracts: [
        buildContract({ id: managedId, type: 'managed', hourlyRate: '95.00' }),
        buildContract({ id: otherId }),
      ],
      'time-entries': [buildTimeEntry({ ticketId })],
    });

    expect(await exportRows(phone)).toMatchObject([{ 'Contract rate (USD/h)': '95.00' }]);
  });

  it("writes an amount with the currency's decimals", async () => {
    const phone = await openPhone({ costs: [buildCost({ ticketId, quantity: '2.5', unitPrice: '1999' })] });

    expect(await exportRows(phone, { currency: 'CLP' })).toMatchObject([{ 'Amount (CLP)': '4998' }]);
  });

  it.each([
    ['USD', '5', '5.00'],
    ['USD', '0.1250', '0.125'],
    ['CLP', '1999.00', '1999'],
  ])('writes the %s unit price %s as %s', async (currency, unitPrice, expectedText) => {
    const phone = await openPhone({ costs: [buildCost({ ticketId, quantity: '2.500', unitPrice })] });

    expect(await exportRows(phone, { currency })).toMatchObject([
      { Quantity: '2.5', [`Unit price (${currency})`]: expectedText },
    ]);
  });

  it('ends an entry after its work and its break, on the next day if need be', async () => {
    const timeEntry = buildTimeEntry({ ticketId, start: '2027-01-11T22:00:00.000Z', minutes: 150, breakMinutes: 30 });

    expect(await exportRows(await openPhone({ 'time-entries': [timeEntry] }))).toMatchObject([
      { Date: '2027-01-11', Start: '2027-01-11 22:00', End: '2027-01-12 01:00', Minutes: '150', 'Break minutes': '30' },
    ]);
  });

  it('leaves the labour amount empty without a rate', async () => {
    const phone = await openPhone({ 'time-entries': [buildTimeEntry({ ticketId })] });

    expect(await exportRows(phone)).toMatchObject([{ Billable: 'Yes', 'Labour amount (USD)': '' }]);
  });

  it("prices time at the desk's rate without writing it as the contract's", async () => {
    const phone = await openPhone({
      'desk-settings': [buildDeskSettings({ hourlyRates: [{ from: null, amount: '70.00' }] })],
      'time-entries': [buildTimeEntry({ ticketId })],
    });

    expect(await exportRows(phone)).toMatchObject([{ 'Contract rate (USD/h)': '', 'Labour amount (USD)': '35.00' }]);
  });

  it('writes the travel time of a drive without mileage', async () => {
    const phone = await openPhone({ visits: [buildVisit({ status: 'completed' })] });

    expect(await exportRows(phone)).toMatchObject([{ 'Travel minutes': '30', 'Distance (km)': '' }]);
  });

  it('marks a distance that GPS measured only in part', async () => {
    const visit = buildVisit({
      status: 'completed',
      address: 'Alzaibar 1320',
      mileageKm: 4,
      mileageSource: 'gps_incomplete',
    });

    expect(await exportRows(await openPhone({ visits: [visit] }))).toMatchObject([
      { Description: 'Trip to site: Alzaibar 1320 (GPS incomplete)' },
    ]);
  });

  it('gives no rate to time that is not billable', async () => {
    const phone = await openPhone({
      contracts: [buildContract()],
      'time-entries': [buildTimeEntry({ ticketId, billable: false })],
    });

    expect(await exportRows(phone)).toMatchObject([{ Billable: 'No', 'Contract rate (USD/h)': '' }]);
  });

  it('includes unsent time on a ticket that has no number yet', async () => {
    const phone = await openPhone();
    const newTicketId = await createTicket(phone.workspace, { customerId: CUSTOMER.id, title: 'Router down' });
    const values = { start: '2027-01-12T08:00:00.000Z', minutes: 20, billable: true, note: '' };
    await createTimeEntry(phone.workspace, { ticketId: newTicketId }, values);

    expect(await exportRows(phone)).toMatchObject([{ 'Ticket number': 'Pending', Description: 'Router down' }]);
  });

  it('names the file after the member, the customer and the period', async () => {
    const { fileName } = await exportDocument(
      await openPhone(ONE_OF_EACH_KIND),
      {},
      { ...FILTER, customerId: CUSTOMER.id },
    );

    expect(fileName).toBe('Work-log_Sam-Okoro_Harbor-Dental_2027-01-11_2027-01-17.csv');
  });

  it('rejects while the costs are not downloaded', async () => {
    const phone = await openTestPhone({ records: { tickets: [TICKET], ...ONE_OF_EACH_KIND } });
    phone.network.failRequests('GET /costs');
    phone.backend.invalidateCaches();
    await phone.syncNow();

    await expect(exportDocument(phone)).rejects.toMatchObject({ code: 'download_incomplete' });
  });
});
