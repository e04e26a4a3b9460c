import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, within } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { AxiosError } from 'axios';
import { createMemoryRouter, RouterProvider } from 'react-router';

import { apiClient } from '../src/api/client';
import { queryClient } from '../src/api/queryClient';
import { startSession } from '../src/api/session';
import { routes } from '../src/routes';
import { buildQueueSizes } from './factories';

const DEFAULT_RESPONSES = {
  'GET /staff/me': { id: 'staff-1', name: 'Funke Example', email: 'staff@example.com' },
  'GET /staff/queues': buildQueueSizes(),
};

export function buildApiError(status, code, fieldErrors = {}) {
  return new AxiosError(code, undefined, undefined, undefined, { status, data: { code, message: code, fieldErrors } });
}

export function buildNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/**
 * Renders the console at `path`. `responses` maps "METHOD /path" to a body, an error, or a function of the request
 * that returns either. `listRequests(route)` returns the requests made so far.
 */
export function renderConsole(path, responses = {}, { isSignedIn = true } = {}) {
  const requests = [];
  apiClient.defaults.adapter = async ({ method, url, params, data, headers }) => {
    const request = { route: `${method.toUpperCase()} ${url}`, params, headers, body: data && JSON.parse(data) };
    requests.push(request);
    const response = { ...DEFAULT_RESPONSES, ...responses }[request.route];
    const body = typeof response === 'function' ? response(request) : response;
    if (body === undefined) throw new Error(`responses has no entry for ${request.route}`);
    if (body instanceof Error) throw body;
    return { status: 200, data: body };
  };
  if (isSignedIn) startSession('staff-token');

  const router = createMemoryRouter(routes, { initialEntries: [path] });
  render(
    <QueryClientProvider client={queryClient}>
      <RouterProvider router={router} />
    </QueryClientProvider>,
  );
  return {
    router,
    user: userEvent.setup(),
    listRequests: (route) => requests.filter((request) => request.route === route),
  };
}

/** Opens the action named `label`, enters `reason` and confirms. */
export async function confirmAction(user, label, reason) {
  await user.click(await screen.findByRole('button', { name: label }));
  const dialog = within(screen.getByRole('dialog'));
  await user.click(dialog.getByLabelText('Reason'));
  await user.paste(reason);
  await user.click(dialog.getByRole('button', { name: label }));
}
