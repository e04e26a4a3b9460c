import { useQuery } from '@tanstack/react-query';

import { apiClient } from '../../api';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']} Schemas */

export const memberKeys = { all: ['members'], detail: (userId) => ['members', userId] };

/** @returns {Promise<Schemas['MemberProfile']>} */
function fetchMember(userId) {
  return apiClient.get(`/members/${userId}`);
}

export function useMemberQuery(userId) {
  return useQuery({ queryKey: memberKeys.detail(userId), queryFn: () => fetchMember(userId) });
}
