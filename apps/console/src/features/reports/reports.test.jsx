import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';

import { buildMember, buildPage, buildSnapshot, CREATED_AT } from '../../../test/factories';
import { buildApiError, confirmAction, renderConsole } from '../../../test/renderConsole';

const DECISION_ROUTE = 'POST /staff/reports/target-1/decision';

function renderReport(fields, responses) {
  const report = { id: 'report-1', createdAt: CREATED_AT, reasonLabel: 'Scam or fraud', snapshot: buildSnapshot() };
  return renderConsole('/reports/target-1', {
    'GET /staff/reports': buildPage(),
    'GET /staff/reports/target-1': {
      targetId: 'target-1',
      targetType: 'product',
      owner: buildMember(),
      reports: [report],
      currentSnapshot: buildSnapshot(),
      ...fields,
    },
    [DECISION_ROUTE]: '',
    ...responses,
  });
}

test('lists a case with its report count and scam flag', async () => {
  const reportCase = {
    targetId: 'target-1',
    targetType: 'job',
    title: 'Driver',
    ownerName: 'Musa Example',
    reasonLabels: ['Scam or fraud'],
    reporterCount: 2,
    isScamFlagged: true,
    openedAt: CREATED_AT,
  };
  renderConsole('/reports', { 'GET /staff/reports': buildPage([reportCase]) });

  expect(
    await screen.findByRole('row', { name: /Driver Job · Musa Example Scam or fraud 2 reports ?Scam flag/ }),
  ).toBeDefined();
});

test.each([
  ['Dismiss', 'dismiss'],
  ['Remove', 'remove'],
  ['Remove and suspend', 'suspend'],
])('%s sends its outcome and returns to the queue', async (label, outcome) => {
  const { user, listRequests } = renderReport();

  await confirmAction(user, label, 'Asks for a deposit');

  await screen.findByText('All clear');
  expect(listRequests(DECISION_ROUTE).map(({ body }) => body)).toEqual([{ outcome, reason: 'Asks for a deposit' }]);
});

test('shows both versions of a listing that was edited after the report', async () => {
  renderReport({ currentSnapshot: buildSnapshot({ text: 'Pay on delivery' }) });

  expect((await screen.findByRole('region', { name: 'As reported' })).textContent).toContain('Pay a deposit first');
  expect(screen.getByRole('region', { name: 'As it is now' }).textContent).toContain('Pay on delivery');
});

test('shows one version when only the signature of a photo URL differs', async () => {
  const buildSignedSnapshot = (expires) => buildSnapshot({ photoUrls: [`/files/photo-1?expires=${expires}`] });
  renderReport({
    reports: [{ id: 'report-1', createdAt: CREATED_AT, reasonLabel: 'Spam', snapshot: buildSignedSnapshot(1) }],
    currentSnapshot: buildSignedSnapshot(2),
  });

  await screen.findByText('Spam');

  expect(screen.queryByRole('region', { name: 'As it is now' })).toBeNull();
});

test('offers no removal for a reported member', async () => {
  renderReport({ targetType: 'user' });

  await screen.findByRole('button', { name: 'Suspend' });
  expect(screen.queryByRole('button', { name: /Remove/ })).toBeNull();
});

test('cancelling a confirmation sends nothing', async () => {
  const { user, listRequests } = renderReport();
  await user.click(await screen.findByRole('button', { name: 'Remove' }));

  await user.click(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.queryByRole('dialog')).toBeNull();
  expect(listRequests(DECISION_ROUTE)).toEqual([]);
});

test('shows a refused reason beside its field', async () => {
  const { user } = renderReport(
    {},
    { [DECISION_ROUTE]: buildApiError(422, 'validation_failed', { reason: 'too_short' }) },
  );

  await confirmAction(user, 'Remove', 'no');

  expect(await screen.findByRole('textbox', { description: 'Give a reason of a few words.' })).toBeDefined();
});

test('explains a refusal and keeps the typed reason', async () => {
  const { user } = renderReport({}, { [DECISION_ROUTE]: buildApiError(403, 'own_case') });

  await confirmAction(user, 'Remove', 'Asks for a deposit');

  expect((await screen.findByRole('alert')).textContent).toContain('a colleague must decide it');
  expect(screen.getByLabelText('Reason').value).toBe('Asks for a deposit');
});

test('says when a case has already been decided', async () => {
  renderReport({}, { 'GET /staff/reports/target-1': buildApiError(404, 'not_found') });

  expect(await screen.findByText('This is no longer here')).toBeDefined();
});
