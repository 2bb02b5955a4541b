import { createI18n } from '@i18n/createI18n';
import { createManualClock } from '../../../dev/fakes/createManualClock';
import { buildOperation } from '../../../dev/testing/operationFactories';
import { buildWorkSummary, DESK, TECHNICIAN } from '../../../dev/testing/recordFactories';
import { createChangeFormatters } from '../display/changeFormatters';
import { createFormatters } from '../display/createFormatters';
import { buildUnsentWorkItems } from '../display/unsentWorkItems';
import { buildUnsentWorkReport } from './unsentWorkReport';

const SUBJECT = { ticket: { number: 7, title: 'Printer offline' }, customer: { name: 'Harbor Dental' } };

function buildHtml({ imageUris = new Map(), ...work }) {
  const i18n = createI18n('en');
  const t = i18n.getFixedT(null, 'auth');
  const formatters = createFormatters({ t, locale: 'en-US', distanceUnit: 'km', clock: createManualClock() });
  const changeFormatters = createChangeFormatters({ t: i18n.getFixedT(null, 'sync'), formatters, currency: 'USD' });
  const items = buildUnsentWorkItems(
    { operations: [], drafts: [], drive: null, subjects: { item: SUBJECT }, ...work },
    { t, formatters, changeFormatters, currency: 'USD' },
  );
  return buildUnsentWorkReport({ t, user: TECHNICIAN, desk: DESK, items, imageUris }).html;
}

function buildCreation(resource, payload, files = []) {
  return buildOperation({ id: 'item', kind: 'create', resource, payload, files });
}

it('names the ticket and customer of each item', () => {
  const html = buildHtml({ operations: [buildCreation('comments', { body: 'Done' })] });

  expect(html).toContain('#7 Printer offline · Harbor Dental');
});

it("keeps the user's text as text", () => {
  const html = buildHtml({ operations: [buildCreation('comments', { body: '<b>R&D</b>' })] });

  expect(html).toContain('&lt;b&gt;R&amp;D&lt;/b&gt;');
});

it('holds the signer, the signed totals and the image of a sign-off', () => {
  const workSummary = buildWorkSummary({ totalMinutes: 45, costTotal: '37.50' });
  const signOff = buildCreation('signatures', { signerName: 'Dana Whitfield', workSummary }, [{ key: 'signature' }]);

  const html = buildHtml({ operations: [signOff], imageUris: new Map([['signature', 'data:image/png;base64,AAAA']]) });

  expect(html).toMatch(/Dana Whitfield.*Time: 45 min · Costs: \$37\.50.*src="data:image\/png;base64,AAAA"/s);
});

it("holds a site's name, address and pin, and leaves its access notes out", () => {
  const site = { name: 'Annex', address: 'Rimac 1542', lat: -34.9, lng: -56.1, accessNotes: 'Gate code 4471' };

  const html = buildHtml({ operations: [buildCreation('sites', site)] });

  expect(html).toMatch(/New site for Harbor Dental.*Annex\nRimac 1542\nPin: -34.9, -56.1\nAccess notes: left out/s);
  expect(html).not.toContain('4471');
});

it('says that an image is missing', () => {
  const html = buildHtml({ operations: [buildCreation('comments', { body: 'Done' }, [{ key: 'photo' }])] });

  expect(html).toContain('An image is no longer on the phone.');
});

it('holds a comment draft', () => {
  const html = buildHtml({ drafts: [{ id: 'item', parent: { ticketId: 'ticket' }, body: 'Order toner', photos: [] }] });

  expect(html).toMatch(/Comment on #7 \(draft\).*Order toner/s);
});

it('holds the distance of an unfinished drive', () => {
  const html = buildHtml({ drive: { id: 'item', startedAt: '2027-01-12T08:00:00.000Z', mileageKm: 6.2 } });

  expect(html).toContain('6.2 km driven on an unfinished trip');
});

it('holds the terms of a contract', () => {
  const terms = { startDate: '2027-01-01', endDate: null, includedHours: 50, hourlyRate: '80.00' };

  const html = buildHtml({ operations: [buildCreation('contracts', terms)] });

  expect(html).toContain('From Jan 1, 2027\n50 h included\n$80.00 an hour');
});
