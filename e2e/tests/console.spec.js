import { createCampaign, rejectSubmission, signUpEarner, submitProof } from '../support/campaigns.js';
import { confirmAction, openCase, test } from '../support/console.js';
import { expect, getField, getVisibleText, pressButton } from '../support/fixtures.js';
import { createProduct, generateTitle } from '../support/products.js';
import { addPhotos } from '../support/uploads.js';
import { signUpUser } from '../support/users.js';

test('a reported product is removed in the console, and its seller is told why', async ({ openApp, consolePage }) => {
  const seller = await signUpUser();
  const product = await createProduct(seller);
  const sellerPage = await openApp({ user: seller, path: '/notifications' });
  const buyerPage = await openApp({ user: await signUpUser(), path: `/products/${product.id}` });
  await pressButton(buyerPage, 'Report or block');
  await pressButton(buyerPage, 'Scam or fraud');
  await expect(getVisibleText(buyerPage, 'Thanks for reporting')).toBeVisible();

  await openCase(consolePage, 'Reports', product.title);
  await expect(consolePage.getByRole('region', { name: 'As reported' })).toContainText(product.description);
  await confirmAction(consolePage, 'Remove', 'The photos belong to another seller.');

  await expect(getVisibleText(sellerPage, `“${product.title}” is hidden`)).toBeVisible();
  await expect(getVisibleText(sellerPage, 'The photos belong to another seller.')).toBeVisible();
});

test('an identity is verified in the console, and the member is told', async ({ openApp, consolePage }) => {
  const member = await signUpUser({ name: generateTitle('Ada') });
  const page = await openApp({ user: member, path: '/verify-identity' });
  await getVisibleText(page, 'Passport').click();
  await addPhotos(page, 'Photo of your ID');
  await addPhotos(page, 'Selfie');
  await pressButton(page, 'Send for review');
  await expect(getVisibleText(page, 'We’re checking your photos')).toBeVisible();

  await openCase(consolePage, 'Identity checks', member.name);
  const selfie = consolePage.getByRole('button', { name: 'Selfie' }).locator('img');
  await expect(selfie).not.toHaveJSProperty('naturalWidth', 0);
  await confirmAction(consolePage, 'Verify', 'The selfie matches the passport.');

  const inboxPage = await openApp({ user: member, path: '/notifications' });
  await expect(getVisibleText(inboxPage, 'Your identity is verified')).toBeVisible();
});

test('a disputed proof is paid in the console, and the earner is told', async ({ openApp, consolePage }) => {
  const advertiser = await signUpUser();
  const earner = await signUpEarner({ name: generateTitle('Musa') });
  const submission = await submitProof(earner, await createCampaign(advertiser));
  await rejectSubmission(advertiser, submission, 'You are not following');
  const page = await openApp({ user: earner, path: `/submissions/${submission.id}` });
  await pressButton(page, 'Dispute');
  await getField(page, 'What happened?').fill('I am following the page');
  await pressButton(page, 'Send dispute');
  await expect(getVisibleText(page, 'Dispute sent')).toBeVisible();

  await openCase(consolePage, 'Disputes', earner.name);
  await expect(consolePage.getByRole('region', { name: 'Attempt 1' })).toContainText('You are not following');
  await confirmAction(consolePage, 'Pay the earner', 'The screenshot shows the follow.');

  const inboxPage = await openApp({ user: earner, path: '/notifications' });
  await expect(getVisibleText(inboxPage, '₦50 for Follow on Instagram is in your wallet.')).toBeVisible();
});

test('a suspension appears in the member’s audit log', async ({ consolePage }) => {
  const member = await signUpUser();
  await consolePage.goto('/members');
  await consolePage.getByRole('searchbox').fill(` ${member.email.toUpperCase()} `);
  await pressButton(consolePage, 'Search');
  await consolePage.getByRole('row', { name: member.email }).getByRole('link').click();

  await confirmAction(consolePage, 'Suspend', 'You asked buyers for their OTP.');

  await consolePage.getByRole('link', { name: 'Staff actions' }).click();
  await expect(consolePage.getByRole('row', { name: 'Suspended a member' })).toContainText(
    'asked buyers for their OTP',
  );
});
