import { screen } from '@testing-library/react-native';

import { openSqliteRepository } from '@/services/sqliteOutfitRepository';

import {
  addOutfit,
  buildOutfit,
  buildWornOutfit,
  getButton,
  getOutfitTitles,
  InMemoryRepository,
  openTab,
  openTestDatabase,
  pressButton,
  readFixture,
  renderApp,
  setAppState,
} from '../support';

describe('while storage loads', () => {
  test('Rack shows no empty rail', async () => {
    await renderApp({ openRepository: () => new Promise(() => undefined) });

    expect(screen.queryByText(/./)).toBeNull();
  });

  test('a list that was empty shows no empty state once it has an outfit', async () => {
    const { repository } = await renderApp();
    await openTab('All');
    await openTab('Rack');
    await addOutfit({ title: 'Jeans' });
    repository.getPlannedOutfits = () => new Promise(() => undefined);

    await openTab('All');

    expect(screen.getByText('All looks')).toBeOnTheScreen();
    expect(screen.queryByText('Your rail is empty. Add a look.')).toBeNull();
  });
});

describe('a failed migration', () => {
  async function failMigration() {
    const repository = new InMemoryRepository([buildOutfit()]);
    repository.failNextMigration();
    await renderApp({ repository });
  }

  test('blocks the app', async () => {
    await failMigration();

    expect(screen.getByText("Couldn't open your looks")).toBeOnTheScreen();
    expect(screen.getAllByRole('button')).toEqual([getButton('Retry')]);
  });

  test('keeps the data, which Retry opens', async () => {
    await failMigration();

    await pressButton('Retry');

    expect(getOutfitTitles()).toEqual(['Blue blazer']);
  });
});

describe('a database that cannot be opened', () => {
  async function createNewerFile() {
    const database = openTestDatabase(readFixture(1));
    await database.execAsync('UPDATE settings SET schemaVersion = 99');
    return database.exportFile();
  }

  const PAGE_SIZE = 4_096;

  describe.each([
    ['from a newer version', createNewerFile, /newer version of Goldpin/],
    ['with a corrupt header', () => readFixture(1).fill(0xab, 0, 100), /Couldn't open/],
    [
      'with corrupt outfit pages',
      () => readFixture(1).fill(0xab, PAGE_SIZE, 6 * PAGE_SIZE),
      /Couldn't open/,
    ],
    ['that is truncated', () => readFixture(1).subarray(0, 5_000), /Couldn't open/],
  ])('%s', (_name, createFile, expectedText) => {
    async function openFile() {
      const fileBytes = await createFile();
      const database = openTestDatabase(fileBytes);
      await renderApp({ openRepository: () => openSqliteRepository(database) });
      return { fileBytes, database };
    }

    test('blocks the app', async () => {
      await openFile();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test('stays byte-identical through a Retry', async () => {
      const { fileBytes, database } = await openFile();

      await pressButton('Retry');

      expect(database.exportFile().equals(fileBytes)).toBe(true);
    });
  });

  test('says so when Retry fails too', async () => {
    await renderApp({ openRepository: () => Promise.reject(new Error('Injected open failure')) });

    await pressButton('Retry');

    expect(screen.getByText("Still couldn't open your looks")).toBeOnTheScreen();
  });
});

describe.each(['Rack', 'All', 'Worn'])('a failed read on %s', (tab) => {
  async function failRead() {
    const repository = new InMemoryRepository([buildOutfit(), buildWornOutfit()]);
    await renderApp({ repository });
    repository.areReadsFailing = true;
    await setAppState('active');
    await openTab(tab);
    return repository;
  }

  test('shows an error, not an empty state', async () => {
    await failRead();

    expect(screen.getByText("Couldn't show your looks")).toBeOnTheScreen();
    expect(screen.queryByText(/Nothing hanging|is empty|diary starts/)).toBeNull();
  });

  test('recovers on Retry', async () => {
    const repository = await failRead();
    repository.areReadsFailing = false;

    await pressButton('Retry');

    expect(getOutfitTitles()).toEqual(['Blue blazer']);
  });
});

test('a render error shows an error state that Retry recovers from', async () => {
  const renderError = new Error('Injected render failure');
  // React reports each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp({
    outfits: [buildOutfit()],
    DatePicker: () => {
      throw renderError;
    },
  });
  await pressButton('Add outfit');
  await pressButton(/^Choose date/);
  expect(consoleError.mock.calls.flat()).toContain(renderError);
  consoleError.mockRestore();
  expect(screen.getByText("Couldn't show your looks")).toBeOnTheScreen();

  await pressButton('Retry');

  expect(getOutfitTitles()).toEqual(['Blue blazer']);
});
