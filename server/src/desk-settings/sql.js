import { createComputedType, JSON_DOCUMENT, PLAIN, TEXT } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const DESK_SETTINGS = defineRecordTable({
  resource: 'desk-settings',
  fields: {
    name: createComputedType('(SELECT name FROM desks WHERE desks.id = desk_id)'),
    currency: createComputedType('(SELECT currency FROM desks WHERE desks.id = desk_id)'),
    logoKey: PLAIN,
    phone: TEXT,
    email: TEXT,
    address: TEXT,
    countryCode: PLAIN,
    timeZone: PLAIN,
    language: PLAIN,
    distanceUnit: PLAIN,
    installUrl: TEXT,
    hourlyRates: JSON_DOCUMENT,
    mileageRates: JSON_DOCUMENT,
  },
});

/** Adds the default settings of a desk that `insertDesk` has created in the same transaction. */
export async function insertDeskSettings(client, desk) {
  // changed_at is unique within a desk, and the owner's membership takes createdAt.
  await client.query(
    `INSERT INTO desk_settings (id, desk_id, updated_at, changed_at)
     VALUES ($1, $1, $2, $2::timestamptz - interval '1 millisecond')`,
    [desk.id, desk.createdAt],
  );
}

/** @param {import('pg').Pool | import('pg').PoolClient} client */
export async function getDeskSettings(client, deskId) {
  const { rows } = await client.query(DESK_SETTINGS.selectRow([deskId, deskId]));
  return rows[0].record;
}

export async function updateDeskColumns(client, { deskId, name, currency }) {
  await client.query('UPDATE desks SET name = $2, currency = $3 WHERE id = $1', [deskId, name, currency]);
}

/** True if a change of currency would change what a stored amount means. A desk's rate counts once it prices work. */
export async function hasDeskAmounts(client, deskId) {
  const { rows } = await client.query(
    `SELECT EXISTS (SELECT FROM costs WHERE desk_id = $1 AND deleted_at IS NULL)
       OR EXISTS (SELECT FROM price_items WHERE desk_id = $1 AND deleted_at IS NULL)
       OR EXISTS (SELECT FROM contracts WHERE desk_id = $1 AND deleted_at IS NULL AND hourly_rate IS NOT NULL)
       OR (hourly_rates <> '[]' AND EXISTS (SELECT FROM time_entries WHERE desk_id = $1 AND deleted_at IS NULL))
       OR (mileage_rates <> '[]' AND EXISTS (
         SELECT FROM visits WHERE desk_id = $1 AND deleted_at IS NULL AND (mileage_km > 0 OR return_mileage_km > 0)
       )) AS "hasAmounts"
     FROM desk_settings WHERE desk_id = $1`,
    [deskId],
  );
  return rows[0].hasAmounts;
}

/** The language of the account's linked desk, or else of the current desk whose membership changed last. */
export async function findAccountLanguage(client, email) {
  const { rows } = await client.query(
    `SELECT language FROM members JOIN desk_settings USING (desk_id) JOIN users ON users.id = user_id
     WHERE users.email = $1 AND removed_at IS NULL
     ORDER BY desk_id IS NOT DISTINCT FROM linked_desk_id DESC, members.changed_at DESC LIMIT 1`,
    [email],
  );
  return rows[0]?.language;
}
