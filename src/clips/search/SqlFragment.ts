import type { SqlValue } from '../../storage/Database';

/** A part of a statement, with the values of its `?` placeholders. */
export type SqlFragment = { sql: string; parameters: SqlValue[] };

export function joinConditions(conditions: SqlFragment[], operator: 'AND' | 'OR'): SqlFragment {
  if (conditions.length === 0)
    return { sql: operator === 'AND' ? 'TRUE' : 'FALSE', parameters: [] };
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `)})`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}
