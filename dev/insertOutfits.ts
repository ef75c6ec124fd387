import type { Outfit } from '@/models/outfit';
import type { SqlDatabase } from '@/services/SqlDatabase';
import { OUTFIT_COLUMN_NAMES } from '@/services/sqliteOutfitRepository';

/** Inserts all `outfits` with one statement. */
export async function insertOutfits(database: SqlDatabase, outfits: Outfit[]): Promise<void> {
  const values = OUTFIT_COLUMN_NAMES.map((name) => `value ->> '${name}'`).join(', ');
  await database.runAsync(
    `INSERT OR REPLACE INTO outfits (${OUTFIT_COLUMN_NAMES.join(', ')})
     SELECT ${values} FROM json_each(?)`,
    [JSON.stringify(outfits)],
  );
}
