import { AxiosError } from 'axios';

import { apiClient } from '../src/api';

class ErrorResponse {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

/** A route's response that never arrives. A route that a test does not define behaves the same way. */
export const NETWORK_ERROR = Symbol('network error');

export function buildErrorResponse(status, code, fieldErrors = {}) {
  return new ErrorResponse(status, { code, message: code, fieldErrors });
}

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}

/**
 * Answers the API client from `routes`, keyed like 'GET /me'. A value is a response, or a function from
 * `{ body, params, headers }` to one. Returns a function that lists the requests made to a route.
 */
export function installFakeApi(routes) {
  const requests = [];
  apiClient.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, headers: config.headers };
    requests.push(request);

    const handler = route in routes ? routes[route] : NETWORK_ERROR;
    const response = typeof handler === 'function' ? await handler(request) : handler;
    if (response === NETWORK_ERROR) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (response instanceof ErrorResponse) {
      throw new AxiosError('Request failed', undefined, config, null, { status: response.status, data: response.body });
    }
    return { status: 200, data: response, headers: {}, config };
  };
  return (route) => requests.filter((request) => request.route === route);
}
