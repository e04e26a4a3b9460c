import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';

import { buildPage, CREATED_AT } from '../../../test/factories';
import { renderConsole } from '../../../test/renderConsole';

function renderLedgerAudit(fields) {
  const audit = { createdAt: new Date().toISOString(), violationCount: 0, violations: [], ...fields };
  renderConsole('/ledger-audit', { 'GET /staff/ledger-audit': audit });
}

test('the audit log shows who acted, on whom, why and when in Lagos', async () => {
  const entry = {
    id: 'action-1',
    createdAt: CREATED_AT,
    kind: 'uphold_dispute',
    staffName: 'Funke Example',
    memberId: 'member-1',
    memberName: 'Musa Example',
    reason: 'The proof is clear',
    amountKobo: 5000,
  };
  renderConsole('/audit-log', { 'GET /staff/audit-log': buildPage([entry]) });

  const name = 'Paid a disputed proof by Funke Example · ₦50 Musa Example The proof is clear 9 Jan 2027, 10:30';
  expect(await screen.findByRole('row', { name })).toBeDefined();
});

test('a clean ledger audit says so', async () => {
  renderLedgerAudit();

  expect(await screen.findByText('Every kobo is accounted for')).toBeDefined();
});

test('a failed ledger audit lists its violations', async () => {
  renderLedgerAudit({ violationCount: 1, violations: ['wallet_balance: user_id=1'] });

  expect(await screen.findByText('wallet_balance: user_id=1')).toBeDefined();
});

test('warns when the nightly audit did not run', async () => {
  renderLedgerAudit({ createdAt: '2020-01-01T00:00:00Z' });

  expect(await screen.findByText(/audit did not run/)).toBeDefined();
});
