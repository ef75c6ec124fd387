import { buildOutfit } from '../../test/support/builders';

import { createOutfitSearch } from './search';

function isMatch(title, query) {
  return createOutfitSearch([buildOutfit({ title, occasion: 'Workout' })])(query).length === 1;
}

test.each([
  ['Blue blazer', '  BLAZ '],
  ["Robe d'été", 'ete'],
  ['Robe d’été', "d'e"],
  ["Robe d'ete", 'D’ÉTÉ'],
  ['Льняной костюм', 'КОСТЮМ'],
  ['Φόρεμα', 'φορεμα'],
  ['Κασκόλ', 'ΚΑΣ'],
  ['Weiße Bluse', 'WEISSE'],
  ['İpek', 'ipek'],
  ['Grøn kjole', 'gron'],
  ['100% wool', '%'],
  ['Jeans (old) [*]', '(old) [*'],
  ['Jeans', 'kout'],
])('"%s" matches "%s"', (title, query) => {
  expect(isMatch(title, query)).toBe(true);
});

test.each([
  ['Jeans', '%'],
  ['Jeans', 'J_ans'],
  ['Jeans', 'J.*s'],
  ['Jeans', "' OR 1=1"],
  ['Майка', 'маика'],
  ['がら', 'から'],
])('"%s" does not match "%s"', (title, query) => {
  expect(isMatch(title, query)).toBe(false);
});
