import { RESOURCE_DEFINITIONS } from '@waydesk/domain';
import { prepareStatement } from '../database/statement.js';
import { INSTANT, PLAIN } from './fieldTypes.js';
import { buildPageQuery } from './pageQuery.js';

/**
 * Describes the table of a synchronised resource, and prepares the statements that all of them share.
 * A mergeable resource's table has field_edits, and a deletable one's has deleted_at.
 * Table and column names are the snake_case of the resource and field names.
 * @param {object} definition
 * @param {string} definition.resource route name
 * @param {Record<string, import('./fieldTypes.js').FieldType>} definition.fields all but id, deskId, updatedAt and changedAt
 * @param {string} [definition.idColumn]
 */
export function defineRecordTable(definition) {
  const { resource, fields, idColumn = 'id' } = definition;
  const { isMergeable, isDeletable, isPerUser, parentFields, cache } = RESOURCE_DEFINITIONS[resource];
  const name = resource.replaceAll('-', '_');
  const columns = Object.entries({ id: PLAIN, deskId: PLAIN, ...fields, updatedAt: INSTANT, changedAt: INSTANT }).map(
    ([field, type]) => ({ ...type, field, name: field === 'id' ? idColumn : `"${convertToSnakeCase(field)}"` }),
  );
  const writableColumns = columns.filter((column) => !column.isReadOnly);
  const selectList = columns.map((column) => `${column.select?.(column.name) ?? column.name} AS "${column.field}"`);
  const recordSql = `(SELECT row_to_json(selected) FROM (SELECT ${selectList.join(', ')}) selected)`;
  const deletedAtSql = isDeletable ? 'deleted_at' : 'NULL::timestamptz';
  const rowSql = `${recordSql} AS record, ${deletedAtSql} AS "deletedAt", ${isMergeable ? 'field_edits' : 'NULL'} AS "fieldEdits"`;
  const keySql = `${idColumn} = $1 AND desk_id = $2`;

  // The parameters of INSERT and UPDATE are the writable columns in order, so id is $1 and deskId is $2.
  const columnNames = [...writableColumns.map((column) => column.name), ...(isMergeable ? ['field_edits'] : [])];
  const assignments = columnNames.map(buildAssignment).slice(2);
  const deletionAssignments = ['deleted_at', 'changed_at', ...(isMergeable ? ['field_edits'] : [])].map(
    (columnName, index) => buildAssignment(columnName, index + 2),
  );

  const table = {
    ...definition,
    name,
    columns,
    writableColumns,
    selectList,
    recordSql,
    rowSql,
    deletedAtSql,
    isMergeable,
    isDeletable,
    isPerUser,
    // What a deleted row adds to `deletedParentIds`.
    cacheParentFields: cache.isByParent ? parentFields : [],
  };
  return {
    ...table,
    selectPage: prepareStatement(buildPageQuery(table)),
    selectRow: prepareStatement(`SELECT ${rowSql} FROM ${name} WHERE ${keySql}`),
    insertRow: prepareStatement(`
      INSERT INTO ${name} (${columnNames.join(', ')})
      VALUES (${columnNames.map((columnName, index) => `$${index + 1}`).join(', ')})
      ON CONFLICT (${idColumn}, desk_id) DO NOTHING RETURNING ${recordSql} AS record`),
    updateRow: prepareStatement(`
      UPDATE ${name} SET ${assignments.join(', ')} WHERE ${keySql} RETURNING ${recordSql} AS record`),
    setDeletedAt: prepareStatement(`
      UPDATE ${name} SET ${deletionAssignments.join(', ')} WHERE ${keySql} RETURNING ${recordSql} AS record`),
  };
}

/** The parameter of field_edits has only the entries to replace. */
function buildAssignment(columnName, parameterIndex) {
  return `${columnName} = ${columnName === 'field_edits' ? 'field_edits || ' : ''}$${parameterIndex + 1}`;
}

function convertToSnakeCase(field) {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
