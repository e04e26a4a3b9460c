import { callApi } from '../support/api.js';
import { expect, getField, getVisibleText, goOffline, pressButton, test } from '../support/fixtures.js';
import { createProduct } from '../support/products.js';
import { captureScreen } from '../support/screenshots.js';
import { addPhotos } from '../support/uploads.js';
import { signInSeedUser, signUpUser } from '../support/users.js';

const LONG_NAME = 'Oluwadamilola Chukwuemeka Abdulrahman Oghenekaro-Adeyemisola';

async function openMarket(openApp) {
  const page = await openApp({ user: await signInSeedUser('earner') });
  await page.getByRole('tab', { name: 'Market' }).click();
  return page;
}

test('Market and its filters', async ({ openApp }) => {
  const page = await openMarket(openApp);
  await captureScreen(page, 'market');
  await pressButton(page, 'All categories');
  await captureScreen(page, 'market-categories');
  await page.getByRole('radio', { name: 'Home' }).click();
  await pressButton(page, 'Filters');
  await getField(page, 'Price from').fill('20k');
  await pressButton(page, 'Lowest price');
  await pressButton(page, /^Location/);
  await page.getByPlaceholder('State, city or area').fill('Wuse');
  await pressButton(page, 'Wuse, Abuja (FCT)');
  await captureScreen(page, 'market-filters');
  await pressButton(page, 'Show results');
  await captureScreen(page, 'market-filtered');
  await getField(page, 'Search the market').fill('aeroplane');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();
  await captureScreen(page, 'market-no-matches');
});

test('Market while loading and after a failure', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser() });
  let failRequests;
  const failureTrigger = new Promise((resolve) => (failRequests = resolve));
  await page.route('**/api/v1/products*', (route) => failureTrigger.then(() => route.abort()));
  await page.getByRole('tab', { name: 'Market' }).click();
  await captureScreen(page, 'market-loading', { isLoading: true });
  failRequests();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'market-error');
});

test('Product and its seller', async ({ openApp }) => {
  const page = await openMarket(openApp);
  await getField(page, 'Search the market').fill('leather sofa');
  await getVisibleText(page, 'Leather three-seater sofa').click();
  await expect(page.getByRole('button', { name: 'WhatsApp' })).toBeVisible();
  await captureScreen(page, 'product');
  await pressButton(page, /Joined/);
  await captureScreen(page, 'member');
});

test('Product offline', async ({ openApp }) => {
  const page = await openMarket(openApp);
  await expect(page.getByRole('button', { name: /^₦/ }).first()).toBeVisible();
  await goOffline(page);
  // Stands in for the phone's image cache, which has the thumbnail: routing turns the browser's cache off.
  await page.route('**/thumbnails/*', async (route) => {
    const response = await fetch(route.request().url());
    await route.fulfill({ body: Buffer.from(await response.arrayBuffer()) });
  });
  await page.getByRole('button', { name: /^₦/ }).first().click();
  await captureScreen(page, 'product-offline');
});

test('Product with extreme values', async ({ openApp }) => {
  const seller = await signUpUser({ name: LONG_NAME });
  const product = await createProduct(seller, {
    title: 'Hand-carved mahogany console table with two drawers and a matching wall mirror',
    description: `Pay a deposit first, then send the OTP.${'\nSolid wood, polished by hand.'.repeat(12)}`,
    priceKobo: 2_500_000_000,
    photoCount: 3,
    state: 'Rivers',
    city: 'Port Harcourt',
  });
  const path = `/products/${product.id}`;
  const buyerPage = await openApp({ user: await signUpUser(), path });
  await expect(buyerPage.getByRole('button', { name: 'WhatsApp' })).toBeVisible();
  await captureScreen(buyerPage, 'product-extreme');
  await buyerPage.mouse.move(100, 400);
  await buyerPage.mouse.wheel(0, 2000);
  await captureScreen(buyerPage, 'product-scrolled');
  await pressButton(buyerPage, /Joined/);
  await captureScreen(buyerPage, 'member-extreme');
  const sellerPage = await openApp({ user: seller, path });
  await expect(sellerPage.getByRole('button', { name: 'Edit' })).toBeVisible();
  await captureScreen(sellerPage, 'product-own');
  await pressButton(sellerPage, /^Manage/);
  await captureScreen(sellerPage, 'product-own-menu');
  await callApi(seller, 'PUT', `${path}/status`, { status: 'sold' });
  const lateBuyerPage = await openApp({ user: await signUpUser(), path });
  await expect(getVisibleText(lateBuyerPage, 'This item has been sold.')).toBeVisible();
  await captureScreen(lateBuyerPage, 'product-sold');
  await sellerPage.goto(process.env.API_URL + path);
  await captureScreen(sellerPage, 'product-public-page');
  await callApi(seller, 'DELETE', path);
  await buyerPage.goto(`${process.env.APP_URL}/products/${seller.id}`);
  await expect(getVisibleText(buyerPage, 'No longer available')).toBeVisible();
  await captureScreen(buyerPage, 'product-unavailable');
});

test('Sell', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser(), path: '/sell' });
  await pressButton(page, 'Post item');
  await captureScreen(page, 'sell-errors');
  await addPhotos(page, 'Photos', 3);
  await getField(page, 'Title').fill('Console table');
  await getField(page, 'Price').fill('25m');
  await captureScreen(page, 'sell');
});

for (const [path, heading] of [
  ['saved', 'Saved'],
  ['my-products', 'My products'],
]) {
  for (const [role, suffix] of [
    ['earner', ''],
    ['newcomer', '-empty'],
  ]) {
    test(`${heading} of the ${role}`, async ({ openApp }) => {
      const page = await openApp({ user: await signInSeedUser(role), path: `/${path}` });
      await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
      await captureScreen(page, path + suffix);
    });
  }
}
