import type { Database } from 'sql.js';

import type { SqlDatabase, SqlValue } from '@/services/SqlDatabase';

/** Puts a sql.js `connection` behind the expo-sqlite methods that the repository uses. */
export function wrapSqlJsConnection(connection: Database): SqlDatabase {
  const database: SqlDatabase = {
    async execAsync(sql) {
      connection.exec(sql);
    },
    async runAsync(sql, parameters) {
      connection.run(sql, parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const [result] = connection.exec(sql, parameters);
      if (!result) return [];
      return result.values.map((values) => {
        const row: Record<string, unknown> = {};
        result.columns.forEach((name, index) => (row[name] = values[index]));
        return row as Row;
      });
    },
    async withTransactionAsync(task) {
      try {
        await database.execAsync('BEGIN');
        await task();
        await database.execAsync('COMMIT');
      } catch (error) {
        await database.execAsync('ROLLBACK');
        throw error;
      }
    },
  };
  return database;
}
