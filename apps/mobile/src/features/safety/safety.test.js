import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, buildPage, pressButtons, renderScreen, TEST_ACCOUNT } from '../../../test';
import { addPhotos, createFakeMedia, createUploadHandler } from '../../../test/fakeMedia';
import { useSessionStore } from '../../stores/session';
import { SafetyMenu, VerifiedBadge } from '.';

const SELLER = { id: 'seller-1', name: 'Musa Ibrahim', isIdentityVerified: false, createdAt: '2026-03-01T10:00:00Z' };
const EMPTY_SUMMARY = { balanceKobo: 0, pendingWithdrawalKobo: 0, liveCampaignCount: 0, pendingProofCount: 0 };
const REQUESTED_STATE = { status: 'requested', requestedAt: '2027-01-11T10:00:00Z', rejectionReason: null };

describe('SafetyMenu', () => {
  function renderMenu(api, owner = SELLER) {
    const ListingScreen = () => <SafetyMenu targetType="product" targetId="product-1" owner={owner} />;
    return renderScreen('Listing', { component: ListingScreen, api });
  }

  test('reports in two taps', async () => {
    const { user, getRequests } = renderMenu({ 'POST /reports': null });

    await pressButtons(user, 'Report or block', 'Scam or fraud');

    await screen.findByText(/Thanks for reporting/);
    expect(getRequests('POST /reports')[0].body).toEqual({
      targetType: 'product',
      targetId: 'product-1',
      reason: 'scam',
    });
  });

  test('explains the daily report limit', async () => {
    const { user } = renderMenu({ 'POST /reports': buildErrorResponse(429, 'rate_limited') });

    await pressButtons(user, 'Report or block', 'Scam or fraud');

    expect(await screen.findByText(/today’s limit for reports/)).toBeOnTheScreen();
  });

  test('blocks in two taps and leaves the screen', async () => {
    const { user, getCurrentRoute } = renderMenu({ 'PUT /blocks/seller-1': null });

    await pressButtons(user, 'Report or block', 'Block Musa Ibrahim');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  });

  test('undoes a block', async () => {
    const { user } = renderMenu({ 'PUT /blocks/seller-1': null, 'DELETE /blocks/seller-1': null });

    await pressButtons(user, 'Report or block', 'Block Musa Ibrahim', 'Undo');

    expect(await screen.findByText('Musa Ibrahim is unblocked.')).toBeOnTheScreen();
  });

  test('is absent from the user’s own listing', () => {
    renderMenu({}, TEST_ACCOUNT);

    expect(screen.queryByRole('button', { name: 'Report or block' })).toBeNull();
  });
});

test('VerifiedBadge says what was checked', async () => {
  const ProfileScreen = () => <VerifiedBadge kind="listing" />;
  const { user } = renderScreen('Profile', { component: ProfileScreen });

  await pressButtons(user, 'Verified listing');

  expect(await screen.findByText(/checked proof of this trade/)).toBeOnTheScreen();
});

test('BlockedMembers removes an unblocked member', async () => {
  const listBlocks = jest.fn(() => buildPage([])).mockReturnValueOnce(buildPage([SELLER]));
  const { user } = renderScreen('BlockedMembers', {
    api: { 'GET /blocks': listBlocks, 'DELETE /blocks/seller-1': null },
  });

  await pressButtons(user, 'Unblock Musa Ibrahim');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

describe('verification', () => {
  function renderVerification(name, path, initialState) {
    let state = initialState;
    const api = {
      'POST /uploads': createUploadHandler(),
      [`GET ${path}`]: () => state,
      [`POST ${path}`]: () => (state = REQUESTED_STATE),
    };
    return renderScreen(name, { api, params: { profileId: 'profile-1' }, services: { media: createFakeMedia() } });
  }
  const renderIdentity = (state) => renderVerification('VerifyIdentity', '/verifications/identity', state);

  test('sends the ID and the selfie, then waits for review', async () => {
    const { user, getRequests } = renderIdentity({ status: 'none' });
    await user.press(await screen.findByText('Passport'));
    await addPhotos(user, 'Photo of your ID');
    await addPhotos(user, 'Selfie');

    await pressButtons(user, 'Send for review');

    await screen.findByText('We’re checking your photos');
    expect(getRequests('POST /verifications/identity')[0].body).toEqual({
      documentType: 'passport',
      documentUploadId: 'upload-1',
      selfieUploadId: 'upload-2',
    });
  });

  test('requires a selfie', async () => {
    const { user } = renderIdentity({ status: 'none' });

    await pressButtons(user, 'Send for review');

    expect(await screen.findByText('Add a selfie.')).toBeOnTheScreen();
  });

  test('shows the reason for a rejection above a new form', async () => {
    renderIdentity({ status: 'rejected', rejectionReason: 'The photo is blurred.' });

    expect(await screen.findByText('The photo is blurred.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send again' })).toBeEnabled();
  });

  test('shows the verified state', async () => {
    renderIdentity({ status: 'verified' });

    expect(await screen.findByText('You’re verified')).toBeOnTheScreen();
  });

  test('sends a listing’s evidence', async () => {
    const path = '/verifications/listings/profile-1';
    const { user, getRequests } = renderVerification('VerifyListing', path, { status: 'none' });
    await addPhotos(user, 'Proof of your work');

    await pressButtons(user, 'Send for review');

    await screen.findByText('We’re checking your photos');
    expect(getRequests(`POST ${path}`)[0].body).toEqual({ uploadIds: ['upload-1'], note: '' });
  });
});

describe('DeleteAccount', () => {
  function renderDeletion(summary, response = null) {
    const api = { 'GET /me/deletion-summary': { ...EMPTY_SUMMARY, ...summary }, 'DELETE /me': response };
    return renderScreen('DeleteAccount', { api });
  }

  test('ends the session after confirmation', async () => {
    const { user } = renderDeletion();

    await pressButtons(user, 'Delete my account', 'Yes, delete it');

    await waitFor(() => expect(useSessionStore.getState().session).toBeNull());
  });

  test('lists the balance, campaigns and proofs', async () => {
    renderDeletion({ balanceKobo: 250_000, liveCampaignCount: 1, pendingProofCount: 2 });

    expect(await screen.findByText('₦2,500')).toBeOnTheScreen();
    expect(screen.getByText('1 live campaign will end')).toBeOnTheScreen();
    expect(screen.getByText('2 proofs waiting for review')).toBeOnTheScreen();
  });

  test('offers no withdrawal below the minimum', async () => {
    renderDeletion({ balanceKobo: 90_000 });

    await screen.findByText(/below the ₦1,000 minimum/);
    expect(screen.queryByRole('button', { name: 'Withdraw first' })).toBeNull();
  });

  test('is disabled during a withdrawal', async () => {
    renderDeletion({ pendingWithdrawalKobo: 500_000 });

    expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('shows the server’s refusal', async () => {
    const { user } = renderDeletion({}, buildErrorResponse(409, 'pending_withdrawal'));

    await pressButtons(user, 'Delete my account', 'Yes, delete it');

    expect(await screen.findByText(/A withdrawal is on its way/)).toBeOnTheScreen();
  });
});

test('DownloadData shares the export as a JSON file', async () => {
  const { user, services } = renderScreen('DownloadData', { api: { 'GET /me/export': { wallet: {} } } });

  await pressButtons(user, 'Download my data');

  await screen.findByRole('button', { name: 'Download again' });
  expect(JSON.parse(services.files.shareTextFile.mock.calls[0][0].text)).toEqual({ wallet: {} });
});
