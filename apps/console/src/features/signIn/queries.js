import { useMutation, useQuery } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { endSession, startSession } from '../../api/session';

export function useSendCodeMutation() {
  // A gcTime of 0 drops the password from the mutation cache when the page unmounts.
  return useMutation({ mutationFn: (credentials) => apiClient.post('/staff/sign-in-code', credentials), gcTime: 0 });
}

export function useSignInMutation() {
  return useMutation({
    mutationFn: (credentials) => apiClient.post('/staff/sign-in', credentials),
    onSuccess: ({ token }) => startSession(token),
    gcTime: 0,
  });
}

export function useSignOutMutation() {
  return useMutation({ mutationFn: () => apiClient.post('/staff/sign-out'), onSettled: endSession });
}

export function useStaffAccountQuery() {
  return useQuery({ queryKey: ['staffAccount'], queryFn: () => apiClient.get('/staff/me') });
}
