import { runTransaction } from '../database/transaction.js';
import { insertDeskSettings } from '../desk-settings/sql.js';
import { upsertUser } from '../members/sql.js';
import { interruptQueuedDeliveries } from '../report-deliveries/rules.js';
import { runDeskWrite } from '../sync/deskWrite.js';
import { findDeskByIdentifier, insertDesk, insertOwnerMember, listDesks, replaceCacheVersion } from './sql.js';

const MAX_SLUG_LENGTH = 40;

/** Without `identifier`, one is derived from `name`, with a number if another desk has it. */
export function createDesk({ pool, clock }, { name, identifier, currency, ownerEmail, ownerName }) {
  return runTransaction(pool, async (client) => {
    const ownerUserId = await upsertUser(client, { email: ownerEmail, displayName: ownerName });
    const values = { name, currency, ownerUserId, createdAt: new Date(clock.now()) };
    const slug = identifier ?? createSlug(name);

    let desk = await insertDesk(client, { ...values, identifier: slug });
    if (!desk && identifier) throw new Error(`identifier "${identifier}" belongs to another desk`);
    for (let suffix = 2; !desk; suffix += 1) {
      desk = await insertDesk(client, { ...values, identifier: `${slug}-${suffix}` });
    }
    await insertDeskSettings(client, desk);
    return { desk, owner: await insertOwnerMember(client, desk, ownerName) };
  });
}

export async function getDeskByIdentifier(pool, identifier) {
  const desk = await findDeskByIdentifier(pool, identifier);
  if (!desk) throw new Error(`no desk has the identifier "${identifier}"; list-desks shows them`);
  return desk;
}

/** @returns {Promise<{ identifier: string, cacheVersion: string }[]>} */
export async function invalidateCaches(context) {
  const results = [];
  for (const desk of await listDesks(context.pool)) {
    const result = await runDeskWrite(context, { deskId: desk.id }, async (write) => {
      await interruptQueuedDeliveries(write);
      return replaceCacheVersion(write.client, desk.id);
    });
    results.push(result);
  }
  return results;
}

function createSlug(name) {
  const words = name
    .normalize('NFKD')
    .replace(/[\p{Mark}']/gu, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return words?.join('-').slice(0, MAX_SLUG_LENGTH).replace(/-$/, '') ?? 'desk';
}
