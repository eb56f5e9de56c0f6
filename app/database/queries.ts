import type { SqlConnection, SqlValue } from '@/platform/types';

/** A `WHERE` expression and its parameters. */
export interface SqlFilter {
  where: string;
  params: SqlValue[];
}

/** The right side of `IN`, for a list bound as one JSON array parameter. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Runs a query that selects a JSON column named `data`, and parses each row. */
export async function selectJsonRows<Value>(
  sql: SqlConnection,
  query: string,
  params: SqlValue[],
): Promise<Value[]> {
  const rows = await sql.getAllAsync<{ data: string }>(query, params);
  return rows.map((row) => JSON.parse(row.data) as Value);
}

export async function selectJsonRow<Value>(
  sql: SqlConnection,
  query: string,
  params: SqlValue[],
): Promise<Value | null> {
  const [value] = await selectJsonRows<Value>(sql, query, params);
  return value ?? null;
}

/** Runs a query that selects a column named `id`. */
export async function selectIds(
  sql: SqlConnection,
  query: string,
  params: SqlValue[],
): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>(query, params);
  return rows.map((row) => row.id);
}
