import { getCoverDesign } from '@/components/cover/coverDesign';
import { getTitleInitial } from '@/components/getInitial';

const seriesDesigns = Array.from({ length: 300 }, (_, index) =>
  getCoverDesign(`Frog and Toad ${index + 1}`),
);

test('a title keeps its design whatever its case or outer spaces', () => {
  expect(getCoverDesign('  the GRUFFALO ')).toEqual(getCoverDesign('The Gruffalo'));
});

test('a series uses at least 8 motifs', () => {
  expect(new Set(seriesDesigns.map((design) => design.motifName)).size).toBeGreaterThanOrEqual(8);
});

test('a series uses at least 10 palettes', () => {
  expect(new Set(seriesDesigns.map((design) => design.paletteName)).size).toBeGreaterThanOrEqual(
    10,
  );
});

test('fewer than 2% of consecutive volumes share a design', () => {
  const keys = seriesDesigns.map((design) => `${design.motifName}/${design.paletteName}`);

  const repeatCount = keys.filter((key, index) => key === keys[index - 1]).length;

  expect(repeatCount / keys.length).toBeLessThan(0.02);
});

test.each([
  ['The Moon Forgot Her Slippers', 'M'],
  ['Theo', 'T'],
  ['A', 'A'],
  ['“hi,” said the fox', 'H'],
  ['e\u0301léphant', 'É'],
  ['ぐりとぐら', 'ぐ'],
  ['🐛', '🐛'],
])('the initial of %s is %s', (title, expectedInitial) => {
  expect(getTitleInitial(title)).toBe(expectedInitial);
});
