import { createTokenStore } from '@/native/tokenStore';

import { createFakeStorage } from '../../fakes/createFakeStorage';

interface Options {
  service: string;
  accessible?: string;
}

const mockKeychain = new Map<string, Options & { password: string }>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getAllGenericPasswordServices: () => Promise.resolve([...mockKeychain.keys()]),
  getGenericPassword: ({ service }: Options) => Promise.resolve(mockKeychain.get(service) ?? false),
  setGenericPassword: (_username: string, password: string, options: Options) =>
    Promise.resolve(mockKeychain.set(options.service, { ...options, password })),
  resetGenericPassword: ({ service }: Options) => Promise.resolve(mockKeychain.delete(service)),
}));

beforeEach(() => {
  mockKeychain.clear();
});

test('keeps a token across a restart', async () => {
  const storage = createFakeStorage();
  await createTokenStore(storage).setToken('session', 'secret');

  expect(await createTokenStore(storage).getToken('session')).toBe('secret');
});

test("discards a previous installation's token", async () => {
  await createTokenStore(createFakeStorage()).setToken('session', 'secret');

  expect(await createTokenStore(createFakeStorage()).getToken('session')).toBeNull();
});

test('does not take unreadable storage for a new installation', async () => {
  const storage = createFakeStorage();
  await createTokenStore(storage).setToken('session', 'secret');
  const tokenStore = createTokenStore(storage);

  storage.isReadFailing = true;
  await expect(tokenStore.getToken('session')).rejects.toThrow();
  storage.isReadFailing = false;

  expect(await tokenStore.getToken('session')).toBe('secret');
});

test('removes only the named token', async () => {
  const tokenStore = createTokenStore(createFakeStorage());
  await tokenStore.setToken('session', 'first');
  await tokenStore.setToken('backup', 'second');

  await tokenStore.removeToken('session');

  expect(await tokenStore.getToken('session')).toBeNull();
  expect(await tokenStore.getToken('backup')).toBe('second');
});

test('restricts a token to this device', async () => {
  await createTokenStore(createFakeStorage()).setToken('session', 'secret');

  expect(mockKeychain.get('app.oncemore.session')?.accessible).toMatch(/ThisDeviceOnly$/);
});
