import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';

import { buildPage } from '../../../test/factories';
import { buildApiError, renderConsole } from '../../../test/renderConsole';
import { queryClient } from '../../api/queryClient';
import { getToken } from '../../api/session';

const RESPONSES = {
  'POST /staff/sign-in-code': '',
  'POST /staff/sign-in': { token: 'new-token' },
  'POST /staff/sign-out': '',
  'GET /staff/disputes': buildPage(),
};

async function submitPassword(responses) {
  const view = renderConsole('/disputes', { ...RESPONSES, ...responses }, { isSignedIn: false });
  await view.user.type(screen.getByLabelText('Email'), 'staff@example.com');
  await view.user.type(screen.getByLabelText('Password'), ' secret {Enter}');
  return view;
}

test('opens the requested page after the password and the code', async () => {
  const { user, listRequests } = await submitPassword();

  await user.type(await screen.findByLabelText('Code'), '123 456{Enter}');

  await screen.findByText('All clear');
  expect(listRequests('POST /staff/sign-in')[0].body).toEqual({
    email: 'staff@example.com',
    password: ' secret ',
    code: '123 456',
  });
  expect(listRequests('GET /staff/disputes')[0].headers.Authorization).toBe('Bearer new-token');
});

test('says when the password is wrong', async () => {
  await submitPassword({ 'POST /staff/sign-in-code': buildApiError(403, 'invalid_credentials') });

  expect((await screen.findByRole('alert')).textContent).toBe('That email and password don’t match a staff account.');
});

test('shows a wrong code beside its field', async () => {
  const { user } = await submitPassword({
    'POST /staff/sign-in': buildApiError(422, 'invalid_code', { code: 'invalid_code' }),
  });

  await user.type(await screen.findByLabelText('Code'), '000000{Enter}');

  expect(await screen.findByRole('textbox', { description: 'That code is wrong or has expired.' })).toBeDefined();
});

test('sends a new code on request', async () => {
  const { user, listRequests } = await submitPassword();

  await user.click(await screen.findByRole('button', { name: 'Send a new code' }));

  await screen.findByText('We sent a new code.');
  expect(listRequests('POST /staff/sign-in-code')).toHaveLength(2);
});

test('returns to sign-in when the session has expired', async () => {
  renderConsole('/disputes', { 'GET /staff/disputes': buildApiError(401, 'unauthenticated') });

  await screen.findByRole('heading', { name: 'Staff sign-in' });
  expect(getToken()).toBeNull();
});

test('sign-out revokes the session and clears the cache', async () => {
  const { user, listRequests } = renderConsole('/disputes', RESPONSES);
  await screen.findByText('All clear');

  await user.click(screen.getByRole('button', { name: 'Sign out' }));

  await screen.findByRole('heading', { name: 'Staff sign-in' });
  expect(listRequests('POST /staff/sign-out')).toHaveLength(1);
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});
