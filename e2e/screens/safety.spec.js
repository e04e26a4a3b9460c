import { callApi } from '../support/api.js';
import { expect, getVisibleText, goOffline, pressButton, test } from '../support/fixtures.js';
import { createProduct } from '../support/products.js';
import { captureScreen } from '../support/screenshots.js';
import { addPhotos, buildPhotoFile, chooseFiles } from '../support/uploads.js';
import { signInSeedUser, signUpUser } from '../support/users.js';

const LONG_NAME = 'Oluwadamilare Chukwuemeka Abdulrahman Oghenekaro-Igbinedion';

async function captureAfterText(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

async function openWithResponse(openApp, { path, apiPath, json }) {
  const page = await openApp({ user: await signUpUser() });
  await page.route(`**/api/v1${apiPath}`, (route) => route.fulfill({ json }));
  await page.goto(process.env.APP_URL + path);
  return page;
}

test('Scam warning, safety menu and blocked members', async ({ openApp }) => {
  const [user, seller] = await Promise.all([signUpUser(), signUpUser({ name: LONG_NAME })]);
  const product = await createProduct(seller, { description: 'Pay a ₦5,000 deposit to reserve it.' });
  const page = await openApp({ user, path: `/products/${product.id}` });
  await captureAfterText(page, 'this may be a scam', 'scam-warning');
  await pressButton(page, 'Report or block');
  await captureAfterText(page, 'Scam or fraud', 'safety-menu');
  await pressButton(page, `Block ${LONG_NAME}`);
  await captureAfterText(page, 'is blocked', 'block-undo');

  await callApi(user, 'PUT', `/blocks/${(await signUpUser({ name: 'Musa Ibrahim' })).id}`);
  await page.goto(`${process.env.APP_URL}/blocked-members`);
  await captureAfterText(page, 'Musa Ibrahim', 'blocked-members');
});

test('No blocked members', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser(), path: '/blocked-members' });
  await captureAfterText(page, 'You haven’t blocked anyone', 'blocked-members-empty');
});

test('Identity verification', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser(), path: '/verify-identity' });
  await captureAfterText(page, 'Type of ID', 'verify-identity');
  await pressButton(page, 'Send for review');
  await captureAfterText(page, 'Add a selfie.', 'verify-identity-errors');
  await getVisibleText(page, 'Passport').click();
  await addPhotos(page, 'Photo of your ID');
  await addPhotos(page, 'Selfie');
  await captureScreen(page, 'verify-identity-filled');
  await pressButton(page, 'Send for review');
  await captureAfterText(page, 'We’re checking your photos', 'verify-identity-requested');
});

test('Verified identity', async ({ openApp }) => {
  const page = await openApp({ user: await signInSeedUser('advertiser'), path: '/verify-identity' });
  await captureAfterText(page, 'You’re verified', 'verify-identity-verified');
});

test('Rejected listing verification, failed upload and image viewer', async ({ openApp }) => {
  const page = await openWithResponse(openApp, {
    path: '/verify-listing/profile-1',
    apiPath: '/verifications/listings/profile-1',
    json: { status: 'rejected', rejectionReason: 'The certificate is too blurred to read.' },
  });
  await addPhotos(page, 'Proof of your work');
  await page.route('**/api/v1/uploads', (route) => route.abort());
  await pressButton(page, 'Add photo: Proof of your work');
  await chooseFiles(page, 'Choose from gallery', buildPhotoFile(1));
  await captureAfterText(page, 'We couldn’t reach Ojaiki', 'verify-listing-rejected');
  await pressButton(page, 'Proof of your work 1, uploaded');
  await pressButton(page, 'View photo');
  await captureAfterText(page, 'double-tap', 'image-viewer');
});

test('Delete account', async ({ openApp }) => {
  const page = await openApp({ user: await signInSeedUser('advertiser'), path: '/delete-account' });
  await captureAfterText(page, 'Before you go', 'delete-account');
  await pressButton(page, 'Delete my account');
  await captureAfterText(page, 'for good?', 'delete-account-confirm');
});

test('Delete account during a withdrawal', async ({ openApp }) => {
  const page = await openWithResponse(openApp, {
    path: '/delete-account',
    apiPath: '/me/deletion-summary',
    json: { balanceKobo: 2_500_000_000, pendingWithdrawalKobo: 500_000, liveCampaignCount: 0, pendingProofCount: 3 },
  });
  await captureAfterText(page, 'on its way to your bank', 'delete-account-withdrawal');
});

test('Download data', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser(), path: '/download-data' });
  await captureAfterText(page, 'Get a copy', 'download-data');
  await goOffline(page);
  await captureAfterText(page, 'You’re offline', 'download-data-offline');
});

test('Public deletion page', async ({ page }) => {
  await page.goto(`${process.env.API_URL}/delete-account`);
  await captureScreen(page, 'public-delete-account');
});
