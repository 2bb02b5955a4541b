import { writePreferences } from '@services/storage/preferenceStorage';
import { createInMemoryServices } from '../../dev/fakes/createInMemoryServices';
import { renderComponent } from '../../dev/testing/renderComponent';

it('applies the chosen appearance to native dialogs', async () => {
  const services = createInMemoryServices();
  await writePreferences(services.keyValueStorage, { appearance: 'dark' });

  await renderComponent(null, { services });

  expect(services.systemAppearance.appearance).toBe('dark');
});
