import { normalizeIsbn } from '@/domain';
import { hasWrongCheckDigit } from '@/domain/isbn';

import sharedRuleCases from '../../fixtures/sharedRuleCases.json';

test.each(sharedRuleCases.isbn)('normalizes $input as the server does', ({ input, expected }) => {
  expect(normalizeIsbn(input)).toBe(expected);
});

test.each([
  '979-8-88890-450-3',
  '979 8 88890 450 3',
  '９７９８８８８９０４５０３',
  'ISBN 979-8-88890-450-3',
])('stores %s as 13 digits', (text) => {
  expect(normalizeIsbn(text)).toBe('9798888904503');
});

test('converts an ISBN-10', () => {
  expect(normalizeIsbn('2253002690')).toBe('9782253002697');
});

test('converts an ISBN-10 that ends in X', () => {
  expect(normalizeIsbn('080442957x')).toBe('9780804429573');
});

test('accepts a wrong check digit', () => {
  expect(normalizeIsbn('9784000000001')).toBe('9784000000001');
});

test.each(['0078073003501', '1920093005804', '', '978400000000'])('rejects "%s"', (text) => {
  expect(normalizeIsbn(text)).toBeNull();
});

test.each([
  ['9784000000001', true],
  ['9782253002697', false],
  ['2253002691', true],
  ['080442957X', false],
  ['not an ISBN', false],
])('hasWrongCheckDigit(%s) is %s', (text, expected) => {
  expect(hasWrongCheckDigit(text)).toBe(expected);
});
