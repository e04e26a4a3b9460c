import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { accountKey, apiClient, ApiError } from '../../api';
import { useServices } from '../../services/ServicesContext';
import { deleteDraft, saveDraft, useDraftsStore } from '../../stores/drafts';
import { useUserId } from '../../stores/session';
import { playSuccessHaptic } from '../../utils/haptics';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']} Schemas */

const RECEIPT_DRAFT_NAME = 'unverifiedReceipt';
// After any other failure the same receipt can still succeed, so it stays stored.
const FINAL_REFUSAL_CODES = ['invalid_purchase', 'purchase_voided', 'purchase_in_use', 'validation_failed'];

/** @returns {Promise<Schemas['MembershipOffer']>} */
function fetchMembershipOffer() {
  return apiClient.get('/membership');
}

/**
 * @param {Schemas['PurchaseReceipt']} receipt
 * @returns {Promise<Schemas['Account']>}
 */
function sendReceipt(receipt) {
  return apiClient.post('/membership/purchases', receipt);
}

/** The server's offer with the store's `product`, which is null unless the store sells it and the server can verify it. */
export function useMembershipOfferQuery() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['membership'],
    queryFn: async () => {
      const offer = await fetchMembershipOffer();
      const canVerify = offer.availableStores.includes(billing.store);
      return { ...offer, product: canVerify ? await billing.getProduct(offer.productSku).catch(() => null) : null };
    },
  });
}

export function useUnverifiedReceipt() {
  const userId = useUserId();
  return useDraftsStore((state) => state.drafts[userId]?.[RECEIPT_DRAFT_NAME]);
}

/** `mutate(getReceipt)` stores the receipt, then has the server verify it. A null receipt is a cancellation. */
export function useVerifyReceiptMutation() {
  const queryClient = useQueryClient();
  const userId = useUserId();
  return useMutation({
    mutationFn: async (getReceipt) => {
      const receipt = await getReceipt();
      if (!receipt) return null;
      await saveDraft(userId, RECEIPT_DRAFT_NAME, receipt);
      return sendReceipt(receipt);
    },
    onSuccess: (account) => {
      if (!account) return;
      playSuccessHaptic();
      deleteDraft(userId, RECEIPT_DRAFT_NAME);
      queryClient.setQueryData(accountKey, account);
      queryClient.invalidateQueries({ queryKey: ['tasks'] });
    },
    onError: (error) => FINAL_REFUSAL_CODES.includes(error.code) && deleteDraft(userId, RECEIPT_DRAFT_NAME),
  });
}

function rejectWithCode(code) {
  return Promise.reject(new ApiError({ code }));
}

export function usePurchaseActions() {
  const { billing } = useServices();
  const accountId = useUserId();
  const unverifiedReceipt = useUnverifiedReceipt();
  const { mutate, isPending, error } = useVerifyReceiptMutation();

  async function getRestoredReceipt() {
    const receipt = await billing.restore().catch(() => rejectWithCode('restore_failed'));
    return receipt ?? rejectWithCode('nothing_to_restore');
  }

  return {
    purchase: (sku) => mutate(() => billing.purchase(sku, { accountId }).catch(() => rejectWithCode('payment_failed'))),
    restore: () => mutate(getRestoredReceipt),
    resend: () => mutate(() => unverifiedReceipt),
    hasUnverifiedReceipt: Boolean(unverifiedReceipt),
    isPending,
    error,
  };
}
