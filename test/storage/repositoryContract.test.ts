import { openSqliteRepository } from '@/services/sqliteOutfitRepository';

import { buildOutfit, buildWornOutfit, getTitles, TODAY, TOMORROW } from '../support/builders';
import { InMemoryRepository } from '../support/InMemoryRepository';
import { openTestDatabase } from '../support/database';

const WEEK = { startDate: '2027-01-11', endDate: '2027-01-17' };

describe.each([
  ['the in-memory fake', async () => new InMemoryRepository()],
  ['SQLite', () => openSqliteRepository(openTestDatabase())],
])('%s', (_name, openRepository) => {
  async function createRepository(...outfits) {
    const repository = await openRepository();
    for (const outfit of outfits) await repository.insertOutfit(outfit);
    return repository;
  }

  test('starts with the default settings', async () => {
    const repository = await createRepository();

    expect(await repository.getSettings()).toEqual({ weekStart: 'monday', reduceMotion: false });
  });

  test('updates one setting and keeps the other', async () => {
    const repository = await createRepository();

    await repository.updateSettings({ reduceMotion: true });
    await repository.updateSettings({ weekStart: 'sunday' });

    expect(await repository.getSettings()).toEqual({ weekStart: 'sunday', reduceMotion: true });
  });

  test('returns SQL syntax in a field as text', async () => {
    const outfit = buildOutfit({ title: "'); DROP TABLE outfits;--", notes: '? $1 :name' });

    const repository = await createRepository(outfit);

    expect(await repository.getPlannedOutfits()).toEqual([outfit]);
  });

  test('limits upcoming outfits and orders them by date, then by creation', async () => {
    const repository = await createRepository(
      buildOutfit({ title: 'Fourth', plannedDate: '2027-01-16' }),
      buildOutfit({ title: 'Third', plannedDate: TOMORROW }),
      buildOutfit({ title: 'Second', createdAt: 2_000 }),
      buildOutfit({ title: 'First', createdAt: 1_000 }),
      buildOutfit({ title: 'Overdue', plannedDate: '2027-01-13' }),
      buildWornOutfit({ title: 'Worn' }),
    );

    expect(getTitles(await repository.getUpcomingOutfits(TODAY, 3))).toEqual([
      'First',
      'Second',
      'Third',
    ]);
  });

  test('counts a week by planned date, bounds included', async () => {
    const repository = await createRepository(
      buildOutfit({ plannedDate: '2027-01-10' }),
      buildOutfit({ plannedDate: '2027-01-11' }),
      buildWornOutfit({ plannedDate: '2027-01-17', wornDate: '2027-01-02' }),
      buildWornOutfit({ plannedDate: '2027-01-18', wornDate: TODAY }),
    );

    expect(await repository.getWeekCounts(WEEK)).toEqual({ plannedCount: 2, wornCount: 1 });
  });

  test("selects a week's worn outfits by worn date", async () => {
    const repository = await createRepository(
      buildWornOutfit({ title: 'Worn in week', plannedDate: '2027-02-01' }),
      buildWornOutfit({ title: 'Worn before', plannedDate: TODAY, wornDate: '2027-01-10' }),
      buildOutfit({ title: 'Planned in week' }),
    );

    expect(getTitles(await repository.getWeekOutfits(WEEK))).toEqual([
      'Planned in week',
      'Worn in week',
    ]);
  });

  test('summarizes each worn title from its latest entry', async () => {
    const repository = await createRepository(
      buildWornOutfit({ notes: 'Latest', occasion: 'Evening', updatedAt: 1_000 }),
      buildWornOutfit({ notes: 'Same day', updatedAt: 999 }),
      buildWornOutfit({ notes: 'Earlier day', wornDate: '2027-01-01', updatedAt: 5_000 }),
      buildWornOutfit({ title: 'Jeans', wornDate: '2027-01-02' }),
    );

    expect(await repository.getWornTitleSummaries()).toEqual([
      { title: 'Blue blazer', occasion: 'Evening', notes: 'Latest', wornDate: TODAY, wornCount: 3 },
      { title: 'Jeans', occasion: 'Work', notes: null, wornDate: '2027-01-02', wornCount: 1 },
    ]);
  });

  test('lists each upcoming title once', async () => {
    const overdueOutfit = buildOutfit({ title: 'Overdue', plannedDate: '2027-01-13' });

    const repository = await createRepository(buildOutfit(), buildOutfit(), overdueOutfit);

    expect(await repository.getUpcomingTitles(TODAY)).toEqual(['Blue blazer']);
  });

  test('hides soft-deleted outfits from every read', async () => {
    const repository = await createRepository(
      buildOutfit({ deletedAt: 1 }),
      buildWornOutfit({ deletedAt: 1 }),
    );

    const lists = await Promise.all([
      repository.getUpcomingOutfits(TODAY, 5),
      repository.getWeekOutfits(WEEK),
      repository.getPlannedOutfits(),
      repository.getWornOutfits(),
      repository.getWornTitleSummaries(),
      repository.getUpcomingTitles(TODAY),
    ]);

    expect(lists.flat()).toEqual([]);
    expect(await repository.getWeekCounts(WEEK)).toEqual({ plannedCount: 0, wornCount: 0 });
    expect(await repository.hasWornOutfits()).toBe(false);
  });

  test('a late edit does not undo Mark worn', async () => {
    const outfit = buildOutfit({ notes: 'Belt' });
    const repository = await createRepository(outfit);
    await repository.setWornDate(outfit.id, TODAY, 100);

    await repository.updateOutfit(outfit.id, { notes: null }, 200);

    expect(await repository.getWornOutfits()).toEqual([
      { ...outfit, status: 'worn', wornDate: TODAY, notes: null, updatedAt: 200 },
    ]);
  });

  test('a late edit does not undo Delete', async () => {
    const outfit = buildOutfit();
    const repository = await createRepository(outfit);
    await repository.softDeleteOutfit(outfit.id, 100);

    await repository.updateOutfit(outfit.id, { title: 'Jeans' }, 200);

    expect(await repository.getPlannedOutfits()).toEqual([]);
  });

  test('a null worn date makes an outfit planned again', async () => {
    const outfit = buildWornOutfit();
    const repository = await createRepository(outfit);

    await repository.setWornDate(outfit.id, null, 100);

    expect(await repository.getPlannedOutfits()).toEqual([
      { ...outfit, status: 'planned', wornDate: null, updatedAt: 100 },
    ]);
  });

  describe('of two soft-deleted outfits and a live one', () => {
    const outfits = [
      buildOutfit({ title: 'Old', deletedAt: 99 }),
      buildOutfit({ title: 'Recent', deletedAt: 100 }),
      buildOutfit({ title: 'Live' }),
    ];
    const ids = outfits.map(({ id }) => id);

    test.each([
      [
        'a purge by ID removes only a soft-deleted one',
        (repository) => repository.purgeOutfits([ids[0], ids[2]]),
        ['Recent', 'Live'],
      ],
      [
        'a purge by time removes only the older one',
        (repository) => repository.purgeOutfitsDeletedBefore(100),
        ['Recent', 'Live'],
      ],
      ['Delete all data removes all', (repository) => repository.deleteAllData(), []],
    ])('%s', async (_description, removeOutfits, expectedTitles) => {
      const repository = await createRepository(...outfits);

      await removeOutfits(repository);

      await repository.restoreOutfits(ids);
      expect(getTitles(await repository.getPlannedOutfits())).toEqual(expectedTitles);
    });
  });
});
