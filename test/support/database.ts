import { wrapSqlJsConnection } from '../../dev/sqlJsDatabase';

/** Opens real SQLite on a copy of `fileBytes`, or on an empty file. */
export function openTestDatabase(fileBytes?) {
  const connection = new globalThis.SqlJs.Database(fileBytes && Uint8Array.from(fileBytes));
  return Object.assign(wrapSqlJsConnection(connection), {
    /**
     * Returns the raw database file, and reopens the connection, which resets its pragmas. sql.js is
     * pinned for this: 1.17 exports a backup copy, which hides what the file really holds.
     */
    exportFile: () => Buffer.from(connection.export()),
    close: () => connection.close(),
  });
}

export async function readTables(database) {
  return {
    outfits: await database.getAllAsync('SELECT * FROM outfits ORDER BY id'),
    settings: await database.getAllAsync('SELECT * FROM settings'),
  };
}
