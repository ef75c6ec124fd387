import { buildOutfit } from '../../test/support/builders';

import { createAutosaver } from './createAutosaver';

test('a change and its reversal in quick succession are both written', async () => {
  const updateOutfit = jest.fn(async () => true);
  const { saveFields } = createAutosaver(buildOutfit({ occasion: 'Work' }), updateOutfit);

  await Promise.all([saveFields({ occasion: 'Evening' }), saveFields({ occasion: 'Work' })]);

  const writtenChanges = updateOutfit.mock.calls.map(([, changes]) => changes);
  expect(writtenChanges).toEqual([{ occasion: 'Evening' }, { occasion: 'Work' }]);
});

test('only the changed fields are written', async () => {
  const outfit = buildOutfit({ notes: 'Belt' });
  const updateOutfit = jest.fn(async () => true);

  await createAutosaver(outfit, updateOutfit).saveFields({ title: outfit.title, notes: null });

  expect(updateOutfit.mock.calls).toEqual([[outfit.id, { notes: null }]]);
});
