import { computeRailLayout } from './railLayout';

const HALF_TAG_WIDTH = 51;

test('one hanger is centered', () => {
  expect(computeRailLayout(390, 1)).toEqual({ contentWidth: 390, hookPositions: [195] });
});

test.each([320, 360, 375, 390, 412, 430])(
  'at width %i the right edge cuts through a tag',
  (width) => {
    const { hookPositions } = computeRailLayout(width, 5);

    const cutTags = hookPositions.filter((x) => Math.abs(x - width) < HALF_TAG_WIDTH - 12);

    expect(cutTags).toHaveLength(1);
  },
);
