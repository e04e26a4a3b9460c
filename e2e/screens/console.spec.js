import { DESKTOP_VIEWPORT, submitStaffPassword, test } from '../support/console.js';
import { expect, pressButton } from '../support/fixtures.js';
import { createProduct } from '../support/products.js';
import { captureScreen } from '../support/screenshots.js';
import { LOGINS, signUpUser } from '../support/users.js';
import { callApi } from '../support/api.js';

const VARIANTS = [
  { colorScheme: 'light', width: 320, height: 900 },
  { colorScheme: 'dark', ...DESKTOP_VIEWPORT },
  { colorScheme: 'light', ...DESKTOP_VIEWPORT },
];
const CASE_QUEUES = ['reports', 'identity-checks', 'listing-checks', 'disputes'];
const LIST_PAGES = ['payments', 'chargebacks', 'members', 'transactions', 'ledger-audit', 'audit-log'];

async function capturePage(page, name, options) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await captureScreen(page, `console-${name}`, { variants: VARIANTS, ...options });
}

async function openFirstRow(page) {
  await page.getByRole('table').getByRole('link').first().click();
  await expect(page.getByRole('link', { name: /^All / })).toBeVisible();
}

test('console sign-in', async ({ page }) => {
  await page.goto(process.env.CONSOLE_URL);
  await capturePage(page, 'sign-in');
  await submitStaffPassword(page, LOGINS.staff.email);
  await page.getByLabel('Code').fill('12');
  await pressButton(page, 'Sign in');
  await capturePage(page, 'sign-in-code');
});

test('console pages', async ({ consolePage: page }) => {
  await page.goto('/');
  await expect(page.getByRole('application')).toHaveCount(4);
  await capturePage(page, 'overview');
  for (const name of [...CASE_QUEUES, ...LIST_PAGES]) {
    await page.goto(`/${name}`);
    await capturePage(page, name);
    if (CASE_QUEUES.includes(name)) {
      await openFirstRow(page);
      await capturePage(page, `${name}-case`);
    }
  }
  for (const [name, query] of [
    ['member', LOGINS.advertiser.email],
    ['member-chargeback', 'dayo'],
    ['member-deleted', 'nkechi@example.com&status=deleted'],
  ]) {
    await page.goto(`/members?query=${query}`);
    await openFirstRow(page);
    await capturePage(page, name);
  }
});

test('console confirmation, with a long name and a large price', async ({ consolePage: page }) => {
  const seller = await signUpUser({ name: 'Oluwadamilola Chukwuemekaonyedikachi Abdulrahman-Oghenekaros' });
  const product = await createProduct(seller, { priceKobo: 2_500_000_000, photoCount: 3 });
  await callApi(await signUpUser(), 'POST', '/reports', {
    targetType: 'product',
    targetId: product.id,
    reason: 'scam',
  });
  await page.goto(`/reports/${product.id}`);
  await capturePage(page, 'reports-case-long-name');
  await pressButton(page, 'Remove and suspend');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove and suspend' }).click();
  await capturePage(page, 'confirmation');
});

test('console states', async ({ consolePage: page }) => {
  await page.goto('/members?query=zzzz');
  await capturePage(page, 'no-matches');
  for (const [name, handleRoute] of [
    ['empty', (route) => route.fulfill({ json: { items: [], nextCursor: null } })],
    ['error', (route) => route.abort()],
    ['loading', () => {}],
  ]) {
    await page.route('**/api/v1/staff/disputes', handleRoute);
    await page.goto('/disputes');
    await capturePage(page, name, { isLoading: name === 'loading' });
    await page.unrouteAll();
  }
});
