import { prepareStatement } from '../database/statement.js';
import { INSTANT, PLAIN } from './fieldTypes.js';
import { buildPageQuery } from './pageQuery.js';

/**
 * Describes the table of a synchronised resource, and prepares the statements that all of them share.
 * Table and column names are the snake_case of the resource and field names.
 * @param {object} definition
 * @param {string} definition.resource route name
 * @param {Record<string, import('./fieldTypes.js').FieldType>} definition.fields all but id, deskId, updatedAt and changedAt
 * @param {string} [definition.idColumn]
 * @param {boolean} [definition.isMergeable] has field_updated_at
 * @param {boolean} [definition.isDeletable] has deleted_at
 * @param {boolean} [definition.isPerUser] a member lists only the row with their user_id
 * @param {string} [definition.parentIdSql] what a deleted row adds to `deletedParentIds`
 */
export function defineRecordTable(definition) {
  const { resource, fields, idColumn = 'id', isMergeable = false, isDeletable = false } = definition;
  const name = resource.replace('-', '_');
  const columns = Object.entries({ id: PLAIN, deskId: PLAIN, ...fields, updatedAt: INSTANT, changedAt: INSTANT }).map(
    ([field, type]) => ({ ...type, field, name: field === 'id' ? idColumn : `"${convertToSnakeCase(field)}"` }),
  );
  const writableColumns = columns.filter((column) => !column.isReadOnly);
  const selectList = columns.map((column) => `${column.select?.(column.name) ?? column.name} AS "${column.field}"`);
  const recordSql = `(SELECT row_to_json(record) FROM (SELECT ${selectList.join(', ')}) record)`;
  const deletedAtSql = isDeletable ? 'deleted_at' : 'NULL::timestamptz';
  const keySql = `${idColumn} = $1 AND desk_id = $2`;

  // The parameters of INSERT and UPDATE are the writable columns in order, so id is $1 and deskId is $2.
  const assignments = writableColumns.map((column, index) => `${column.name} = $${index + 1}`).slice(2);
  if (isMergeable) assignments.push(`field_updated_at = field_updated_at || $${writableColumns.length + 1}`);

  const table = { ...definition, name, columns, writableColumns, selectList, recordSql, deletedAtSql };
  return {
    ...table,
    selectPage: prepareStatement(buildPageQuery(table)),
    selectRow: prepareStatement(`
      SELECT ${recordSql} AS record, ${deletedAtSql} AS "deletedAt",
        ${isMergeable ? 'field_updated_at' : 'NULL'} AS "fieldUpdatedAt"
      FROM ${name} WHERE ${keySql}`),
    insertRow: prepareStatement(`
      INSERT INTO ${name} (${writableColumns.map((column) => column.name).join(', ')})
      VALUES (${writableColumns.map((column, index) => `$${index + 1}`).join(', ')})
      ON CONFLICT (${idColumn}, desk_id) DO NOTHING RETURNING ${recordSql} AS record`),
    updateRow: prepareStatement(`
      UPDATE ${name} SET ${assignments.join(', ')} WHERE ${keySql} RETURNING ${recordSql} AS record`),
    setDeletedAt: prepareStatement(`
      UPDATE ${name} SET deleted_at = $3, changed_at = $4 WHERE ${keySql} RETURNING ${recordSql} AS record`),
  };
}

function convertToSnakeCase(field) {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
