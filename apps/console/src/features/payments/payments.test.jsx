import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';

import { buildPage, buildTransaction } from '../../../test/factories';
import { confirmAction, renderConsole } from '../../../test/renderConsole';

const PAYMENT = buildTransaction({ id: 'payment-1', status: 'pending', attentionReason: 'amount_mismatch' });

test('a payment that settles on verification leaves the queue', async () => {
  const pages = [buildPage([PAYMENT]), buildPage()];
  const { user } = renderConsole('/payments', {
    'GET /staff/payments': () => pages.shift(),
    'POST /staff/payments/payment-1/verify': { status: 'success', attentionReason: null },
  });

  await confirmAction(user, 'Verify again', 'The member wrote in');

  expect(await screen.findByText('Checked. The payment is successful.')).toBeDefined();
  expect(screen.getByText('All clear')).toBeDefined();
});

test('says when a verified payment still needs attention', async () => {
  const { user } = renderConsole('/payments', {
    'GET /staff/payments': buildPage([PAYMENT]),
    'POST /staff/payments/payment-1/verify': { status: 'pending', attentionReason: 'amount_mismatch' },
  });

  await confirmAction(user, 'Verify again', 'The member wrote in');

  expect(await screen.findByText('Still needs attention: Paystack shows a different amount.')).toBeDefined();
});

test('a chargeback links to the member', async () => {
  renderConsole('/chargebacks', {
    'GET /staff/withdrawal-suspensions': buildPage([buildTransaction({ shortfallKobo: 120_000 })]),
  });

  expect((await screen.findByRole('link', { name: 'Musa Example' })).getAttribute('href')).toBe('/members/member-1');
});
