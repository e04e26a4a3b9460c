import { QUEUES } from '../src/queues';

export const CREATED_AT = '2027-01-09T09:30:00Z';

export function buildPage(items = [], nextCursor = null) {
  return { items, nextCursor };
}

export function buildQueueSizes(sizes) {
  const emptySizes = Object.keys(QUEUES).map((name) => [name, { itemCount: 0, oldestItemAt: null }]);
  return { ...Object.fromEntries(emptySizes), ...sizes };
}

export function buildMember(fields) {
  return {
    id: 'member-1',
    name: 'Musa Example',
    email: 'musa@example.com',
    status: 'active',
    createdAt: CREATED_AT,
    balanceKobo: 0,
    heldKobo: 0,
    shortfallKobo: 0,
    openReportCount: 0,
    actionedReportCount: 0,
    ...fields,
  };
}

export function buildSnapshot(fields) {
  return {
    title: 'Used generator',
    text: 'Pay a deposit first',
    amountKobo: 8_500_000,
    details: {},
    photoUrls: [],
    ...fields,
  };
}

export function buildTransaction(fields) {
  return {
    id: 'transaction-1',
    userId: 'member-1',
    userName: 'Musa Example',
    type: 'fund',
    status: 'success',
    amountKobo: 500_000,
    reference: 'fund-0001',
    description: 'Paystack checkout',
    createdAt: CREATED_AT,
    ...fields,
  };
}
