import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEMO_CHECKLISTS, DEMO_PRICE_ITEMS } from './demoCatalogs.mjs';
import { renderDemoImage } from './demoImages.mjs';

const DEMO_SETTINGS = {
  phone: '2916 0100',
  email: 'desk@northside.example',
  address: 'Rambla O’Higgins 5010, Montevideo',
  'country-code': 'UY',
  // The demo's days and times are those of this process.
  'time-zone': Intl.DateTimeFormat().resolvedOptions().timeZone,
  'distance-unit': 'km',
  'hourly-rate': '75',
  'mileage-rate': '0.45/km',
  'install-url': 'https://northside.example/app',
};

async function seedSettings(server, desk) {
  const logoDirectory = await mkdtemp(path.join(tmpdir(), 'waydesk-logo-'));
  const logoPath = path.join(logoDirectory, 'logo.png');
  try {
    await writeFile(logoPath, await renderDemoImage('logo'));
    await server.runAdminCommand('update-desk', { desk: desk.identifier, ...DEMO_SETTINGS, logo: logoPath });
  } finally {
    await rm(logoDirectory, { recursive: true });
  }
}

/** Creates what a manager sets up in the dashboard: the settings, the checklists and the price list. */
export async function seedDeskSetup(server, desk, managerApi) {
  await seedSettings(server, desk);
  for (const checklist of DEMO_CHECKLISTS) {
    await managerApi.createChecklist(checklist);
  }
  for (const priceItem of DEMO_PRICE_ITEMS) {
    await managerApi.createPriceItem(priceItem);
  }
}
