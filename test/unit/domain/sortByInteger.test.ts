import fc from 'fast-check';

import { sortByInteger } from '@/domain/sortByInteger';

test.each([
  ['small keys with many ties', 3],
  ['keys as large as the seconds until the year 9999', 253_402_300_800],
])('gives the order of a stable sort for %s', (_description, maxKey) => {
  const itemLists = fc.array(
    fc.record({ key: fc.integer({ min: -maxKey, max: maxKey }), id: fc.nat() }),
    {
      size: 'medium',
    },
  );
  const property = fc.property(itemLists, (items) => {
    const expected = [...items].sort((first, second) => first.key - second.key);
    expect(sortByInteger(items, ({ key }) => key)).toEqual(expected);
  });

  fc.assert(property, { seed: 1, numRuns: 50 });
});
