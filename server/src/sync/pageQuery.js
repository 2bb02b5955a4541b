import { LIMITS } from '@waydesk/domain';

const ESTIMATED_BYTES_PER_FIELD = 40;

/**
 * Builds the query for one page of a list, which returns a row with the JSON text of each record or tombstone.
 * The page is cut by estimated size first, so that no JSON is built for the rows after it. No step of the plan collects
 * the rows, so PostgreSQL sends the first while it builds the others.
 * Parameters: $1 desk id, $2 updatedSince or null, $3 limit, and for a per-user table $4 user id.
 */
export function buildPageQuery({ name, columns, selectList, deletedAtSql, isPerUser }) {
  const scopeSql = isPerUser ? 'desk_id = $1 AND user_id = $4' : 'desk_id = $1';
  const textSizes = columns.filter((column) => column.measure).map((column) => column.measure(column.name));
  const byteCountSql = [columns.length * ESTIMATED_BYTES_PER_FIELD, ...textSizes].join(' + ');

  return `
    WITH candidates AS (
      SELECT *, ${deletedAtSql} IS NOT NULL AS is_deleted,
        sum(${byteCountSql}) OVER (ORDER BY changed_at ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS byte_offset
      FROM ${name}
      WHERE ${scopeSql} AND changed_at > coalesce($2::timestamptz, '-infinity')
      ORDER BY changed_at
      LIMIT $3
    )
    SELECT row_to_json(selected)::text AS "recordJson", is_deleted AS "isDeleted",
      changed_at < (SELECT max(changed_at) FROM ${name} WHERE ${scopeSql}) AS "hasMore"
    FROM candidates, LATERAL (SELECT ${selectList.join(', ')}) selected
    WHERE coalesce(byte_offset, 0) < ${LIMITS.listPageBytes.max}
    ORDER BY changed_at`;
}
