import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';

import { buildMember, buildPage, CREATED_AT } from '../../../test/factories';
import { confirmAction, renderConsole } from '../../../test/renderConsole';

const DECISION_ROUTE = 'POST /staff/verifications/request-1/decision';
const RESPONSES = {
  'GET /staff/verifications': buildPage(),
  'GET /staff/verifications/request-1': {
    id: 'request-1',
    createdAt: CREATED_AT,
    kind: 'identity',
    member: buildMember({ dateOfBirth: '1995-05-17' }),
    documentLabel: 'Passport',
    imageUrls: ['/files/document', '/files/selfie'],
    listing: null,
    subjectFingerprint: 'abc123',
    previousRejectionReasons: ['The photo is blurred'],
  },
  [DECISION_ROUTE]: '',
};

test('the listing queue requests and links listing verifications', async () => {
  const request = { id: 'request-1', createdAt: CREATED_AT, memberName: 'Musa Example', subject: 'Musa Plumbing' };
  const { listRequests } = renderConsole('/listing-checks', { 'GET /staff/verifications': buildPage([request]) });

  const link = await screen.findByRole('link', { name: 'Musa Example' });

  expect(link.getAttribute('href')).toBe('/listing-checks/request-1');
  expect(listRequests('GET /staff/verifications')[0].params).toEqual({ kind: 'listing' });
});

test('shows the date of birth and the earlier rejections', async () => {
  renderConsole('/identity-checks/request-1', RESPONSES);

  expect(await screen.findByText('17 May 1995')).toBeDefined();
  expect(screen.getByText('Attempt 1 was rejected: The photo is blurred')).toBeDefined();
});

test('opens the selfie at full size', async () => {
  const { user } = renderConsole('/identity-checks/request-1', RESPONSES);

  await user.click(await screen.findByRole('button', { name: 'Selfie' }));

  expect(screen.getByRole('img', { name: 'Selfie' }).getAttribute('src')).toBe('/files/selfie');
});

test.each([
  ['Verify', true],
  ['Reject', false],
])('%s sends its decision and returns to the queue', async (label, isApproved) => {
  const { user, listRequests } = renderConsole('/identity-checks/request-1', RESPONSES);

  await confirmAction(user, label, 'Compared both photos');

  await screen.findByText('All clear');
  expect(listRequests(DECISION_ROUTE)[0].body).toEqual({
    isApproved,
    reason: 'Compared both photos',
    subjectFingerprint: 'abc123',
  });
});
