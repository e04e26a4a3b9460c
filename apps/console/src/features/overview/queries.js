import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { apiClient } from '../../api/client';

export function useDailyTotalsQuery(dayCount) {
  return useQuery({
    queryKey: ['dailyTotals', dayCount],
    queryFn: () => apiClient.get('/staff/daily-totals', { params: { dayCount } }),
    placeholderData: keepPreviousData,
  });
}
