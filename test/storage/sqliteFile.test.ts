import { MIGRATIONS } from '@/services/migrations';
import { openSqliteRepository } from '@/services/sqliteOutfitRepository';
import { createQueryStore } from '@/stores/queryStore';

import { buildOutfit, TODAY } from '../support/builders';
import { openTestDatabase, readTables } from '../support/database';

const PRIVATE_TEXT = 'Surprise party';

async function createPopulatedDatabase() {
  const database = openTestDatabase();
  const repository = await openSqliteRepository(database);
  const outfits = Array.from({ length: 100 }, (_, index) =>
    buildOutfit({
      title: PRIVATE_TEXT,
      notes: PRIVATE_TEXT.repeat(30),
      deletedAt: index % 2 || null,
    }),
  );
  for (const outfit of outfits) await repository.insertOutfit(outfit);
  return { database, repository, ids: outfits.map(({ id }) => id) };
}

test('the file holds the text before it is deleted', async () => {
  const { database } = await createPopulatedDatabase();

  expect(database.exportFile().includes(PRIVATE_TEXT)).toBe(true);
});

test('Delete all data leaves no old text in the file', async () => {
  const { database, repository } = await createPopulatedDatabase();

  await repository.deleteAllData();

  expect(database.exportFile().includes(PRIVATE_TEXT)).toBe(false);
});

test('a purge leaves no old text in the file', async () => {
  const { database, repository, ids } = await createPopulatedDatabase();
  for (const id of ids) await repository.softDeleteOutfit(id, 1);

  await repository.purgeOutfits(ids);

  expect(database.exportFile().includes(PRIVATE_TEXT)).toBe(false);
});

test('Delete all data leaves the settings row of a fresh install', async () => {
  const { database, repository } = await createPopulatedDatabase();
  await repository.updateSettings({ weekStart: 'sunday', reduceMotion: true });

  await repository.deleteAllData();

  expect((await readTables(database)).settings).toEqual([
    { id: 1, weekStart: 'monday', reduceMotion: 0, schemaVersion: MIGRATIONS.length },
  ]);
});

test('a write issued during a failing Delete all data is not rolled back with it', async () => {
  const { database, repository } = await createPopulatedDatabase();
  await database.execAsync(
    "CREATE TRIGGER fail BEFORE UPDATE ON settings BEGIN SELECT RAISE(ABORT, 'Injected'); END",
  );

  const results = await Promise.allSettled([
    repository.deleteAllData(),
    repository.insertOutfit(buildOutfit()),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect((await readTables(database)).outfits).toHaveLength(101);
});

test('each Rack query searches an index and sorts nothing', async () => {
  const { database, repository } = await createPopulatedDatabase();
  const queryStore = createQueryStore(
    repository,
    { getToday: () => TODAY },
    await repository.getSettings(),
  );
  const selectSpy = jest.spyOn(database, 'getAllAsync');
  await queryStore.getState().refreshRack();
  const queries = [...selectSpy.mock.calls];

  const plans = await Promise.all(
    queries.map(([sql, parameters]) =>
      database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );

  const indexSearch = { detail: expect.stringMatching(/^SEARCH outfits USING (COVERING )?INDEX/) };
  expect(plans).toMatchObject(Array(5).fill([indexSearch]));
});
