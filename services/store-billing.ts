import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import {
  type Product,
  PRODUCT_PERIODS,
  type ProductId,
  type PurchaseResult,
  type PurchaseService,
  type Receipt,
} from './purchase-service';

const PRODUCT_IDS = Object.keys(PRODUCT_PERIODS) as ProductId[];

function createReceipt(purchase: Iap.Purchase): Receipt | null {
  const { productId, purchaseState, purchaseToken } = purchase;
  if (!(productId in PRODUCT_PERIODS) || purchaseState !== 'purchased' || !purchaseToken) return null;
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    receipt: purchaseToken,
    finish: async () => void (await Iap.finishTransaction({ purchase, isConsumable: false })),
  };
}

function parsePurchaseError({ code }: { code?: unknown }): PurchaseResult {
  if (code === Iap.ErrorCode.UserCancelled) return { status: 'cancelled' };
  return {
    status: code === Iap.ErrorCode.DeferredPayment || code === Iap.ErrorCode.Pending ? 'pending' : 'refused',
  };
}

async function fetchSubscriptions(): Promise<Iap.ProductSubscription[]> {
  await Iap.initConnection();
  return ((await Iap.fetchProducts({ skus: PRODUCT_IDS, type: 'subs' })) ?? []) as Iap.ProductSubscription[];
}

/** Google Play needs an offer's token. The base plan is the offer with a single pricing phase. */
function listBasePlanOffers(
  subscription: Iap.ProductSubscription | undefined,
): Iap.AndroidSubscriptionOfferInput[] {
  const offers = subscription?.subscriptionOffers ?? [];
  const offerToken = offers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  )?.offerTokenAndroid;
  return subscription && offerToken ? [{ sku: subscription.id, offerToken }] : [];
}

async function getProducts(): Promise<Product[]> {
  const subscriptions = await fetchSubscriptions();
  return PRODUCT_IDS.flatMap((id) => {
    const subscription = subscriptions.find((candidate) => candidate.id === id);
    if (!subscription) return [];
    return {
      id,
      displayPrice: subscription.displayPrice,
      price: subscription.price ?? 0,
      currency: subscription.currency,
    };
  });
}

async function purchase(productId: ProductId, userId: string): Promise<PurchaseResult> {
  const subscriptionOffers = listBasePlanOffers(
    (await fetchSubscriptions()).find(({ id }) => id === productId),
  );
  const request = {
    apple: { sku: productId, appAccountToken: userId },
    google: { skus: [productId], obfuscatedAccountId: userId, subscriptionOffers },
  };
  const listeners: { remove(): void }[] = [];
  // The result arrives through the listeners, not from requestPurchase.
  return new Promise<PurchaseResult>((resolve) => {
    listeners.push(
      Iap.purchaseUpdatedListener((update) => {
        if (update.productId !== productId) return;
        const receipt = createReceipt(update);
        resolve(receipt ? { status: 'purchased', receipt } : { status: 'pending' });
      }),
      Iap.purchaseErrorListener((error) => resolve(parsePurchaseError(error))),
    );
    Iap.requestPurchase({ type: 'subs', request }).catch((error: { code?: unknown }) =>
      resolve(parsePurchaseError(error)),
    );
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

async function getEntitlement(): Promise<Receipt | null> {
  await Iap.initConnection();
  const purchases = await Iap.getAvailablePurchases({ onlyIncludeActiveItemsIOS: true });
  const newestFirst = [...purchases].sort((first, second) => second.transactionDate - first.transactionDate);
  return newestFirst.map(createReceipt).find((receipt) => receipt !== null) ?? null;
}

export const storePurchaseService: PurchaseService = {
  getProducts,
  purchase,
  getEntitlement,
  async restore() {
    await Iap.initConnection();
    await Iap.restorePurchases();
    return getEntitlement();
  },
  watchPurchases(listener) {
    const subscription = Iap.purchaseUpdatedListener((update) => {
      const receipt = createReceipt(update);
      if (receipt) listener(receipt);
    });
    return () => subscription.remove();
  },
};
