import { readFile } from 'node:fs/promises';

import { callApi } from '../support/api.js';
import { expect, getField, getVisibleText, pressButton, test } from '../support/fixtures.js';
import { waitForEmailedCode } from '../support/mail.js';
import { createProduct } from '../support/products.js';
import { addPhotos, chooseFiles } from '../support/uploads.js';
import { PASSWORD, signUpUser } from '../support/users.js';

async function openProductInMarket(openApp, { user, product }) {
  const page = await openApp({ user });
  await page.getByRole('tab', { name: 'Market' }).click();
  await getField(page, 'Search the market').fill(product.title);
  await getVisibleText(page, product.title).click();
  return page;
}

async function blockSellerFromProduct(openApp) {
  const [user, seller] = await Promise.all([signUpUser(), signUpUser({ name: 'Musa Example' })]);
  const product = await createProduct(seller);
  const page = await openProductInMarket(openApp, { user, product });
  await pressButton(page, 'Report or block');
  await pressButton(page, 'Block Musa Example');
  return { page, product };
}

function signIn(user) {
  return callApi(null, 'POST', '/auth/sign-in', { email: user.email, password: PASSWORD, deviceId: user.id });
}

test('acceptance 11: a blocked seller’s products vanish from the marketplace', async ({ openApp }) => {
  const { page, product } = await blockSellerFromProduct(openApp);

  await expect(getVisibleText(page, 'No matches')).toBeVisible();
  await expect(getVisibleText(page, product.title)).toHaveCount(0);
});

test('Undo brings a blocked seller’s products back', async ({ openApp }) => {
  const { page, product } = await blockSellerFromProduct(openApp);
  await expect(getVisibleText(page, 'No matches')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getVisibleText(page, product.title)).toBeVisible();
});

test('the third report hides a product, and its owner sees why', async ({ openApp }) => {
  const [seller, user, ...otherReporters] = await Promise.all(Array.from({ length: 4 }, () => signUpUser()));
  const product = await createProduct(seller);
  const report = { targetType: 'product', targetId: product.id, reason: 'scam' };
  await Promise.all(otherReporters.map((reporter) => callApi(reporter, 'POST', '/reports', report)));
  const page = await openApp({ user, path: `/products/${product.id}` });

  await pressButton(page, 'Report or block');
  await pressButton(page, 'Scam or fraud');

  await expect(getVisibleText(page, 'Thanks for reporting')).toBeVisible();
  const sellerPage = await openApp({ user: seller, path: `/products/${product.id}` });
  await expect(getVisibleText(sellerPage, 'Several members reported it')).toBeVisible();
});

test('identity photos survive a restart and go to review', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser(), path: '/verify-identity' });
  await getVisibleText(page, 'Passport').click();
  await addPhotos(page, 'Photo of your ID');
  await addPhotos(page, 'Selfie');

  await page.goto(`${process.env.APP_URL}/verify-identity`);
  await pressButton(page, 'Send for review');

  await expect(getVisibleText(page, 'We’re checking your photos')).toBeVisible();
});

test('a photo larger than the server accepts is compressed before upload', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser(), path: '/verify-identity' });
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1080, height: 4000 });
    const image = new ImageData(canvas.width, canvas.height);
    image.data.forEach((_, index) => (image.data[index] = index % 4 === 3 ? 255 : Math.random() * 256));
    canvas.getContext('2d').putImageData(image, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.9);
  });
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  expect(buffer.length).toBeGreaterThan(2 * 2 ** 20);

  await pressButton(page, 'Add photo: Selfie');
  await chooseFiles(page, 'Choose from gallery', { name: 'noise.jpg', mimeType: 'image/jpeg', buffer });

  await expect(page.getByRole('button', { name: 'Selfie 1, uploaded' })).toBeVisible();
});

test('a double tap zooms the image viewer', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser(), path: '/verify-identity' });
  await addPhotos(page, 'Selfie');
  await pressButton(page, 'Selfie 1, uploaded');
  await pressButton(page, 'View photo');
  const image = page.getByRole('img', { name: 'Photo 1' });

  await image.dblclick({ delay: 30 });

  await expect.poll(async () => Math.round((await image.boundingBox()).width)).toBe(3 * page.viewportSize().width);
});

test('a user downloads their data as JSON', async ({ openApp }) => {
  const user = await signUpUser();
  const page = await openApp({ user, path: '/download-data' });

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Download my data')]);

  expect(JSON.parse(await readFile(await download.path(), 'utf8')).account.profile.email).toBe(user.email);
});

test('deleting an account signs the user out for good', async ({ openApp }) => {
  const user = await signUpUser();
  const page = await openApp({ user, path: '/delete-account' });

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Yes, delete it');

  await expect(getVisibleText(page, 'Your account is deleted.')).toBeVisible();
  await expect(page.getByRole('button', { name: /Sign in/ })).toBeVisible();
  await expect(signIn(user)).rejects.toThrow('invalid_credentials');
});

test('the public page deletes an account with an emailed code', async ({ page }) => {
  const user = await signUpUser();
  await page.goto(`${process.env.API_URL}/delete-account`);
  await getField(page, 'Email').fill(user.email);
  await pressButton(page, 'Email me a code');

  await getField(page, 'Code').fill(await waitForEmailedCode(user.email, 'delete your account'));
  await pressButton(page, 'Delete my account');

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await expect(signIn(user)).rejects.toThrow('invalid_credentials');
});
