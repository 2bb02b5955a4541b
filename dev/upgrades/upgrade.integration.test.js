import { postCommentDraft, readCommentDraft } from '@repositories/comments/commentDraftRepository';
import { readImageBase64 } from '@repositories/mediaRepository';
import { arriveAtVisit, findActiveVisit } from '@repositories/visitProgressRepository';
import { readPreferences } from '@services/storage/preferenceStorage';
import { REQUIRED_RESOURCES, RESOURCES } from '@waydesk/domain';
import { createServerDevice } from '../testing/createServerDevice';
import { startTestPhone } from '../testing/openTestPhone';
import { findFirstFailure, listOfferedActions, recoverFirstFailure } from '../testing/recoverySteps';
import { loadPhoneFixture, readPhoneFixture, startUpgradedServer } from './releaseFixture';

const PHONE_FIXTURE = readPhoneFixture('1.0');
const LAST_GPS_POINT_TIME = '2024-03-12T10:05:19.011Z';

// The desk once the queue is applied, in any order. The refused cost is left out.
const EXPECTED_RECORDS = {
  members: [{ displayName: 'Maya R. Reyes' }, { displayName: 'Sam Okoro' }],
  customers: [{ name: 'Harbor Dental', notes: 'Use the rear door' }, { name: 'Panadería Ñandú' }],
  contacts: [
    { name: 'Front Desk', role: 'Reception' },
    { name: 'Inés Peña', email: 'ines@example.com' },
  ],
  contracts: [
    { type: 'time', hourlyRate: '85.00' },
    { type: 'managed', includedHours: 10 },
  ],
  tickets: [
    { title: 'Printer offline', number: 1, priority: 'urgent', status: 'resolved' },
    { title: 'Wi-Fi drops', number: 2, status: 'closed' },
    { title: 'Till does not start', status: 'new' },
  ],
  tasks: [
    { text: 'Replace the toner', done: true },
    { text: 'Print a test page', done: false },
  ],
  comments: [
    { body: 'Moved the access point', photoKeys: [expect.any(String)] },
    { body: 'Replaced the fuser', photoKeys: [expect.any(String)] },
    { body: 'Customer is away', internal: true },
  ],
  visits: [
    { notes: 'Completed offline', status: 'completed', mileageKm: 7.5, returnMileageKm: 7.5 },
    { notes: 'Drive in progress', status: 'travelling' },
    { notes: 'Cancelled offline', status: 'cancelled' },
    { notes: 'Edited offline', address: 'Rincón 602' },
    { notes: 'Created offline', status: 'scheduled' },
  ],
  'time-entries': [{ minutes: 35 }, { minutes: 20, note: 'Phone call', billable: false }, { minutes: 45 }],
  costs: [
    { description: 'Toner', total: '20.00' },
    { description: 'Fuser', total: '42.50' },
  ],
  signatures: [{ signerName: 'Alex Rivera' }, { signerName: 'Jordan Ellis' }],
  'saved-filters': [{ priorities: ['urgent'] }],
  conflicts: [],
};

let server;
let initialState;
let phone;

beforeAll(async () => {
  server = await startUpgradedServer('1.0');
  initialState = await server.createBackup();
});
beforeEach(async () => {
  const device = createServerDevice(server.apiUrl);
  await loadPhoneFixture(device.services, PHONE_FIXTURE);
  await device.services.locationService.requestForegroundPermission();
  device.services.connectivityService.setOnline(false);
  phone = await startTestPhone(device);
});
afterEach(async () => {
  await phone.session.closeSession();
  await initialState.restore();
});
afterAll(() => server.stop());

async function connectOffice() {
  return (await server.connectMember(phone.workspace.desk, 'maya@example.com')).api;
}

/** What release 1.0's server answered for `resource`. */
function listCachedRecords(resource) {
  return Object.entries(PHONE_FIXTURE.values)
    .filter(([key]) => key.includes(`:records:${resource}:`))
    .flatMap(([, value]) => JSON.parse(value));
}

function matchEach(expectedRecords) {
  return expect.arrayContaining(expectedRecords.map((fields) => expect.objectContaining(fields)));
}

async function expectDeskRecords(listRecords) {
  for (const [resource, expectedRecords] of Object.entries(EXPECTED_RECORDS)) {
    const records = (await listRecords(resource)).filter(({ isRefused }) => !isRefused);
    expect({ resource, records }).toEqual({ resource, records: matchEach(expectedRecords) });
    expect(records).toHaveLength(expectedRecords.length);
  }
}

function readDraft() {
  const ticket = listCachedRecords('tickets').find(({ number }) => number === 1);
  return readCommentDraft(phone.workspace, { ticketId: ticket.id });
}

