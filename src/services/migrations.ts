import { getRequiredRow } from './SqlDatabase';
import type { SqlDatabase } from './SqlDatabase';

/**
 * `MIGRATIONS[n]` holds the statements that take the schema from version n to n + 1.
 * A released migration is immutable: append a new one, and add a fixture for its version.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE outfits (
      id TEXT PRIMARY KEY NOT NULL,
      title TEXT NOT NULL CHECK (title <> ''),
      occasion TEXT NOT NULL CHECK (occasion IN ('Casual', 'Work', 'Evening', 'Workout')),
      plannedDate TEXT NOT NULL,
      notes TEXT,
      status TEXT NOT NULL CHECK (status IN ('planned', 'worn')),
      wornDate TEXT,
      createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL,
      deletedAt INTEGER,
      CHECK ((status = 'worn') = (wornDate IS NOT NULL))
    )`,
    `CREATE INDEX outfits_by_planned_date ON outfits (plannedDate, status)
      WHERE deletedAt IS NULL`,
    `CREATE INDEX outfits_by_status_and_planned_date ON outfits (status, plannedDate, createdAt)
      WHERE deletedAt IS NULL`,
    `CREATE INDEX outfits_by_status_and_worn_date ON outfits (status, wornDate, updatedAt)
      WHERE deletedAt IS NULL`,
    `CREATE INDEX outfits_by_deleted_at ON outfits (deletedAt) WHERE deletedAt IS NOT NULL`,
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      weekStart TEXT NOT NULL CHECK (weekStart IN ('monday', 'sunday')),
      reduceMotion INTEGER NOT NULL CHECK (reduceMotion IN (0, 1)),
      schemaVersion INTEGER NOT NULL
    )`,
    `INSERT INTO settings (id, weekStart, reduceMotion, schemaVersion) VALUES (1, 'monday', 0, 0)`,
  ],
];

export class UnsupportedSchemaVersionError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion ${schemaVersion} exceeds the supported version ${supportedVersion}`);
    this.name = 'UnsupportedSchemaVersionError';
  }
}

async function getSchemaVersion(database: SqlDatabase): Promise<number> {
  const { tableCount } = await getRequiredRow<{ tableCount: number }>(
    database,
    `SELECT COUNT(*) AS tableCount FROM sqlite_master WHERE type = 'table'`,
  );
  if (tableCount === 0) return 0;
  const { schemaVersion } = await getRequiredRow<{ schemaVersion: number }>(
    database,
    'SELECT schemaVersion FROM settings',
  );
  return schemaVersion;
}

/** Applies each pending migration and its version number in one transaction. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: string[][],
): Promise<void> {
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new UnsupportedSchemaVersionError(schemaVersion, migrations.length);
  }
  for (const [offset, statements] of migrations.slice(schemaVersion).entries()) {
    await database.withTransactionAsync(async () => {
      for (const statement of statements) await database.execAsync(statement);
      await database.runAsync('UPDATE settings SET schemaVersion = ?', [
        schemaVersion + offset + 1,
      ]);
    });
  }
}
