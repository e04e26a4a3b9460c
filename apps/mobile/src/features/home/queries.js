import { useQuery, useQueryClient } from '@tanstack/react-query';

import { accountKey, apiClient } from '../../api';

/** @returns {Promise<import('@ojaiki/shared/api-schema').components['schemas']['Home']>} */
function fetchHome() {
  return apiClient.get('/home');
}

/** Everything that Home shows. The response also refreshes the account for every other screen. */
export function useHomeQuery() {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['home'],
    queryFn: async () => {
      const getAccountVersion = () => queryClient.getQueryState(accountKey)?.dataUpdateCount;
      const initialVersion = getAccountVersion();
      const { account, ...home } = await fetchHome();
      // A purchase or an edit that completed during the request is newer than this response.
      if (getAccountVersion() === initialVersion) queryClient.setQueryData(accountKey, account);
      return home;
    },
    // A restart shows the stored balance at once, and must not trust it.
    refetchOnMount: 'always',
    meta: { isPinned: true },
  });
}
