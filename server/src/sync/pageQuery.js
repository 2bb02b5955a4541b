import { LIMITS } from '@waydesk/domain';
import { formatInstant } from '../database/statement.js';

const ESTIMATED_BYTES_PER_FIELD = 40;

/**
 * Builds the query for one page of a list, which returns the response body as JSON text.
 * The page is cut by estimated size first, so that no JSON is built for the rows after it.
 * string_agg takes the order of `candidates`; sorting again there would add half to the query's time.
 * Parameters: $1 desk id, $2 updatedSince or null, $3 limit, and for a per-user table $4 user id.
 */
export function buildPageQuery({ name, columns, selectList, deletedAtSql, isPerUser, parentIdSql }) {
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
    ), page AS (
      SELECT
        string_agg(row_to_json(selected)::text, ',') FILTER (WHERE NOT is_deleted) AS items,
        json_agg(selected.id) FILTER (WHERE is_deleted) AS deleted_ids,
        json_agg(DISTINCT ${parentIdSql}) FILTER (WHERE is_deleted AND ${parentIdSql} IS NOT NULL) AS parent_ids,
        max(changed_at) AS last_changed_at
      FROM candidates, LATERAL (SELECT ${selectList.join(', ')}) selected
      WHERE coalesce(byte_offset, 0) < ${LIMITS.listPageBytes.max}
    )
    SELECT format(
      '{"items":[%s],"deletedIds":%s,"deletedParentIds":%s,"nextUpdatedSince":%s,"hasMore":%s}',
      items,
      coalesce(deleted_ids, '[]'),
      coalesce(parent_ids, '[]'),
      coalesce(to_json(${formatInstant('coalesce(last_changed_at, $2)')}), 'null'),
      to_json(coalesce((SELECT max(changed_at) FROM ${name} WHERE ${scopeSql}) > last_changed_at, false))
    ) AS body
    FROM page`;
}
