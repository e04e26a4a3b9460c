import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';

import { buildMember, buildPage, buildTransaction, CREATED_AT } from '../../../test/factories';
import { buildApiError, confirmAction, renderConsole } from '../../../test/renderConsole';

function renderMember(fields, responses) {
  return renderConsole('/members/member-1', {
    'GET /staff/members/member-1': buildMember(fields),
    'GET /staff/transactions': buildPage([buildTransaction()]),
    ...responses,
  });
}

test('a search is stored in the URL and sent to the server', async () => {
  const { user, router } = renderConsole('/members?status=active', {
    'GET /staff/members': ({ params }) => buildPage(params.query === 'musa' ? [buildMember()] : []),
  });

  await user.type(screen.getByRole('searchbox'), ' musa {Enter}');

  await screen.findByRole('link', { name: 'Musa Example' });
  expect(router.state.location.search).toBe('?status=active&query=musa');
});

test('the wallet history is that member’s', async () => {
  const { listRequests } = renderMember();

  await screen.findByText('+₦5,000');
  expect(listRequests('GET /staff/transactions')[0].params).toEqual({ memberId: 'member-1' });
});

test('the listings tab says why a listing is hidden', async () => {
  const listing = {
    id: 'product-1',
    targetType: 'product',
    title: 'Generator',
    hiddenAt: CREATED_AT,
    hiddenReason: 'Stolen',
    createdAt: CREATED_AT,
  };
  const { user } = renderMember({}, { 'GET /staff/members/member-1/listings': buildPage([listing]) });

  await user.click(await screen.findByRole('link', { name: 'Listings' }));

  expect(await screen.findByRole('row', { name: /Generator Stolen Product Hidden/ })).toBeDefined();
});

test('a suspension shows on the page at once', async () => {
  const members = [buildMember(), buildMember({ status: 'suspended', suspensionReason: 'Repeated scams' })];
  const { user } = renderMember(
    {},
    { 'GET /staff/members/member-1': () => members.shift(), 'POST /staff/members/member-1/suspend': '' },
  );

  await confirmAction(user, 'Suspend', 'Repeated scams');

  expect(await screen.findByText('Suspended: Repeated scams')).toBeDefined();
});

test.each([
  ['Restore', { status: 'suspended' }, 'restore', 'Musa Example is restored.'],
  ['Allow withdrawals', { shortfallKobo: 100 }, 'clear-withdrawal-suspension', 'Musa Example can withdraw again.'],
  ['Return balance', { status: 'deleted', balanceKobo: 70_000 }, 'return-remainder', '₦700 moved to Ada Example.'],
])('%s sends its reason and confirms', async (label, fields, actionPath, expectedMessage) => {
  const route = `POST /staff/members/member-1/${actionPath}`;
  const { user, listRequests } = renderMember(fields, {
    [route]: { amountKobo: 70_000, recipient: { name: 'Ada Example' } },
  });

  await confirmAction(user, label, 'Support ticket 12');

  await screen.findByText(expectedMessage);
  expect(listRequests(route)[0].body).toEqual({ reason: 'Support ticket 12' });
});

test('says what to do when no account can receive a remainder', async () => {
  const { user } = renderMember(
    { status: 'deleted', balanceKobo: 70_000 },
    { 'POST /staff/members/member-1/return-remainder': buildApiError(409, 'no_matching_account') },
  );

  await confirmAction(user, 'Return balance', 'Support ticket 12');

  expect((await screen.findByRole('alert')).textContent).toContain('Ask the person to sign up');
});
