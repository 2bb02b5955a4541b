import { createInMemoryLogger } from '../../../dev/fakes/createInMemoryLogger';
import { createInMemoryServices } from '../../../dev/fakes/createInMemoryServices';
import { readPreferences, writePreferences } from './preferenceStorage';

it('reads the preferences that were written', async () => {
  const { keyValueStorage } = createInMemoryServices();

  await writePreferences(keyValueStorage, { distanceUnit: 'mi' });

  expect(await readPreferences(keyValueStorage)).toEqual({ distanceUnit: 'mi' });
});

it('returns no preferences when the stored value is not JSON', async () => {
  const { keyValueStorage } = createInMemoryServices();

  await keyValueStorage.setItem('preferences', '{"appear');

  expect(await readPreferences(keyValueStorage, createInMemoryLogger())).toEqual({});
});
