import { apiClient } from '../../api';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['WalletBalances']>} */
export function fetchBalances() {
  return apiClient.get('/wallet');
}

/** @returns {Promise<Schemas['EarningTotals']>} */
export function fetchEarningTotals() {
  return apiClient.get('/submissions/totals');
}

/** @returns {Promise<Schemas['Page_TransactionSummary_']>} */
export function fetchTransactions(params) {
  return apiClient.get('/wallet/transactions', { params });
}

/** @returns {Promise<Schemas['Receipt']>} */
export function fetchReceipt(transactionId) {
  return apiClient.get(`/wallet/transactions/${transactionId}`);
}

/** @returns {Promise<Schemas['Receipt']>} */
export function verifyTransaction(transactionId) {
  return apiClient.post(`/wallet/transactions/${transactionId}/verify`);
}

/** @returns {Promise<void>} */
export function verifyOpenPayments() {
  return apiClient.post('/wallet/verify');
}

/** @returns {Promise<Schemas['Receipt']>} */
export function createFunding(body, requestConfig) {
  return apiClient.post('/fundings', body, requestConfig);
}

/** @returns {Promise<Schemas['Receipt']>} */
export function createWithdrawal(body, requestConfig) {
  return apiClient.post('/withdrawals', body, requestConfig);
}

/** @returns {Promise<Schemas['WithdrawalOptions']>} */
export function fetchWithdrawalOptions() {
  return apiClient.get('/withdrawal-options');
}

/** @returns {Promise<Schemas['Bank'][]>} */
export function fetchBanks() {
  return apiClient.get('/banks');
}

/** @returns {Promise<Schemas['AccountHolder']>} */
export function resolveBankAccount(body) {
  return apiClient.post('/bank-accounts/resolve', body);
}

/** @returns {Promise<void>} */
export function deleteBankAccount(accountId) {
  return apiClient.delete(`/bank-accounts/${accountId}`);
}

/** @returns {Promise<void>} */
export function requestPinResetCode() {
  return apiClient.post('/withdrawal-pin/reset-code');
}

/** @returns {Promise<void>} */
export function resetPin(body) {
  return apiClient.post('/withdrawal-pin/reset', body);
}
