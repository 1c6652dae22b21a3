import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import { storePurchaseService as store } from '../store-billing';

jest.mock('expo-iap', () => ({
  ErrorCode: { UserCancelled: 'user-cancelled', DeferredPayment: 'deferred-payment', Pending: 'pending' },
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailablePurchases: jest.fn(),
  restorePurchases: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  purchaseUpdatedListener: jest.fn(() => ({ remove: jest.fn() })),
  purchaseErrorListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const iap = jest.mocked(Iap);
const YEARLY = 'deskspeak.pro.yearly';

function createOffer(offerTokenAndroid: string, phaseCount: number) {
  return { offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount).fill({}) } };
}

function createPurchase(overrides: object = {}) {
  return {
    productId: YEARLY,
    purchaseState: 'purchased',
    purchaseToken: 'token',
    transactionDate: 1,
    ...overrides,
  } as Iap.Purchase;
}

function answerWithPurchase(purchase: Iap.Purchase) {
  iap.requestPurchase.mockImplementation(async () => {
    iap.purchaseUpdatedListener.mock.lastCall?.[0](purchase);
    return null;
  });
}

beforeEach(() => {
  const subscriptionOffers = [createOffer('trial', 2), createOffer('base-plan', 1)];
  iap.fetchProducts.mockResolvedValue([
    { id: YEARLY, displayPrice: '฿1,990', price: 1990, currency: 'THB', subscriptionOffers },
  ] as never);
});

it('takes prices from the store', async () => {
  expect(await store.getProducts()).toEqual([
    { id: YEARLY, displayPrice: '฿1,990', price: 1990, currency: 'THB' },
  ]);
});

it("ties a purchase to the account and to the base plan's offer", async () => {
  answerWithPurchase(createPurchase());

  await store.purchase(YEARLY, 'user-id');

  expect(iap.requestPurchase.mock.lastCall?.[0].request).toEqual({
    apple: { sku: YEARLY, appAccountToken: 'user-id' },
    google: {
      skus: [YEARLY],
      obfuscatedAccountId: 'user-id',
      subscriptionOffers: [{ sku: YEARLY, offerToken: 'base-plan' }],
    },
  });
});

it('returns the receipt without finishing the transaction', async () => {
  answerWithPurchase(createPurchase());

  const result = await store.purchase(YEARLY, 'user-id');

  expect(result).toMatchObject({ status: 'purchased', receipt: { platform: Platform.OS, receipt: 'token' } });
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

it('reports a purchase that awaits payment as pending', async () => {
  answerWithPurchase(createPurchase({ purchaseState: 'pending' }));

  expect(await store.purchase(YEARLY, 'user-id')).toEqual({ status: 'pending' });
});

it.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['purchase-error', 'refused'],
])('reports the error %s as %s', async (code, status) => {
  iap.requestPurchase.mockRejectedValue({ code });

  expect(await store.purchase(YEARLY, 'user-id')).toEqual({ status });
});

it('restores the newest Pro purchase', async () => {
  iap.getAvailablePurchases.mockResolvedValue([
    createPurchase({ purchaseToken: 'old' }),
    createPurchase({ purchaseToken: 'new', transactionDate: 2 }),
    createPurchase({ productId: 'other.product', transactionDate: 3 }),
  ]);

  expect(await store.restore()).toMatchObject({ receipt: 'new' });
});

it('checks the entitlement without the store dialog of a restore', async () => {
  iap.getAvailablePurchases.mockResolvedValue([]);

  expect(await store.getEntitlement()).toBeNull();
  expect(iap.restorePurchases).not.toHaveBeenCalled();
});
