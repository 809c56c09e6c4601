import fc from 'fast-check';
import { expect, it } from 'vitest';

import cases from '../../../test/fixtures/sharedRuleCases.json' with { type: 'json' };
import { normalizeIsbn } from '../../src/catalog/isbn.js';
import { normalizeSearchText } from '../../src/catalog/searchText.js';

it.each(cases.isbn)('normalizes the ISBN $input to $expected', ({ input, expected }) => {
  expect(normalizeIsbn(input)).toBe(expected);
});

it.each(cases.searchText)('normalizes the text $input to $expected', ({ input, expected }) => {
  expect(normalizeSearchText(input)).toBe(expected);
});

it('leaves no character that tsquery treats as syntax', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    expect(normalizeSearchText(text)).not.toMatch(/['\\:&|!()<*]/);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
