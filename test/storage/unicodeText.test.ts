import * as fc from 'fast-check';

import { convertDraftToFields, createEmptyDraft, validateDraft } from '@/models/outfitDraft';
import { openSqliteRepository } from '@/services/sqliteOutfitRepository';

import { buildOutfit, TODAY } from '../support/builders';
import { openTestDatabase } from '../support/database';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

function createDraftArbitrary(unit) {
  return fc
    .record({
      title: fc.string({ unit, minLength: 1, maxLength: 60, size: 'max' }),
      notes: fc.string({ unit, maxLength: 500, size: 'medium' }),
    })
    .map((texts) => ({ ...createEmptyDraft(TODAY), ...texts }))
    .filter((draft) => Object.keys(validateDraft(draft)).length === 0);
}

async function storeAndReload(fields) {
  const database = openTestDatabase();
  const repository = await openSqliteRepository(database);
  await repository.insertOutfit(buildOutfit(fields));
  const [outfit] = await repository.getPlannedOutfits();
  database.close();
  return outfit;
}

test('any printable title and notes come back as typed, apart from trimming', () => {
  const property = fc.asyncProperty(createDraftArbitrary('grapheme'), async (draft) => {
    const outfit = await storeAndReload(convertDraftToFields(draft));

    expect(outfit).toMatchObject({ title: draft.title.trim(), notes: draft.notes.trim() || null });
  });
  return fc.assert(property, PROPERTY_OPTIONS);
});

test('any valid code points, once sanitized, come back unchanged', () => {
  const property = fc.asyncProperty(createDraftArbitrary('binary'), async (draft) => {
    const fields = convertDraftToFields(draft);

    expect(await storeAndReload(fields)).toMatchObject(fields);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
});