/** Downloads an image on a phone that has no copy of it. */
async function downloadImage(key, variant) {
  await phone.workspace.media.deleteAllImages();
  return Buffer.from(await readImageBase64(phone.workspace, key, variant), 'base64');
}

describe('a database of release 1.0', () => {
  it('serves every record with the values that it had', async () => {
    const office = await connectOffice();

    for (const resource of REQUIRED_RESOURCES) {
      expect(await office.listRecords(resource)).toEqual(matchEach(listCachedRecords(resource)));
    }
  });

  it('keeps a deleted customer deleted', async () => {
    const customers = await (await connectOffice()).listRecords('customers');

    expect(customers.map(({ name }) => name)).toEqual(['Harbor Dental', 'Kiln Bakery', 'Panadería Ñandú']);
  });
});

describe('a phone of release 1.0, offline', () => {
  it('opens signed in, with its cache and its whole queue', () => {
    expect(phone.session.getState()).toMatchObject({ status: 'ready', user: { email: 'maya@example.com' } });
    expect(phone.workspace.sync.getStatus()).toMatchObject({
      hasEssentialData: true,
      isFirstSyncComplete: true,
      waitingCount: 34,
      failedCount: 1,
      unreadableCount: 0,
    });
  });

  it('shows the cached records with the queued changes', async () => {
    await expectDeskRecords(phone.workspace.records.listRecords);
  });

  it('has only the resources that are new since 1.0 left to download', () => {
    expect(RESOURCES.filter((resource) => !phone.workspace.records.isComplete(resource))).toEqual([
      'desk-settings',
      'sites',
      'maintenance-plans',
      'checklists',
      'price-items',
      'report-deliveries',
      'notifications',
      'conflicts',
    ]);
  });

  it('offers a recovery for its refused change before its next download', async () => {
    expect(await listOfferedActions(phone)).not.toEqual([]);
  });

  it('keeps every file', async () => {
    for (const [path, base64] of Object.entries(PHONE_FIXTURE.files)) {
      expect(await phone.services.fileStorage.readBase64(path)).toBe(base64);
    }
  });

  it('keeps the draft with its photo', async () => {
    expect(await readDraft()).toMatchObject({ body: 'The tray is also cracked', photos: [{ mimeType: 'image/jpeg' }] });
  });

  it('keeps the preferences', async () => {
    expect(await readPreferences(phone.services.keyValueStorage)).toEqual({ language: 'es', distanceUnit: 'mi' });
  });
});

describe('a phone of release 1.0, reconnected', () => {
  beforeEach(() => phone.setOnline(true));

  it('delivers every queued operation once, without a new sign-in', async () => {
    expect(phone.workspace.sync.getStatus()).toMatchObject({ waitingCount: 0, failedCount: 1, lastError: null });
    await expectDeskRecords((await connectOffice()).listRecords);
  });

  it('can download the earlier and the queued photo and signature', async () => {
    const { records } = phone.workspace;
    const headers = [];
    for (const key of (await records.listRecords('comments')).flatMap(({ photoKeys }) => photoKeys)) {
      headers.push((await downloadImage(key, 'photo')).toString('hex', 0, 2));
    }
    for (const { imageKey } of await records.listRecords('signatures')) {
      headers.push((await downloadImage(imageKey, 'signature')).toString('ascii', 1, 4));
    }

    expect(headers).toEqual(['ffd8', 'ffd8', 'PNG', 'PNG']);
  });

  it('recovers the refused operation', async () => {
    expect(findFirstFailure(phone).lastError.code).toBe('ticket_closed');

    await recoverFirstFailure(phone);

    expect(await (await connectOffice()).listRecords('costs')).toEqual(matchEach([{ description: 'Wall mount' }]));
  });

  it('posts the draft', async () => {
    const draft = await readDraft();

    await postCommentDraft(phone.workspace, draft, draft);
    await phone.waitUntilIdle();

    const comment = await (await connectOffice()).findRecord('comments', draft.id);
    expect(comment).toMatchObject({ body: 'The tray is also cracked', photoKeys: [draft.photos[0].key] });
  });

  it('ends the drive with the mileage of its recorded points', async () => {
    const { id } = await findActiveVisit(phone.workspace);

    await arriveAtVisit(phone.workspace, id, { occurredAt: LAST_GPS_POINT_TIME, isAtSite: false });
    await phone.waitUntilIdle();

    const visit = await (await connectOffice()).findRecord('visits', id);
    expect(visit).toMatchObject({ status: 'on_site', mileageKm: 3, mileageSource: 'gps' });
  });
});
