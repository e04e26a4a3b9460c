import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { findCachedItem, useIdempotentMutation, useIsOnline, usePagedQuery } from '../../api';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import * as api from './api';

const BANKS_STALE_TIME_MS = 24 * 60 * 60 * 1000;
const FAST_POLL_INTERVAL_MS = 3000;
const FAST_POLL_COUNT = 20;
const SLOW_POLL_INTERVAL_MS = 15_000;

const walletKeys = {
  balances: ['wallet', 'balances'],
  transactions: ['wallet', 'transactions'],
  withdrawalOptions: ['wallet', 'withdrawalOptions'],
  receipt: (transactionId) => ['wallet', 'receipt', transactionId],
};

/** Refetches whatever shows a balance. The realtime event does the same, but the socket may be unreachable. */
function invalidateBalances(queryClient) {
  for (const queryKey of [walletKeys.balances, walletKeys.transactions, walletKeys.withdrawalOptions, ['home']]) {
    queryClient.invalidateQueries({ queryKey });
  }
}

export function useBalancesQuery() {
  return useQuery({ queryKey: walletKeys.balances, queryFn: api.fetchBalances, meta: { isPinned: true } });
}

export function useEarningTotalsQuery() {
  return useQuery({ queryKey: ['submissions', 'totals'], queryFn: api.fetchEarningTotals });
}

export function useTransactionsQuery(filter) {
  return usePagedQuery({
    queryKey: [...walletKeys.transactions, filter],
    fetchPage: (cursor) => api.fetchTransactions({ filter, cursor }),
  });
}

/** Has the server verify the user's unsettled payments on each visit, and then repeatedly while `isPolling`. */
export function usePaymentVerification({ isPolling }) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { mutate } = useMutation({
    mutationFn: api.verifyOpenPayments,
    onSuccess: () => invalidateBalances(queryClient),
  });

  useFocusEffect(
    useCallback(() => {
      if (isOnline) mutate();
    }, [isOnline, mutate]),
  );
  useFocusEffect(
    useCallback(() => {
      if (!isOnline || !isPolling) return undefined;
      const intervalId = setInterval(() => mutate(), SLOW_POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, [isOnline, isPolling, mutate]),
  );
}

function getPollInterval({ state }) {
  if (state.data?.status !== 'pending') return false;
  return state.dataUpdateCount < FAST_POLL_COUNT ? FAST_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS;
}

/** A receipt, which is verified with Paystack for as long as it can still change. */
export function useReceiptQuery(transactionId) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const queryKey = walletKeys.receipt(transactionId);

  async function loadReceipt() {
    const previous = queryClient.getQueryData(queryKey);
    if (previous?.status !== 'pending' && !previous?.checkoutUrl) return api.fetchReceipt(transactionId);
    const receipt = await api.verifyTransaction(transactionId);
    if (receipt.status !== previous.status) invalidateBalances(queryClient);
    return receipt;
  }

  return useQuery({
    queryKey,
    queryFn: loadReceipt,
    placeholderData: () => findCachedItem(queryClient, walletKeys.transactions, transactionId),
    refetchInterval: isFocused && getPollInterval,
    meta: { isPersisted: false },
  });
}

function usePaymentMutation({ name, send, onCreated }) {
  const queryClient = useQueryClient();
  return useIdempotentMutation({
    name,
    // A refusal also changes what the wallet shows: the PIN attempts left, or a failed payment.
    send: (body, requestConfig) => send(body, requestConfig).finally(() => invalidateBalances(queryClient)),
    onCreated: (transactionId, receipt) => {
      if (receipt) queryClient.setQueryData(walletKeys.receipt(transactionId), receipt);
      else invalidateBalances(queryClient);
      onCreated(transactionId, receipt);
    },
  });
}

export function useFundingMutation(onCreated) {
  return usePaymentMutation({ name: 'funding', send: api.createFunding, onCreated });
}

export function useWithdrawalMutation(onCreated) {
  return usePaymentMutation({ name: 'withdrawal', send: api.createWithdrawal, onCreated });
}

export function useWithdrawalOptionsQuery() {
  return useQuery({ queryKey: walletKeys.withdrawalOptions, queryFn: api.fetchWithdrawalOptions, staleTime: 0 });
}

export function useBanksQuery() {
  return useQuery({ queryKey: ['banks'], queryFn: api.fetchBanks, staleTime: BANKS_STALE_TIME_MS });
}

/**
 * Resolves an account to the fields of a saved one. Editing the bank or the number changes the key, which clears the
 * name and ignores a late response.
 */
export function useAccountHolderQuery({ bank, accountNumber }) {
  const bankCode = bank?.code;
  const isTypingFinished = useDebouncedValue(accountNumber) === accountNumber;
  return useQuery({
    queryKey: ['accountHolder', bankCode, accountNumber],
    queryFn: async () => {
      const holder = await api.resolveBankAccount({ bankCode, accountNumber });
      return { ...holder, bankCode, bankName: bank.name, accountNumber };
    },
    enabled: Boolean(bankCode && accountNumber && isTypingFinished),
    staleTime: Infinity,
    retry: false,
    meta: { isPersisted: false },
  });
}

function useWithdrawalOptionsMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: walletKeys.withdrawalOptions }),
  });
}

export function useDeleteBankAccountMutation() {
  return useWithdrawalOptionsMutation(api.deleteBankAccount);
}

export function useResetPinMutation() {
  return useWithdrawalOptionsMutation(api.resetPin);
}

export function usePinResetCodeMutation() {
  return useMutation({ mutationFn: api.requestPinResetCode });
}
