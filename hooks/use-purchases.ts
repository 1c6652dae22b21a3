import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { verifyReceipt } from '@/lib/api/accounts';
import { getErrorCode } from '@/lib/api/errors';
import type { Product, ProductId, Receipt } from '@/services/purchase-service';
import type { Learner } from '@/stores/learner';

import { useLearner, useServices } from './use-app-context';
import { useIsOnline } from './use-is-online';

export type PurchaseOutcome =
  | 'active'
  | 'cancelled'
  | 'pending'
  | 'refused'
  | 'noPurchase'
  | 'inUse'
  | 'unconfirmed'
  | 'storeUnreachable';

/** The store is told last: until then, it keeps offering the purchase for another try. */
async function redeemReceipt(
  { client, progress }: Learner,
  receipt: Receipt | null,
): Promise<PurchaseOutcome> {
  if (!receipt) return 'noPurchase';
  try {
    await verifyReceipt(client, receipt);
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'invalid_receipt') return 'noPurchase';
    return code === 'receipt_in_use' ? 'inUse' : 'unconfirmed';
  }
  await Promise.allSettled([receipt.finish(), progress.sync()]);
  return 'active';
}

export function useProducts(): UseQueryResult<Product[]> {
  const { purchases } = useServices();
  return useQuery({
    queryKey: ['products'],
    async queryFn() {
      const products = await purchases.getProducts();
      if (products.length === 0) throw new Error('The store lists none of the Pro products.');
      return products;
    },
    // A price is shown only as the store gives it now.
    persister: undefined,
  });
}

export function usePurchase(): UseMutationResult<PurchaseOutcome, Error, ProductId> {
  const { purchases } = useServices();
  const learner = useLearner();
  return useMutation({
    async mutationFn(productId) {
      const result = await purchases.purchase(productId, learner.user.id).catch(() => null);
      if (!result) return 'storeUnreachable';
      return result.status === 'purchased' ? redeemReceipt(learner, result.receipt) : result.status;
    },
  });
}

export function useRestore(): UseMutationResult<PurchaseOutcome, Error, void> {
  const { purchases } = useServices();
  const learner = useLearner();
  return useMutation({
    mutationFn: () =>
      purchases.restore().then(
        (receipt) => redeemReceipt(learner, receipt),
        (): PurchaseOutcome => 'storeUnreachable',
      ),
  });
}

/** Checks the store at launch and on reconnect. A failure leaves the last known entitlement as it is. */
export function useEntitlementCheck(): void {
  const { purchases } = useServices();
  const learner = useLearner();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    const redeem = (receipt: Receipt | null): void => void redeemReceipt(learner, receipt);
    purchases.getEntitlement().then(redeem, () => undefined);
    return purchases.watchPurchases(redeem);
  }, [purchases, learner, isOnline]);
}
