import { billing } from '@/native/billing';
import NativeStoreBilling from '@/native/specs/NativeStoreBilling';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('@/native/specs/NativeStoreBilling', () => ({
  getProducts: jest.fn(),
  purchase: jest.fn(),
  getPurchaseTokens: jest.fn(),
  syncPurchases: jest.fn(),
}));

const USER_ID = '3f2a6c1e-8d4b-4e7a-9c55-0b1d2e3f4a5b';
const store = jest.mocked(NativeStoreBilling);

beforeEach(() => jest.resetAllMocks());

test('lists the tiers that the store sells in ascending order', async () => {
  store.getProducts.mockResolvedValue([
    { productId: 'app.oncemore.pass.platinum', displayPrice: '$49.99', billingPeriod: 'P1Y' },
    { productId: 'app.oncemore.pass.silver', displayPrice: '$1.99', billingPeriod: 'P1M' },
  ]);

  expect(await billing.getTiers()).toEqual([
    { tier: 'silver', displayPrice: '$1.99', billingPeriod: 'month' },
    { tier: 'platinum', displayPrice: '$49.99', billingPeriod: 'year' },
  ]);
});

test('omits a product with an unsupported billing period', async () => {
  store.getProducts.mockResolvedValue([
    { productId: 'app.oncemore.pass.gold', displayPrice: '$9.99', billingPeriod: 'P3M' },
  ]);

  expect(await billing.getTiers()).toEqual([]);
});

test("buys the tier's product for the user and returns the proof", async () => {
  store.purchase.mockResolvedValue({ status: 'purchased', token: 'signed' });

  const result = await billing.purchase('gold', USER_ID);

  expect(store.purchase.mock.calls).toEqual([['app.oncemore.pass.gold', USER_ID]]);
  expect(result).toEqual({ status: 'purchased', proof: { store: 'apple', token: 'signed' } });
});

test.each(['pending', 'canceled'] as const)(
  'returns no proof for a %s purchase',
  async (status) => {
    store.purchase.mockResolvedValue({ status });

    expect(await billing.purchase('gold', USER_ID)).toEqual({ status });
  },
);

test('restores the purchases that a store sync finds', async () => {
  store.getPurchaseTokens.mockResolvedValue([]);
  store.syncPurchases.mockImplementation(() => {
    store.getPurchaseTokens.mockResolvedValue(['signed']);
    return Promise.resolve();
  });

  expect(await billing.restore()).toEqual([{ store: 'apple', token: 'signed' }]);
});

test('reads the current purchases without the sign-in prompt of a store sync', async () => {
  store.getPurchaseTokens.mockResolvedValue(['signed']);

  await billing.getCurrentPurchases();

  expect(store.syncPurchases.mock.calls).toEqual([]);
});
