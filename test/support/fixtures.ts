import { readFileSync } from 'node:fs';

function readFixtureFile(schemaVersion, extension) {
  return readFileSync(`test/fixtures/version-${schemaVersion}.${extension}`);
}

/** The bytes of a database file written by `schemaVersion`. */
export function readFixture(schemaVersion) {
  return readFixtureFile(schemaVersion, 'db');
}

/** The rows that the fixture must hold after migration to the current version. */
export function readExpectedTables(schemaVersion) {
  return JSON.parse(readFixtureFile(schemaVersion, 'json').toString());
}
