import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../../api';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../stores/toast';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']} Schemas */

export const savedCvKey = ['savedCv'];

/** @returns {Promise<Schemas['SavedCvState']>} */
function fetchSavedCv() {
  return apiClient.get('/saved-cv');
}

/** @returns {Promise<void>} */
function saveCv(cv) {
  return apiClient.put('/saved-cv', { cvId: cv.id });
}

/** @returns {Promise<void>} */
function deleteSavedCv() {
  return apiClient.delete('/saved-cv');
}

/** @returns {Promise<Schemas['CvLink']>} */
function fetchCvLink(applicationId) {
  return applicationId ? apiClient.get(`/applications/${applicationId}/cv-link`) : apiClient.get('/saved-cv/link');
}

export function useSavedCvQuery() {
  return useQuery({ queryKey: savedCvKey, queryFn: fetchSavedCv });
}

export function useSaveCvMutation() {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: saveCv, onSuccess: (_, cv) => queryClient.setQueryData(savedCvKey, { cv }) });
}

export function useDeleteSavedCvMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteSavedCv,
    onSuccess: () => queryClient.setQueryData(savedCvKey, { cv: null }),
  });
}

/** Downloads the CV of an application, or the saved CV without `applicationId`, and opens the share sheet. */
export function useOpenCvMutation(applicationId) {
  const { files } = useServices();
  return useMutation({
    mutationFn: async (cv) => {
      const { url } = await fetchCvLink(applicationId);
      await files.shareRemoteFile({ url, name: cv.fileName, mimeType: cv.contentType });
    },
    onError: () => showToast({ message: 'We couldn’t open this CV. Check your connection and retry.', isError: true }),
  });
}
