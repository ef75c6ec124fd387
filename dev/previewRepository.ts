import { openDatabaseAsync } from 'expo-sqlite';

import { systemClock } from '@/services/clock';
import type { OutfitRepository } from '@/services/OutfitRepository';
import { DATABASE_NAME, openSqliteRepository } from '@/services/sqliteOutfitRepository';

import { insertOutfits } from './insertOutfits';
import { createExtremeOutfits } from './seeds/extremeOutfits';
import { createGeneratedOutfits } from './seeds/generatedOutfits';
import { createSampleOutfits } from './seeds/sampleOutfits';

const SEEDS = new Map([
  ['sample', createSampleOutfits],
  ['large', (today: string) => createGeneratedOutfits(today, 5_000)],
  ['extreme', createExtremeOutfits],
]);

/**
 * Opens the real SQLite repository as the URL's `parameters` direct. `seed` fills a throwaway
 * database. `fail=migration` fails the first open, `fail=write` every write, and `fail=read` every
 * read of the lists.
 */
export function createPreviewRepositoryOpener(
  parameters: URLSearchParams,
): () => Promise<OutfitRepository> {
  const createSeedOutfits = SEEDS.get(parameters.get('seed') ?? '');
  const failure = parameters.get('fail');
  let openCount = 0;

  function rejectOperation(): Promise<never> {
    return Promise.reject(new Error(`Injected failure: fail=${failure}`));
  }

  return async () => {
    openCount += 1;
    if (failure === 'migration' && openCount === 1) return rejectOperation();

    const database = await openDatabaseAsync(createSeedOutfits ? ':memory:' : DATABASE_NAME);
    const repository = await openSqliteRepository(database);
    if (createSeedOutfits) await insertOutfits(database, createSeedOutfits(systemClock.getToday()));
    // The screen benchmark times start-up from here, which leaves seeding out.
    performance.mark('database-ready');
    if (failure === 'write') await database.execAsync('PRAGMA query_only = ON');
    if (failure !== 'read') return repository;
    return {
      ...repository,
      getPlannedOutfits: rejectOperation,
      getWornOutfits: rejectOperation,
    };
  };
}
