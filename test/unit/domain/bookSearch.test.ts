import { matchesSearchQuery } from '@/domain';
import { filterBooks } from '@/domain/bookSearch';
import { normalizeSearchText } from '@/domain/searchText';

import { moonBook } from '../../fixtures/family';
import sharedRuleCases from '../../fixtures/sharedRuleCases.json';

test.each(sharedRuleCases.searchText)(
  'normalizes $input as the server does',
  ({ input, expected }) => {
    expect(normalizeSearchText(input)).toBe(expected);
  },
);

test.each([
  ['humanite', 'Humanité'],
  ['orient express', 'Orient-Express'],
  ['spiderman', 'Spider-Man'],
  ['spider-man', 'Spiderman'],
  ["don't let", 'Don’t Let the Pigeon'],
  ['  GRUFFALO ', 'The Gruffalo'],
  ['ｆｒｏｇ', 'Frog 2'],
  ['ぐりと', 'グリとグラ'],
  ['ｸﾞﾘ', 'ぐりとぐら'],
  ['moon goodnight', 'Goodnight Moon'],
])('"%s" finds "%s"', (query, title) => {
  expect(matchesSearchQuery({ title }, query)).toBe(true);
});

test('a voiced kana differs from its unvoiced form', () => {
  expect(matchesSearchQuery({ title: 'ぐりとぐら' }, 'くり')).toBe(false);
});

test('every word of the query must match', () => {
  expect(matchesSearchQuery(moonBook, 'moon boots')).toBe(false);
});

test.each(['marsh', 'bedtime'])('"%s" matches the author or a tag', (query) => {
  expect(matchesSearchQuery(moonBook, query)).toBe(true);
});

test('the tag filter ignores case', () => {
  const untaggedBook = { ...moonBook, tags: [] };
  expect(filterBooks([moonBook, untaggedBook], { query: '', tag: 'BEDTIME' })).toEqual([moonBook]);
});
