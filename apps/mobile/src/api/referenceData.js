import { useQuery } from '@tanstack/react-query';

import { apiClient } from './client';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']['ReferenceData']} ReferenceData */

const STALE_TIME_MS = 24 * 60 * 60 * 1000;

export const referenceDataKey = ['referenceData'];

/** @returns {Promise<ReferenceData>} */
function fetchReferenceData() {
  return apiClient.get('/reference-data');
}

export function useReferenceDataQuery() {
  return useQuery({
    queryKey: referenceDataKey,
    queryFn: fetchReferenceData,
    staleTime: STALE_TIME_MS,
    meta: { isPinned: true },
  });
}

/**
 * The signed-in navigator renders only once the reference data is loaded.
 * @returns {ReferenceData}
 */
export function useReferenceData() {
  return useReferenceDataQuery().data;
}
