import { useQuery } from '@tanstack/react-query';
import { BadgeCheck, CircleAlert, Flag, IdCard, LockKeyhole, Scale } from 'lucide-react';

import { apiClient } from './api/client';

const REFETCH_INTERVAL_MS = 30_000;

/** Keyed as in the response of GET /staff/queues. */
export const QUEUES = {
  reports: { label: 'Reports', path: '/reports', icon: Flag, tone: 'rose' },
  identityVerifications: { label: 'Identity checks', path: '/identity-checks', icon: IdCard, tone: 'blue' },
  listingVerifications: { label: 'Listing checks', path: '/listing-checks', icon: BadgeCheck, tone: 'violet' },
  disputes: { label: 'Disputes', path: '/disputes', icon: Scale, tone: 'amber' },
  payments: { label: 'Payments', path: '/payments', icon: CircleAlert, tone: 'green' },
  withdrawalSuspensions: { label: 'Chargebacks', path: '/chargebacks', icon: LockKeyhole, tone: 'orange' },
};

export function useQueueSizesQuery() {
  return useQuery({
    queryKey: ['queueSizes'],
    queryFn: () => apiClient.get('/staff/queues'),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
