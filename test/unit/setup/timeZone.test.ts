/** @timeZone Asia/Tokyo */
import { setTimeZone } from '../../setup/setTimeZone';

const NOON_UTC = '2026-01-15T12:00:00Z';

test('setTimeZone changes local time within a test', () => {
  setTimeZone('America/Los_Angeles');
  expect(new Date(NOON_UTC).getHours()).toBe(4);
});

test('a test starts in the zone of the @timeZone pragma', () => {
  expect(new Date(NOON_UTC).getHours()).toBe(21);
});

test('setTimeZone rejects an unknown zone', () => {
  expect(() => setTimeZone('Asia/Tokio')).toThrow('Invalid time zone');
});
