import { createFakeServer, type FakeServer } from '../../../dev/fakeServer/createFakeServer';
import { loseResponse, replyWithError } from '../../sync/support/interceptors';
import { type Interceptor, TestPhone } from '../../sync/support/TestPhone';

let server: FakeServer;
let phone: TestPhone;
let storedCode: string | null;

beforeEach(async () => {
  server = createFakeServer();
  phone = new TestPhone(server);
  await phone.turnOnSharing();
  storedCode = await phone.sync.getRecoveryCode();
});

function interceptReplacement(interceptor: Interceptor) {
  phone.interceptor = (request, forward) =>
    request.method === 'get' ? forward(request) : interceptor(request, forward);
}

test('a lost response to a replacement leaves no stored code', async () => {
  interceptReplacement(loseResponse);

  await expect(phone.sync.replaceRecoveryCode()).rejects.toThrow();

  expect(await phone.sync.getRecoveryCode()).toBeNull();
});

test('a refused replacement keeps the stored code', async () => {
  interceptReplacement(replyWithError(429, 'rate_limited'));

  await expect(phone.sync.replaceRecoveryCode()).rejects.toThrow();

  expect(await phone.sync.getRecoveryCode()).toBe(storedCode);
});

test('a replacement while offline keeps the stored code', async () => {
  server.failure = 'unreachable';

  await expect(phone.sync.replaceRecoveryCode()).rejects.toThrow();

  expect(await phone.sync.getRecoveryCode()).toBe(storedCode);
});
