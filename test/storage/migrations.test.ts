import { migrateDatabase, MIGRATIONS } from '@/services/migrations';
import { openSqliteRepository } from '@/services/sqliteOutfitRepository';

import { readExpectedTables, readFixture } from '../support/fixtures';
import { openTestDatabase, readTables } from '../support/database';

/** Makes the statement with `failingIndex`, counted from BEGIN, reject once. */
function injectStatementFailure(database, failingIndex) {
  let statementIndex = -1;
  for (const methodName of ['execAsync', 'runAsync']) {
    const runStatement = database[methodName];
    database[methodName] = async (sql, parameters) => {
      statementIndex += 1;
      if (statementIndex === failingIndex) throw new Error(`Injected failure: ${sql}`);
      return runStatement(sql, parameters);
    };
  }
}

test.each(MIGRATIONS.map((_statements, index) => index + 1))(
  'a version-%i database opens whole',
  async (schemaVersion) => {
    const database = openTestDatabase(readFixture(schemaVersion));

    await openSqliteRepository(database);

    expect(await readTables(database)).toEqual(readExpectedTables(schemaVersion));
  },
);

test('the repository returns every live row of the version-1 fixture', async () => {
  const repository = await openSqliteRepository(openTestDatabase(readFixture(1)));

  const outfits = [
    ...(await repository.getPlannedOutfits()),
    ...(await repository.getWornOutfits()),
  ];

  const expectedOutfits = readExpectedTables(1).outfits.filter(
    ({ deletedAt }) => deletedAt === null,
  );
  expect(outfits.sort((first, second) => first.id.localeCompare(second.id))).toEqual(
    expectedOutfits,
  );
});

// The released migration starts from an empty file, so an extra one exercises rollback over data.
const DATA_MIGRATION = [
  'ALTER TABLE outfits ADD COLUMN extra TEXT',
  "UPDATE outfits SET title = 'x'",
];

describe.each([...MIGRATIONS, DATA_MIGRATION].map((statements, index) => [index + 1, statements]))(
  'the migration to version %i',
  (schemaVersion, statements) => {
    const migrations = [...MIGRATIONS.slice(0, schemaVersion - 1), statements];
    // BEGIN, the statements, the version update and COMMIT.
    const statementIndexes = Array.from({ length: statements.length + 3 }, (_, index) => index);
    const initialBytes = schemaVersion === 1 ? Buffer.alloc(0) : readFixture(schemaVersion - 1);

    async function failMigration(failingIndex) {
      const database = openTestDatabase(initialBytes);
      injectStatementFailure(database, failingIndex);
      await expect(migrateDatabase(database, migrations)).rejects.toThrow();
      return database;
    }

    test.each(statementIndexes)(
      'leaves the file unchanged when statement %i fails',
      async (index) => {
        const database = await failMigration(index);

        expect(database.exportFile().equals(initialBytes)).toBe(true);
      },
    );

    test.each(statementIndexes)('succeeds on retry after statement %i fails', async (index) => {
      const database = await failMigration(index);

      await migrateDatabase(database, migrations);

      expect((await readTables(database)).settings).toMatchObject([{ schemaVersion }]);
    });
  },
);
