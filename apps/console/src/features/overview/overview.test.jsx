import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';

import { buildQueueSizes } from '../../../test/factories';
import { renderConsole } from '../../../test/renderConsole';

const DAY_TOTALS = { signUpCount: 2, fundingKobo: 150_000, payoutKobo: 0, feeKobo: 0 };
const RESPONSES = {
  'GET /staff/ledger-audit': null,
  'GET /staff/daily-totals': ['2027-01-09', '2027-01-10'].map((day) => ({ day, ...DAY_TOTALS })),
};

test('shows each queue’s size and the age of its oldest item', async () => {
  const oldestItemAt = new Date(Date.now() - 3 * 60 * 60 * 1000).toISOString();
  renderConsole('/', {
    ...RESPONSES,
    'GET /staff/queues': buildQueueSizes({ disputes: { itemCount: 4, oldestItemAt } }),
  });

  const card = await screen.findByRole('link', { name: /Disputes Oldest: 3 hours 4/ });

  expect(card.getAttribute('href')).toBe('/disputes');
  expect(screen.getByRole('link', { name: 'Disputes 4' })).toBeDefined();
});

test('totals each chart over the period', async () => {
  renderConsole('/', RESPONSES);

  expect((await screen.findByRole('region', { name: 'Funding' })).textContent).toContain('₦3,000');
});

test('takes the period from the URL', async () => {
  const { listRequests } = renderConsole('/?dayCount=7', RESPONSES);

  await screen.findByRole('region', { name: 'Funding' });
  expect(listRequests('GET /staff/daily-totals')[0].params).toEqual({ dayCount: '7' });
});

test('warns when the ledger audit found violations', async () => {
  renderConsole('/', { ...RESPONSES, 'GET /staff/ledger-audit': { violationCount: 2 } });

  expect((await screen.findByRole('alert')).textContent).toContain('found 2 problems');
});
