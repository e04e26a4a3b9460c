import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';

import { buildPage, buildTransaction } from '../../../test/factories';
import { buildNetworkError, renderConsole } from '../../../test/renderConsole';

test('shows a skeleton, then the empty state', async () => {
  renderConsole('/transactions', { 'GET /staff/transactions': buildPage() });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeDefined();
  expect(await screen.findByText('No transactions yet')).toBeDefined();
});

test('shows a failure as an error that can be retried', async () => {
  const responses = [buildNetworkError(), buildPage([buildTransaction()])];
  const { user } = renderConsole('/transactions', { 'GET /staff/transactions': () => responses.shift() });

  await user.click(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('fund-0001')).toBeDefined();
});

test('offers to clear filters that match nothing', async () => {
  const { user } = renderConsole('/transactions?query=unknown', {
    'GET /staff/transactions': ({ params }) => buildPage(params.query ? [] : [buildTransaction()]),
  });

  await user.click(await screen.findByRole('button', { name: 'Clear filters' }));

  await screen.findByText('fund-0001');
  expect(screen.getByRole('searchbox').value).toBe('');
});

test('appends the next page', async () => {
  const nextPage = buildPage([buildTransaction({ id: 'transaction-2', reference: 'fund-0002' })]);
  const { user } = renderConsole('/transactions', {
    'GET /staff/transactions': ({ params }) =>
      params.cursor === 'next' ? nextPage : buildPage([buildTransaction()], 'next'),
  });

  await user.click(await screen.findByRole('button', { name: 'Show more' }));

  await screen.findByText('fund-0002');
  expect(screen.getByText('fund-0001')).toBeDefined();
});
