import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type {
  Product,
  ProductId,
  PurchaseResult,
  PurchaseService,
  Receipt,
} from '@/services/purchase-service';

export type FakeOutcome = PurchaseResult['status'];

/** What the store account owns. */
const ACCOUNT_RECEIPT_KEY = 'fake-store/account-receipt';
/** What this install has seen. It is empty after a reinstall, until Restore. */
const DEVICE_RECEIPT_KEY = 'fake-store/device-receipt';
const PENDING_DELAY_MS = 5000;

const PRODUCTS: Product[] = [
  { id: 'deskspeak.pro.yearly', displayPrice: '$59.99', price: 59.99, currency: 'USD' },
  { id: 'deskspeak.pro.monthly', displayPrice: '$9.99', price: 9.99, currency: 'USD' },
];

/** A store whose receipts the development server accepts. `chooseOutcome` plays the payment sheet. */
export class FakePurchaseService implements PurchaseService {
  finishedCount = 0;
  private readonly listeners = new Set<(receipt: Receipt) => void>();

  constructor(
    public chooseOutcome: () => Promise<FakeOutcome>,
    private readonly latencyMs = 0,
  ) {}

  async getProducts(): Promise<Product[]> {
    if (this.latencyMs) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    if (!onlineManager.isOnline()) throw new Error('The store is unreachable while offline.');
    return PRODUCTS;
  }

  async purchase(productId: ProductId): Promise<PurchaseResult> {
    const status = await this.chooseOutcome();
    if (status === 'purchased') return { status, receipt: await this.charge(productId) };
    if (status === 'pending') setTimeout(() => void this.completePending(productId), PENDING_DELAY_MS);
    return { status };
  }

  async restore(): Promise<Receipt | null> {
    const receipt = await AsyncStorage.getItem(ACCOUNT_RECEIPT_KEY);
    if (receipt) await AsyncStorage.setItem(DEVICE_RECEIPT_KEY, receipt);
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Receipt | null> {
    const receipt = await AsyncStorage.getItem(DEVICE_RECEIPT_KEY);
    return receipt === null ? null : this.createReceipt(receipt);
  }

  watchPurchases(listener: (receipt: Receipt) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private createReceipt(receipt: string): Receipt {
    return { platform: 'ios', receipt, finish: async () => void (this.finishedCount += 1) };
  }

  private async charge(productId: ProductId): Promise<Receipt> {
    const receipt = `dev:${productId}:${randomUUID()}`;
    await AsyncStorage.multiSet([
      [ACCOUNT_RECEIPT_KEY, receipt],
      [DEVICE_RECEIPT_KEY, receipt],
    ]);
    return this.createReceipt(receipt);
  }

  private async completePending(productId: ProductId): Promise<void> {
    const receipt = await this.charge(productId);
    this.listeners.forEach((listener) => listener(receipt));
  }
}
