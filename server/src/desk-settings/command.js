import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { LIMITS } from '@waydesk/domain';
import { getDeskByIdentifier } from '../admin/desks.js';
import { inspectImage, processImage } from '../media/images.js';
import { insertImageIfAbsent } from '../media/sql.js';
import { parseSettings } from './input.js';
import { SettingsError, updateDeskSettings } from './rules.js';
import { getDeskSettings } from './sql.js';

/** The options of the admin command `update-desk`, as `[flags, description]`. */
export const UPDATE_DESK_OPTIONS = [
  ['--name <name>', "the desk's name"],
  ['--logo <path>', 'a PNG or JPEG file for reports'],
  ['--phone <phone>', 'the phone number for reports'],
  ['--email <email>', 'the email address for reports'],
  ['--address <address>', 'the postal address for reports'],
  ['--currency <code>', 'ISO 4217 currency; only until the desk has amounts'],
  ['--country-code <code>', 'ISO 3166-1 country, such as UY'],
  ['--time-zone <name>', 'IANA time zone, such as America/Montevideo'],
  ['--language <code>', 'the language of mails: en or es'],
  ['--distance-unit <unit>', 'km or mi'],
  ['--hourly-rate <amount>', 'the rate for work without a contract rate'],
  ['--mileage-rate <amount>', 'such as 0.45/km or 0.70/mi'],
  ['--install-url <url>', 'where staff install the app'],
];

export async function runUpdateDesk(context, options) {
  const desk = await getDeskByIdentifier(context.pool, options.desk);
  const { distanceUnit } = await getDeskSettings(context.pool, desk.id);
  const { values, problems } = parseSettings(options, { decimalSeparator: '.', distanceUnit });
  if (Object.keys(problems).length > 0) throw new SettingsError(problems);
  if (options.logo !== undefined) values.logoKey = options.logo ? await storeLogo(context, desk, options.logo) : null;

  const settings = await updateDeskSettings(context, { deskId: desk.id }, values);
  return { record: settings, text: `Saved the settings of "${settings.name}".` };
}

async function storeLogo({ pool, clock }, desk, path) {
  const file = await readFile(path);
  if (file.length > LIMITS.imageBytes.max) throw new Error(`logo ${path} has more than ${LIMITS.imageBytes.max} bytes`);
  const image = await processImage(file, (await inspectImage(file)).format);
  const id = randomUUID();
  const createdAt = new Date(clock.now());
  await insertImageIfAbsent(pool, { ...image, id, deskId: desk.id, userId: desk.ownerUserId, createdAt });
  return id;
}
