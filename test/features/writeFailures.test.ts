import { screen } from '@testing-library/react-native';

import { openSqliteRepository } from '@/services/sqliteOutfitRepository';

import {
  addOutfit,
  advanceTime,
  blurField,
  buildOutfit,
  buildWornOutfit,
  deleteAllData,
  deleteRow,
  getButton,
  getField,
  getOutfitButton,
  getOutfitTitles,
  getTitles,
  getWeekCounts,
  longPressHanger,
  openTab,
  openTestDatabase,
  pressButton,
  pressButtonAndWait,
  pressOutfit,
  queryButton,
  readTables,
  renderApp,
  SAVE_ERROR,
  typeText,
} from '../support';

/** Starts the app on real SQLite, with one planned and one worn outfit. */
async function renderSqliteApp() {
  const database = openTestDatabase();
  const repository = await openSqliteRepository(database);
  await repository.insertOutfit(buildOutfit());
  await repository.insertOutfit(buildWornOutfit({ title: 'Jeans' }));
  const app = await renderApp({
    openRepository: async () => repository,
    isReduceMotionEnabled: true,
  });
  return { ...app, database };
}

/** Runs `action` while SQLite rejects writes, and expects the message and unchanged tables. */
async function expectFailedWrite(database, action) {
  const expectedTables = await readTables(database);
  await database.execAsync('PRAGMA query_only = ON');
  await action();
  await database.execAsync('PRAGMA query_only = OFF');
  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
  expect(await readTables(database)).toEqual(expectedTables);
}

test('a failed create keeps the sheet and its text', async () => {
  const { database } = await renderSqliteApp();

  await expectFailedWrite(database, () => addOutfit({ title: 'Yoga set' }));

  expect(getField('Title')).toHaveDisplayValue('Yoga set');
});

test('a failed create can be retried', async () => {
  const { database } = await renderSqliteApp();
  await expectFailedWrite(database, () => addOutfit({ title: 'Yoga set' }));

  await pressButtonAndWait('Save');

  expect(getOutfitTitles()).toEqual(['Blue blazer', 'Yoga set']);
  expect(screen.queryByText(SAVE_ERROR)).toBeNull();
});

test('a failed edit keeps the typed text', async () => {
  const { database } = await renderSqliteApp();
  await pressOutfit('Blue blazer');
  await typeText('Notes', 'Tan belt');

  await expectFailedWrite(database, () => blurField('Notes'));

  expect(getField('Notes')).toHaveDisplayValue('Tan belt');
});

test('a failed mark leaves the hanger usable', async () => {
  const { database } = await renderSqliteApp();

  await expectFailedWrite(database, () => longPressHanger('Blue blazer'));

  expect(getOutfitButton('Blue blazer')).toBeEnabled();
  expect(getWeekCounts().wornCount).toBe(1);
});

test('a failed unmark keeps the detail open', async () => {
  const { database } = await renderSqliteApp();
  await openTab('Worn');
  await pressOutfit('Jeans');

  await expectFailedWrite(database, () => pressButtonAndWait('Unmark worn'));

  expect(getButton('Unmark worn')).toBeOnTheScreen();
});

test('a failed delete keeps the row and offers no Undo', async () => {
  const { database } = await renderSqliteApp();
  await openTab('All');

  await expectFailedWrite(database, () => deleteRow('Blue blazer'));

  expect(getOutfitTitles()).toEqual(['Blue blazer']);
  expect(queryButton('Undo')).toBeNull();
});

test.each([
  ['a delete', deleteRow, 'All'],
  ['a mark', longPressHanger, 'Rack'],
])('a failed Undo of %s is offered again', async (_name, removeOutfit, tab) => {
  const { database } = await renderSqliteApp();
  await openTab(tab);
  await removeOutfit('Blue blazer');
  await expectFailedWrite(database, () => pressButton('Undo'));
  expect(getOutfitTitles()).toEqual([]);

  await pressButton('Undo');

  expect(getOutfitTitles()).toEqual(['Blue blazer']);
});

describe('after a failed purge', () => {
  async function failPurge() {
    const app = await renderSqliteApp();
    await openTab('All');
    await deleteRow('Blue blazer');
    await app.database.execAsync('PRAGMA query_only = ON');
    await advanceTime(10_100);
    return app;
  }

  test('the app starts with the outfit hidden, although writes still fail', async () => {
    const { restartApp } = await failPurge();

    await restartApp();

    expect(getWeekCounts().plannedCount).toBe(1);
  });

  test('the next start purges the outfit', async () => {
    const { database, restartApp } = await failPurge();
    expect((await readTables(database)).outfits).toHaveLength(2);
    await database.execAsync('PRAGMA query_only = OFF');

    await restartApp();

    expect(getTitles((await readTables(database)).outfits)).toEqual(['Jeans']);
  });
});

test('a failed settings write leaves the old value', async () => {
  const { database } = await renderSqliteApp();
  await pressButton('Settings');

  await expectFailedWrite(database, () => pressButton('Sunday'));

  expect(getButton('Monday')).toBeSelected();
});

test('a failed Delete all data keeps the dialog and its text', async () => {
  const { database } = await renderSqliteApp();

  await expectFailedWrite(database, deleteAllData);

  expect(getField('Type DELETE to confirm')).toHaveDisplayValue('DELETE');
});
