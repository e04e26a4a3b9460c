import { create as createAxios } from 'axios';

import { expireSession, useSessionStore } from '../stores/session';
import { ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 30_000;

/** Resolves with the response body, and rejects with an ApiError. */
export const apiClient = createAxios({ timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } });

export function configureApiClient(apiUrl) {
  apiClient.defaults.baseURL = `${apiUrl}/api/v1`;
}

function getAuthorizationHeader() {
  const { session } = useSessionStore.getState();
  return session ? `Bearer ${session.token}` : null;
}

apiClient.interceptors.request.use((config) => {
  config.headers.Authorization ??= getAuthorizationHeader();
  return config;
});

apiClient.interceptors.response.use(
  (response) => response.data,
  (error) => {
    // A late 401 for an earlier session must not end the current one.
    if (error.response?.status === 401 && error.config.headers.Authorization === getAuthorizationHeader()) {
      expireSession();
    }
    throw ApiError.fromResponse(error.response);
  },
);
