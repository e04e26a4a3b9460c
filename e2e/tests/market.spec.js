import { expect, getField, getVisibleText, pressButton, test } from '../support/fixtures.js';
import { createProduct, generateTitle } from '../support/products.js';
import { addPhotos } from '../support/uploads.js';
import { signUpUser } from '../support/users.js';

test('acceptance 10: a product with 3 photos appears in its category and in another user’s Saved', async ({
  openApp,
}) => {
  const title = generateTitle('Ankara gown');
  const sellerPage = await openApp({ user: await signUpUser({ name: 'Ngozi Example' }) });
  await pressButton(sellerPage, 'Post');
  await pressButton(sellerPage, /Sell an item/);
  await addPhotos(sellerPage, 'Photos', 3);
  await getField(sellerPage, 'Title').fill(title);
  await getField(sellerPage, 'Price').fill('85k');
  await pressButton(sellerPage, 'Category');
  // Other tests list in Home, and could push this product off the first screen.
  await sellerPage.getByRole('radio', { name: 'Fashion' }).click();
  await getVisibleText(sellerPage, 'Used', { exact: true }).click();
  await pressButton(sellerPage, 'Location');
  await sellerPage.getByPlaceholder('State, city or area').fill('Ikeja');
  await pressButton(sellerPage, 'Ikeja, Lagos');
  await getField(sellerPage, 'Phone number').fill('0803 000 0042');
  await pressButton(sellerPage, 'Post item');
  await expect(getVisibleText(sellerPage, '1 / 3')).toBeVisible();

  const buyerPage = await openApp({ user: await signUpUser() });
  await buyerPage.getByRole('tab', { name: 'Market' }).click();
  await pressButton(buyerPage, 'Fashion');
  await expect(buyerPage.getByRole('button', { name: 'Remove filter: Fashion' })).toBeVisible();
  await pressButton(buyerPage, `Save ${title}`);
  await pressButton(buyerPage, 'Saved');

  await expect(buyerPage.getByRole('heading', { name: 'Saved' })).toBeVisible();
  await expect(getVisibleText(buyerPage, title)).toBeVisible();
  await expect(getVisibleText(buyerPage, '₦85,000')).toBeVisible();
});

test('the product draft survives a restart', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser(), path: '/sell' });
  await addPhotos(page, 'Photos', 2);
  await getField(page, 'Title').fill('Gas cooker');
  await getField(page, 'Price').fill('45,000');

  await page.reload();
  await pressButton(page, 'Post');
  await pressButton(page, /Sell an item/);

  await expect(getField(page, 'Title')).toHaveValue('Gas cooker');
  await expect(getField(page, 'Price')).toHaveValue('45,000');
  await expect(page.getByRole('button', { name: 'Photos 2, uploaded' })).toBeVisible();
});

test('a seller’s edit shows on the product', async ({ openApp }) => {
  const seller = await signUpUser();
  const product = await createProduct(seller);
  const page = await openApp({ user: seller, path: `/products/${product.id}` });

  await pressButton(page, 'Edit');
  await getField(page, 'Price').fill('25m');
  await pressButton(page, 'Save changes');

  await expect(page.getByRole('button', { name: 'Mark as sold' })).toBeVisible();
  await expect(getVisibleText(page, '₦25,000,000')).toBeVisible();
});
