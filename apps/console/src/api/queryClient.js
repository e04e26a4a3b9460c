import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // By default an offline browser pauses requests, which would show a skeleton or a busy button indefinitely.
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
