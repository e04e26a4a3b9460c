export function buildReceipt(fields) {
  return {
    id: 'transaction-1',
    type: 'fund',
    status: 'success',
    amountKobo: 100_000,
    reference: 'fund-0a1b',
    description: 'Paystack',
    failureReason: null,
    createdAt: new Date().toISOString(),
    checkoutUrl: null,
    accountName: null,
    isUnderReview: false,
    ...fields,
  };
}
