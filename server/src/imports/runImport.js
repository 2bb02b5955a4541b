import { setImmediate } from 'node:timers/promises';
import { runDeskWrite } from '../sync/deskWrite.js';
import { insertRecord } from '../sync/records.js';
import { buildReport } from './report.js';

// A batch holds the desk's lock, or in a preview the event loop. It ends at whichever limit it reaches first.
const BATCH_RECORD_COUNT = 250;
const BATCH_PLANNING_MS = 15;

/**
 * @typedef {object} Upload
 * @property {import('./kinds.js').ImportKind} kind
 * @property {import('./files/table.js').Table} table
 * @property {(string|null)[]} fields one for each column
 *
 * @typedef {object} RowResult
 * @property {number} rowNumber
 * @property {object} entry the row's values
 * @property {'new'|'extended'|'existing'|'repeated'|'skipped'} status `extended` adds sites or contacts to a customer
 * @property {string[]} addedResources one for each record that the row adds
 * @property {import('./cellValues.js').Problem[]} problems
 */

/**
 * Returns what `saveImport` would do now.
 * @param {Upload} upload
 * @returns {Promise<import('./report.js').Report>}
 */
export async function previewImport({ pool }, deskId, upload) {
  const plan = createPlan(deskId, upload);
  await plan.loadChanges(pool);
  while (!plan.isComplete()) {
    plan.planBatch();
    await setImmediate();
  }
  return buildReport(upload.kind, plan.results);
}

/**
 * Saves the rows in short transactions, between which the desk's other writes get their turn. Each batch is planned
 * under the desk's lock and holds whole rows, so an import that is concurrent, repeated or resumed adds no record twice.
 * @param {{ deskId: string, member?: object }} author
 * @param {Upload} upload
 * @returns {Promise<import('./report.js').Report>}
 */
export async function saveImport(context, author, upload) {
  const plan = createPlan(author.deskId, upload);
  // The bulk is read before the lock is taken.
  await plan.loadChanges(context.pool);
  while (!plan.isComplete()) {
    await runDeskWrite(context, author, async (write) => {
      await plan.loadChanges(write.client);
      // The pool pipelines these in order, so a customer is inserted before its children.
      await Promise.all(
        plan.planBatch().map(async ({ index, record }) => {
          index.markLoaded(await insertRecord(write, index.table, { ...record, updatedAt: write.now }));
        }),
      );
    });
  }
  return buildReport(upload.kind, plan.results);
}

function createPlan(deskId, { kind, table, fields }) {
  const readEntry = kind.createEntryReader(table, fields);
  const { indexes, planEntry } = kind.createPlanner(deskId);
  const results = [];
  const addedIds = new Set();
  const isComplete = () => results.length === table.rows.length;

  function planRow(row, additions) {
    const entry = readEntry(row);
    const result = { rowNumber: row.number, entry, addedResources: [] };
    const errors = row.problem ? [{ code: row.problem }] : entry.errors;
    if (errors.length > 0) return { ...result, status: 'skipped', problems: errors };

    const { recordId, keptFields } = planEntry(entry, (index, record) => {
      index.addRecord(record);
      additions.push({ index, record });
      addedIds.add(record.id);
      result.addedResources.push(index.table.resource);
      return record;
    });
    const problems = [...entry.warnings, ...keptFields.map((field) => ({ code: 'notOverwritten', field }))];
    return { ...result, status: getStatus(result.addedResources, recordId), problems };
  }

  function getStatus(addedResources, recordId) {
    if (addedResources.includes(kind.resource)) return 'new';
    if (addedResources.length > 0) return 'extended';
    return addedIds.has(recordId) ? 'repeated' : 'existing';
  }

  /** Plans the next rows, and returns the records that they add. */
  function planBatch() {
    const additions = [];
    const deadlineMs = performance.now() + BATCH_PLANNING_MS;
    do results.push(planRow(table.rows[results.length], additions));
    while (!isComplete() && additions.length < BATCH_RECORD_COUNT && performance.now() < deadlineMs);
    return additions;
  }

  async function loadChanges(client) {
    for (const index of indexes) await index.loadChanges(client);
  }

  return { results, isComplete, planBatch, loadChanges };
}
