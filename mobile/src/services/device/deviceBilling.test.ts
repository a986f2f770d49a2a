import { Platform } from 'react-native';
import { StoreBilling } from '../../../modules/store-billing';
import { createDeviceBilling } from './deviceBilling';

jest.mock('../../../modules/store-billing', () => ({ StoreBilling: {} }));

const MONTHLY_ID = 'app.hookline.premium.monthly';
const YEARLY_ID = 'app.hookline.premium.yearly';
const FREE = { isPremium: false, expiresAt: null };
const billing = createDeviceBilling();

function setPurchases(...purchases) {
  StoreBilling.listPurchases.mockResolvedValue(
    purchases.map(fields => ({ productId: MONTHLY_ID, isPending: false, ...fields })),
  );
}

beforeEach(() => {
  Object.assign(StoreBilling, {
    getProducts: jest.fn(async () => []),
    submitPurchase: jest.fn(async () => true),
    listPurchases: jest.fn(async () => []),
    syncPurchases: jest.fn(),
    acknowledgePurchase: jest.fn(),
  });
});

afterEach(() => jest.restoreAllMocks());

test('lists the yearly product first, with the store’s prices', async () => {
  const monthly = { id: MONTHLY_ID, displayPrice: '4,99 €', priceMicros: 4_990_000 };
  const yearly = { id: YEARLY_ID, displayPrice: '29,99 €', priceMicros: 29_990_000 };
  StoreBilling.getProducts.mockResolvedValue([monthly, yearly]);
  expect(await billing.getProducts()).toEqual([
    { ...yearly, period: 'year' },
    { ...monthly, period: 'month' },
  ]);
});

test('rejects when the store offers no product', async () => {
  await expect(billing.getProducts()).rejects.toThrow('no Premium product');
});

test('uses the latest App Store expiry date', async () => {
  setPurchases(
    { expiresAtMs: Date.parse('2027-02-10') },
    { expiresAtMs: Date.parse('2027-02-11') },
  );
  expect(await billing.getEntitlement()).toEqual({
    isPremium: true,
    expiresAt: '2027-02-11T00:00:00.000Z',
  });
});

test.each([
  ['a Google Play subscription', {}],
  ['an App Store grace period', { expiresAtMs: Date.parse('2027-02-08') }],
])('%s counts for 7 days after the check', async (_, purchase) => {
  setPurchases(purchase);
  expect((await billing.getEntitlement()).expiresAt).toBe('2027-02-16T10:00:00.000Z');
});

test('an unknown product grants nothing', async () => {
  setPurchases({ productId: 'other' });
  expect(await billing.getEntitlement()).toEqual(FREE);
});

test('a paid purchase grants Premium and is acknowledged', async () => {
  setPurchases({ unacknowledgedToken: 'token' });
  expect(await billing.purchase(MONTHLY_ID)).toMatchObject({
    status: 'purchased',
    isPremium: true,
  });
  expect(StoreBilling.acknowledgePurchase).toHaveBeenCalledWith('token');
});

test('a pending purchase grants nothing and is not acknowledged', async () => {
  setPurchases({ isPending: true, unacknowledgedToken: 'token' });
  expect(await billing.purchase(MONTHLY_ID)).toEqual({ ...FREE, status: 'pending' });
  expect(StoreBilling.acknowledgePurchase).not.toHaveBeenCalled();
});

test('reports a cancelled purchase', async () => {
  StoreBilling.submitPurchase.mockResolvedValue(false);
  expect(await billing.purchase(MONTHLY_ID)).toEqual({ ...FREE, status: 'cancelled' });
});

test('a failed acknowledgement keeps Premium', async () => {
  setPurchases({ unacknowledgedToken: 'token' });
  StoreBilling.acknowledgePurchase.mockRejectedValue(new Error('offline'));
  expect((await billing.getEntitlement()).isPremium).toBe(true);
});

test('an unreachable store rejects instead of reporting Free', async () => {
  StoreBilling.listPurchases.mockRejectedValue(new Error('disconnected'));
  await expect(billing.getEntitlement()).rejects.toThrow('disconnected');
});

test('restore on iOS finds a subscription after a sync', async () => {
  StoreBilling.syncPurchases.mockImplementation(async () => setPurchases({}));
  expect((await billing.restore()).isPremium).toBe(true);
});

test('restore on Android does not call the iOS-only sync', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(await billing.restore()).toEqual(FREE);
  expect(StoreBilling.syncPurchases).not.toHaveBeenCalled();
});
