export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** Returns the first row of a query. Throws if there is none. */
export async function getRequiredRow<Row>(
  database: SqlDatabase,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row> {
  const [row] = await database.getAllAsync<Row>(sql, parameters);
  if (!row) throw new Error(`Expected one row, received none: ${sql}`);
  return row;
}
