import pLimit from 'p-limit';

import { OUTFIT_FIELD_NAMES } from '@/models/outfit';
import type { Outfit } from '@/models/outfit';
import { DEFAULT_SETTINGS } from '@/models/settings';
import type { Settings, WeekStart } from '@/models/settings';

import { migrateDatabase, MIGRATIONS } from './migrations';
import type { OutfitRepository } from './OutfitRepository';
import { getRequiredRow } from './SqlDatabase';
import type { SqlDatabase, SqlValue } from './SqlDatabase';

export const DATABASE_NAME = 'goldpin.db';

export const OUTFIT_COLUMN_NAMES = [
  'id',
  ...OUTFIT_FIELD_NAMES,
  'status',
  'wornDate',
  'createdAt',
  'updatedAt',
  'deletedAt',
] as const;
const COLUMNS = OUTFIT_COLUMN_NAMES.join(', ');
const FROM_PLANNED = `FROM outfits WHERE deletedAt IS NULL AND status = 'planned'`;
const FROM_WORN = `FROM outfits WHERE deletedAt IS NULL AND status = 'worn'`;
// rowid breaks ties between equal timestamps, and every index ends with it.
const PLANNED_ORDER = 'ORDER BY plannedDate, createdAt, rowid';
const WORN_ORDER = 'ORDER BY wornDate DESC, updatedAt DESC, rowid DESC';
const ID_IN_JSON_ARRAY = 'id IN (SELECT value FROM json_each(?))';

