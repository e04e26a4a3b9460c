import { create as createAxiosClient } from 'axios';

import { endSession, getToken } from './session';

const REQUEST_TIMEOUT_MS = 30_000;

/** Each request resolves to its response body. */
export const apiClient = createAxiosClient({ baseURL: '/api/v1', timeout: REQUEST_TIMEOUT_MS });

apiClient.interceptors.request.use((config) => {
  const token = getToken();
  if (token) config.headers.Authorization = `Bearer ${token}`;
  return config;
});

apiClient.interceptors.response.use(
  (response) => response.data,
  (error) => {
    if (error.response?.status === 401) endSession();
    throw error;
  },
);
