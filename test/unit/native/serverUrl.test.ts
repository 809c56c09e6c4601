import { resolveServerUrl } from '@/native/serverUrl';

jest.mock('react-native', () => ({}));

test('uses the configured URL without a trailing slash', () => {
  expect(resolveServerUrl('https://oncemore.example/', 'assets://index.android.bundle')).toBe(
    'https://oncemore.example',
  );
});

test.each([
  ['a simulator', 'http://localhost:8081/index.bundle?platform=ios', 'http://localhost:4000'],
  ['an emulator', 'http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:4000'],
  ['an iPhone', 'http://192.168.1.20:8081/index.bundle', 'http://192.168.1.20:4000'],
  ['a phone without Metro', 'file:///Oncemore.app/main.jsbundle', 'http://localhost:4000'],
])('defaults to the development server for %s', (_device, bundleUrl, expected) => {
  expect(resolveServerUrl('', bundleUrl)).toBe(expected);
});
