import { createFakeKeyValueStorage } from '../../../dev/fakes/createFakeKeyValueStorage';
import { createInMemoryLogger } from '../../../dev/fakes/createInMemoryLogger';
import { createMemoryStore } from '../../../dev/fakes/createMemoryStore';
import { buildDrive } from '../../../dev/testing/trackFactories';
import { createTrackStorage } from './trackStorage';

const TRACK_ID = { userId: 'user-1', deskId: 'desk-1', visitId: 'visit-1' };

async function createActiveStorage() {
  const keyValueStorage = createFakeKeyValueStorage(createMemoryStore());
  const trackStorage = createTrackStorage(keyValueStorage, createInMemoryLogger());
  await trackStorage.setActiveTrack(TRACK_ID);
  return {
    keyValueStorage,
    trackStorage,
    readAfterRestart: () => createTrackStorage(keyValueStorage, createInMemoryLogger()).readPoints(TRACK_ID),
  };
}

it('returns the points of several chunks in order after a restart', async () => {
  const { trackStorage, readAfterRestart } = await createActiveStorage();
  const points = buildDrive({ pointCount: 2450 });

  await trackStorage.appendPoints(points);

  expect(await readAfterRestart()).toEqual(points);
});

it('rewrites only the last chunk for a new point', async () => {
  const { keyValueStorage, trackStorage } = await createActiveStorage();
  const points = buildDrive({ pointCount: 451 });
  await trackStorage.appendPoints(points.slice(0, -1));
  const setItem = jest.spyOn(keyValueStorage, 'setItem');

  await trackStorage.appendPoints(points.slice(-1));

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['track:user-1:desk-1:visit-1:2']);
});

it('loses no point when batches are appended concurrently', async () => {
  const { trackStorage, readAfterRestart } = await createActiveStorage();
  const points = buildDrive({ pointCount: 20 });

  await Promise.all(points.map((point) => trackStorage.appendPoints([point])));

  expect(await readAfterRestart()).toEqual(points);
});

it('continues the active track after a restart', async () => {
  const { keyValueStorage, trackStorage, readAfterRestart } = await createActiveStorage();
  const points = buildDrive({ pointCount: 6 });
  await trackStorage.appendPoints(points.slice(0, 3));

  await createTrackStorage(keyValueStorage).appendPoints(points.slice(3));

  expect(await readAfterRestart()).toEqual(points);
});

it('writes the points of a failed write with the next batch', async () => {
  const { keyValueStorage, trackStorage, readAfterRestart } = await createActiveStorage();
  const points = buildDrive({ pointCount: 2 });
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await expect(trackStorage.appendPoints([points[0]])).rejects.toThrow('disk full');

  await trackStorage.appendPoints([points[1]]);

  expect(await readAfterRestart()).toEqual(points);
});

it('returns the other chunks when one is unreadable', async () => {
  const { keyValueStorage, trackStorage, readAfterRestart } = await createActiveStorage();
  await trackStorage.appendPoints(buildDrive({ pointCount: 250 }));

  await keyValueStorage.setItem('track:user-1:desk-1:visit-1:0', '{"formatVersion":1,"ro');

  expect(await readAfterRestart()).toHaveLength(50);
});

it('stores nothing without an active track', async () => {
  const { keyValueStorage, trackStorage } = await createActiveStorage();
  await trackStorage.clearActiveTrack();

  await trackStorage.appendPoints(buildDrive({ pointCount: 1 }));

  expect(await keyValueStorage.getAllKeys()).toEqual([]);
});

it('lists a track only for its own user and desk', async () => {
  const { trackStorage } = await createActiveStorage();
  await trackStorage.appendPoints(buildDrive({ pointCount: 250 }));

  expect(await trackStorage.listVisitIds(TRACK_ID)).toEqual(['visit-1']);
  expect(await trackStorage.listVisitIds({ ...TRACK_ID, userId: 'user-2' })).toEqual([]);
  expect(await trackStorage.listVisitIds({ ...TRACK_ID, deskId: 'desk-2' })).toEqual([]);
});

it('deletes every chunk of a track', async () => {
  const { trackStorage } = await createActiveStorage();
  await trackStorage.appendPoints(buildDrive({ pointCount: 250 }));

  await trackStorage.deleteTrack(TRACK_ID);

  expect(await trackStorage.readPoints(TRACK_ID)).toEqual([]);
});

it('copies a track to another visit', async () => {
  const { trackStorage } = await createActiveStorage();
  const points = buildDrive({ pointCount: 250 });
  await trackStorage.appendPoints(points);

  await trackStorage.copyTrack(TRACK_ID, { ...TRACK_ID, visitId: 'visit-2' });

  expect(await trackStorage.readPoints({ ...TRACK_ID, visitId: 'visit-2' })).toEqual(points);
});