/** Migrates `database` and returns its repository. On rejection the stored data is unchanged. */
export async function openSqliteRepository(database: SqlDatabase): Promise<OutfitRepository> {
  // secure_delete zeroes deleted text. The default journal mode stays, because WAL retains it.
  await database.execAsync('PRAGMA secure_delete = ON');
  await migrateDatabase(database, MIGRATIONS);

  // withTransactionAsync includes concurrent statements in its transaction, so calls are queued.
  const enqueue = pLimit(1);

  function selectRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return enqueue(() => database.getAllAsync<Row>(sql, parameters));
  }

  function selectRow<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row> {
    return enqueue(() => getRequiredRow<Row>(database, sql, parameters));
  }

  /** Returns many rows as one JSON value: parsing it is faster than converting each column. */
  async function selectAsJson<Row>(columnNames: readonly string[], sql: string): Promise<Row[]> {
    const properties = columnNames.map((name) => `'${name}', ${name}`).join(', ');
    // SQLite keeps a subquery's order for json_group_array.
    const { json } = await selectRow<{ json: string }>(
      `SELECT json_group_array(json_object(${properties})) AS json FROM (${sql})`,
    );
    return JSON.parse(json) as Row[];
  }

  async function runStatement(sql: string, parameters: SqlValue[]): Promise<void> {
    await enqueue(() => database.runAsync(sql, parameters));
  }

  async function writeSettings({ weekStart, reduceMotion }: Partial<Settings>): Promise<void> {
    await database.runAsync(
      'UPDATE settings SET weekStart = COALESCE(?, weekStart), reduceMotion = COALESCE(?, reduceMotion)',
      [weekStart ?? null, reduceMotion === undefined ? null : Number(reduceMotion)],
    );
  }

  return {
    async getSettings() {
      const row = await selectRow<{ weekStart: WeekStart; reduceMotion: number }>(
        'SELECT weekStart, reduceMotion FROM settings',
      );
      return { weekStart: row.weekStart, reduceMotion: row.reduceMotion === 1 };
    },

    getUpcomingOutfits: (today, limit) =>
      selectRows(
        `SELECT ${COLUMNS} ${FROM_PLANNED} AND plannedDate >= ? ${PLANNED_ORDER} LIMIT ?`,
        [today, limit],
      ),

    getWeekCounts: ({ startDate, endDate }) =>
      selectRow(
        `SELECT COUNT(*) AS plannedCount, COUNT(*) FILTER (WHERE status = 'worn') AS wornCount
         FROM outfits WHERE deletedAt IS NULL AND plannedDate BETWEEN ? AND ?`,
        [startDate, endDate],
      ),

    async getWeekOutfits({ startDate, endDate }) {
      const outfitLists = await Promise.all(
        [
          `SELECT ${COLUMNS} ${FROM_PLANNED} AND plannedDate BETWEEN ? AND ? ${PLANNED_ORDER}`,
          `SELECT ${COLUMNS} ${FROM_WORN} AND wornDate BETWEEN ? AND ? ${WORN_ORDER}`,
        ].map((sql) => selectRows<Outfit>(sql, [startDate, endDate])),
      );
      return outfitLists.flat();
    },

    hasWornOutfits: async () => (await selectRows(`SELECT 1 ${FROM_WORN} LIMIT 1`)).length > 0,

    getPlannedOutfits: () =>
      selectAsJson(OUTFIT_COLUMN_NAMES, `SELECT ${COLUMNS} ${FROM_PLANNED} ${PLANNED_ORDER}`),

    getWornOutfits: () =>
      selectAsJson(OUTFIT_COLUMN_NAMES, `SELECT ${COLUMNS} ${FROM_WORN} ${WORN_ORDER}`),

    // With one MAX() aggregate, SQLite takes the bare columns from the row that holds the maximum.
    getWornTitleSummaries: () =>
      selectAsJson(
        ['title', 'occasion', 'notes', 'wornDate', 'wornCount'],
        `SELECT title, occasion, notes, wornDate, COUNT(*) AS wornCount,
           MAX(printf('%s %016d %016d', wornDate, updatedAt, rowid)) AS sortKey
         ${FROM_WORN} GROUP BY title ORDER BY sortKey DESC`,
      ),

    async getUpcomingTitles(today) {
      const rows = await selectRows<{ title: string }>(
        `SELECT DISTINCT title ${FROM_PLANNED} AND plannedDate >= ?`,
        [today],
      );
      return rows.map((row) => row.title);
    },

    updateSettings: (changes) => enqueue(() => writeSettings(changes)),

    insertOutfit: (outfit) =>
      runStatement(
        `INSERT INTO outfits (${COLUMNS}) VALUES (${OUTFIT_COLUMN_NAMES.map(() => '?').join(', ')})`,
        OUTFIT_COLUMN_NAMES.map((name) => outfit[name]),
      ),

    updateOutfit(id, changes, updatedAt) {
      const changedNames = OUTFIT_FIELD_NAMES.filter((name) => changes[name] !== undefined);
      const assignments = [...changedNames, 'updatedAt'].map((name) => `${name} = ?`).join(', ');
      return runStatement(`UPDATE outfits SET ${assignments} WHERE id = ?`, [
        ...changedNames.map((name) => changes[name] ?? null),
        updatedAt,
        id,
      ]);
    },

    setWornDate: (id, wornDate, updatedAt) =>
      runStatement('UPDATE outfits SET status = ?, wornDate = ?, updatedAt = ? WHERE id = ?', [
        wornDate === null ? 'planned' : 'worn',
        wornDate,
        updatedAt,
        id,
      ]),

    softDeleteOutfit: (id, deletedAt) =>
      runStatement('UPDATE outfits SET deletedAt = ? WHERE id = ?', [deletedAt, id]),

    restoreOutfits: (ids) =>
      runStatement(`UPDATE outfits SET deletedAt = NULL WHERE ${ID_IN_JSON_ARRAY}`, [
        JSON.stringify(ids),
      ]),

    purgeOutfits: (ids) =>
      runStatement(`DELETE FROM outfits WHERE deletedAt IS NOT NULL AND ${ID_IN_JSON_ARRAY}`, [
        JSON.stringify(ids),
      ]),

    purgeOutfitsDeletedBefore: (timestamp) =>
      runStatement('DELETE FROM outfits WHERE deletedAt < ?', [timestamp]),

    deleteAllData: () =>
      enqueue(async () => {
        await database.withTransactionAsync(async () => {
          await database.execAsync('DELETE FROM outfits');
          await writeSettings(DEFAULT_SETTINGS);
        });
        // The deletion is committed and its pages are zeroed, so a VACUUM failure is not a failed write.
        await database.execAsync('VACUUM').catch(() => undefined);
      }),
  };
}
