import AsyncStorage from '@react-native-async-storage/async-storage';

import { fakesUrl } from '../serverUrls';
import { showChoiceDialog } from './ChoiceDialog';

const RECEIPT_KEY = 'fake-store-receipt';
const LOCALIZED_PRICE = '₦1,000';

/** Buys from the fake Google Play, so that the server verifies the receipt with its production client. */
export const billing = {
  store: 'google_play',

  getProduct: async () => ({ localizedPrice: LOCALIZED_PRICE }),

  async purchase(sku, { accountId }) {
    const outcome = await showChoiceDialog({
      title: 'Test store',
      message: `Ojaiki membership, ${LOCALIZED_PRICE}. Nothing is charged.`,
      options: [
        { label: 'Pay', value: 'success' },
        { label: 'Fail the payment', value: 'failure' },
        { label: 'Cancel', value: 'cancel' },
      ],
    });
    if (outcome === 'cancel') return null;
    if (outcome === 'failure') throw new Error(`the purchase of sku=${sku} was declined`);

    const response = await fetch(`${fakesUrl}/stores/purchases`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ productId: sku, obfuscatedExternalAccountId: accountId }),
    });
    const receipt = await response.json();
    await AsyncStorage.setItem(RECEIPT_KEY, JSON.stringify(receipt));
    return receipt;
  },

  restore: async () => JSON.parse(await AsyncStorage.getItem(RECEIPT_KEY)),
};
