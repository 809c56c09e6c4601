import { acceptInviteFormSchema } from '@/features/sharing/formSchemas';
import { parseInviteLink } from '@/features/sharing/inviteLinks';

const codeSchema = acceptInviteFormSchema.shape.code;

test.each([
  '7K01-M2XD',
  ' 7k01 m2xd ',
  '7kOl–m2xd',
  '７Ｋ０ＩＭ２ＸＤ',
  'https://oncemore.example/invite/7K01M2XD',
  'Join Hana’s shelf on Oncemore: https://oncemore.example/invite/7K01M2XD\n\nOr choose',
])('%j is read as one invite code', (text) => {
  expect(codeSchema.parse(text)).toBe('7K01M2XD');
});

test.each(['', '7K01', '7K01-M2XD-9'])('%j is refused with the expected length', (text) => {
  expect(codeSchema.safeParse(text).error?.issues[0].message).toBe(
    'An invite code has 8 letters and numbers.',
  );
});

test.each([
  ['oncemore://invite/7K01M2XD', '7K01M2XD'],
  ['oncemore://invite/7k01-m2xd/?from=message', '7k01-m2xd'],
  ['oncemore://invite/', null],
  ['oncemore://invite/7K01M2XD/more', null],
  ['oncemore://backup/callback?code=7K01M2XD', null],
])('parseInviteLink(%j) is %j', (url, expectedCode) => {
  expect(parseInviteLink(url)).toBe(expectedCode);
});
