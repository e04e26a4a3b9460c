import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';

import { createPersistOptions, createQueryClient } from '../api/queryClient';
import { useServices } from '../services/ServicesContext';
import { useSessionStore } from '../stores/session';

/** One user's query cache. Mount it with `key={userId}`, so that no other account can read it. */
export function UserQueryProvider({ userId, children }) {
  const { appVersion } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions({ userId, appVersion }));

  useEffect(
    () =>
      useSessionStore.subscribe(({ session }) => {
        if (session?.userId !== userId) persistOptions.persister.removeClient();
      }),
    [userId, persistOptions],
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
