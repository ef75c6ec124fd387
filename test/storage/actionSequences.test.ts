import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { addDays } from '@/models/calendarDate';
import { OCCASIONS } from '@/models/outfit';
import { getWeekRange } from '@/models/week';
import { systemClock } from '@/services/clock';
import { openSqliteRepository } from '@/services/sqliteOutfitRepository';
import { initializeStores } from '@/stores/initializeStores';

import { STAND_IN_SERVICES } from '../../dev/standInServices';
import { openTestDatabase, readTables } from '../support/database';
import { setDeviceTimeZone } from '../support/timeZone';

const HOUR_MS = 3_600_000;

const commandArbitrary = fc.record({
  name: fc.constantFrom(
    ...['create', 'create', 'create', 'edit', 'mark', 'unmark', 'delete', 'undo'],
    ...['wait', 'changeClock', 'changeZone', 'changeWeekStart', 'restart'],
  ),
  index: fc.nat(20),
  dayOffset: fc.integer({ min: -3, max: 8 }),
});

async function startApp(database) {
  jest.useFakeTimers({ now: Date.now(), doNotFake: ['nextTick', 'queueMicrotask'] });
  const stores = await initializeStores({
    openRepository: () => openSqliteRepository(database),
    createId: randomUUID,
    ...STAND_IN_SERVICES,
  });
  stores.motionStore.getState().setSystemReduceMotion(true);
  stores.modalStore.subscribe(({ dialog }) => dialog?.resolve(true));
  return { ...stores, database };
}

async function readLiveOutfits({ database }) {
  return database.getAllAsync('SELECT * FROM outfits WHERE deletedAt IS NULL ORDER BY rowid');
}

async function pressUndo({ snackbarStore }, channel) {
  const { snackbars, dismissSnackbar } = snackbarStore.getState();
  const snackbar = snackbars.find((candidate) => candidate.channel === channel);
  snackbar?.action.onPress();
  dismissSnackbar(channel);
  await jest.advanceTimersByTimeAsync(0);
}

/** Returns the app that is running after `command`. */
async function runCommand(app, { name, index, dayOffset }) {
  const { actions, queryStore } = app;
  const outfits = await readLiveOutfits(app);
  const outfit = outfits[index % outfits.length];
  const plannedDate = addDays(systemClock.getToday(), dayOffset);
  const occasion = OCCASIONS[index % OCCASIONS.length];
  const commands = {
    create: () =>
      actions.createOutfit({ title: `Look ${index}`, occasion, plannedDate, notes: null }),
    edit: () => outfit && actions.updateOutfit(outfit.id, { plannedDate }),
    mark: () => outfit?.status === 'planned' && actions.markOutfitWorn(outfit),
    unmark: () => outfit?.status === 'worn' && actions.unmarkOutfitWorn(outfit),
    delete: () => outfit && actions.deleteOutfit(outfit.id),
    undo: () => pressUndo(app, index % 2 ? 'deletion' : 'wornStatus'),
    wait: () => jest.advanceTimersByTimeAsync(index * 500),
    changeWeekStart: () => actions.updateSettings({ weekStart: index % 2 ? 'sunday' : 'monday' }),
    changeClock() {
      jest.setSystemTime(Date.now() + dayOffset * 11 * HOUR_MS);
      return queryStore.getState().refreshRack();
    },
    changeZone() {
      setDeviceTimeZone(index % 2 ? 'Pacific/Kiritimati' : 'America/Los_Angeles');
      return queryStore.getState().refreshRack();
    },
  };
  if (name === 'restart') return startApp(app.database);
  await commands[name]();
  return app;
}

/** Runs seeded command sequences on real SQLite, and `checkInvariant` after every command. */
function assertInvariant(checkInvariant) {
  const sequenceArbitrary = fc.array(commandArbitrary, { minLength: 15, maxLength: 40 });
  const property = fc.asyncProperty(sequenceArbitrary, async (commands) => {
    jest.useFakeTimers({ now: new Date('2027-12-30T12:00:00Z') });
    setDeviceTimeZone('Europe/London');
    let app = await startApp(openTestDatabase());
    for (const command of commands) {
      app = await runCommand(app, command);
      await checkInvariant(app, app.queryStore.getState().rack.data);
    }
    app.database.close();
  });
  return fc.assert(property, { seed: 1, numRuns: 25 });
}

test('the counts equal the stored week, and wornCount never exceeds plannedCount', () =>
  assertInvariant(async (app, { plannedCount, wornCount }) => {
    const { settings } = await readTables(app.database);
    const week = getWeekRange(systemClock.getToday(), settings[0].weekStart);
    const weekOutfits = (await readLiveOutfits(app)).filter(
      ({ plannedDate }) => plannedDate >= week.startDate && plannedDate <= week.endDate,
    );

    expect(plannedCount).toBe(weekOutfits.length);
    expect(wornCount).toBe(weekOutfits.filter(({ status }) => status === 'worn').length);
    expect(wornCount).toBeLessThanOrEqual(plannedCount);
  }));

test('the rail is the first five upcoming outfits in order', () =>
  assertInvariant(async (app, { upcomingOutfits }) => {
    const expectedOutfits = (await readLiveOutfits(app))
      .filter(
        ({ status, plannedDate }) => status === 'planned' && plannedDate >= systemClock.getToday(),
      )
      .sort(
        (first, second) =>
          first.plannedDate.localeCompare(second.plannedDate) || first.createdAt - second.createdAt,
      );

    expect(upcomingOutfits).toEqual(expectedOutfits.slice(0, 5));
  }));

test('All and Worn together list exactly the outfits that are not deleted', () =>
  assertInvariant(async (app) => {
    await app.queryStore.getState().setActiveTab('All');
    await app.queryStore.getState().setActiveTab('Worn');
    const { plannedOutfits, wornOutfits } = app.queryStore.getState();

    expect(new Set([...plannedOutfits.data, ...wornOutfits.data])).toEqual(
      new Set(await readLiveOutfits(app)),
    );
  }));

test('Delete followed by Undo restores the tables exactly', () =>
  assertInvariant(async (app) => {
    await pressUndo(app, 'deletion');
    const expectedTables = await readTables(app.database);

    for (const { id } of (await readLiveOutfits(app)).slice(-2)) await app.actions.deleteOutfit(id);
    await pressUndo(app, 'deletion');

    expect(await readTables(app.database)).toEqual(expectedTables);
  }));
