import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';

import { buildMember, buildPage, CREATED_AT } from '../../../test/factories';
import { confirmAction, renderConsole } from '../../../test/renderConsole';

const DECISION_ROUTE = 'POST /staff/disputes/dispute-1/decision';

function renderDispute(fields) {
  const attempt = { createdAt: CREATED_AT, photos: [] };
  return renderConsole('/disputes/dispute-1', {
    'GET /staff/disputes': buildPage(),
    'GET /staff/disputes/dispute-1': {
      id: 'dispute-1',
      status: 'open',
      createdAt: CREATED_AT,
      taskTitle: 'Follow on Instagram',
      note: 'I did follow',
      campaign: { action: 'follow', rewardKobo: 5000, instructions: 'Stay following' },
      earner: buildMember({ approvalCount: 9, decisionCount: 10 }),
      advertiser: buildMember({ id: 'member-2', approvalCount: 1, decisionCount: 40 }),
      attempts: [
        { ...attempt, id: 'attempt-1', attempt: 1, rejectReason: 'Blurred' },
        { ...attempt, id: 'attempt-2', attempt: 2, rejectReason: 'Not following', isImageReused: true },
      ],
      ...fields,
    },
    [DECISION_ROUTE]: '',
  });
}

test.each([
  ['Attempt 1', 'Blurred'],
  ['Attempt 2', 'The same screenshot was sent for another proof.'],
  ['What the task asked for', 'Stay following'],
  ['Earner', '9 of 10'],
  ['Advertiser', '1 of 40'],
])('the “%s” card shows “%s”', async (name, expectedText) => {
  renderDispute();

  expect((await screen.findByRole('region', { name })).textContent).toContain(expectedText);
});

test.each([
  ['Pay the earner', true],
  ['Keep the rejection', false],
])('%s sends its decision and returns to the queue', async (label, isUpheld) => {
  const { user, listRequests } = renderDispute();

  await confirmAction(user, label, 'Checked the screenshot');

  await screen.findByText('All clear');
  expect(listRequests(DECISION_ROUTE)[0].body).toEqual({ isUpheld, reason: 'Checked the screenshot' });
});

test('a decided dispute shows its outcome and no actions', async () => {
  renderDispute({ status: 'upheld', decisionReason: 'The proof is clear' });

  await screen.findByText('The earner was paid: The proof is clear');
  expect(screen.queryByRole('button', { name: 'Pay the earner' })).toBeNull();
});
