import { createWholeNumberSchema, nameSchema } from '@/domain/fieldSchemas';

test('a length counts code points', () => {
  expect(nameSchema.safeParse('🐛'.repeat(30)).success).toBe(true);
});

test('text over the limit gets a message that names the limit', () => {
  expect(nameSchema.safeParse('a'.repeat(31)).error?.issues[0].message).toContain('30');
});

test('characters that the server cannot store are removed', () => {
  expect(nameSchema.parse(' H\u0000a\udc00na\ud83d ')).toBe('Hana');
});

test('a name of spaces is refused', () => {
  expect(nameSchema.safeParse('   ').success).toBe(false);
});

test.each([
  ['340', 340],
  ['1,000', 1000],
  ['３４０', 340],
])('reads the number "%s"', (text, expected) => {
  expect(createWholeNumberSchema(100_000).parse(text)).toBe(expected);
});

test.each(['', '0', '-3', '1.5', '1,5', '100001', 'ten'])('refuses the number "%s"', (text) => {
  expect(createWholeNumberSchema(100_000).safeParse(text).success).toBe(false);
});
