import { Platform } from 'react-native';

/**
 * @typedef {{ store: 'google_play' | 'app_store', transactionId: string }} Receipt
 *
 * @typedef {object} Billing
 * @property {Receipt['store']} store
 * @property {(sku: string) => Promise<{ localizedPrice: string } | null>} getProduct Null if it is not on sale.
 * @property {(sku: string, options: { accountId: string }) => Promise<Receipt | null>} purchase Null if the user
 *   cancels. `accountId` goes to the store as `obfuscatedAccountId` or `appAccountToken`.
 * @property {() => Promise<Receipt | null>} restore Null if the store account owns no purchase.
 */

/**
 * The app includes no billing library, so the product is unavailable until a store adapter replaces this object.
 * @type {Billing}
 */
export const billing = {
  store: Platform.OS === 'ios' ? 'app_store' : 'google_play',
  getProduct: async () => null,
  purchase: async (sku) => {
    throw new Error(`sku=${sku} is not available`);
  },
  restore: async () => null,
};
