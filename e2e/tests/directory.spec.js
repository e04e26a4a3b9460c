import { expect, getField, getVisibleText, pressButton, test } from '../support/fixtures.js';
import { purchaseMembership } from '../support/membership.js';
import { generateTitle } from '../support/products.js';
import { addPhotos } from '../support/uploads.js';
import { signUpUser } from '../support/users.js';

test('a listed artisan is found by a synonym of their trade', async ({ openApp }) => {
  const businessName = generateTitle('Musa and Sons');
  const artisan = await signUpUser({ name: 'Musa Example' });
  await purchaseMembership(artisan);
  const artisanPage = await openApp({ user: artisan, path: '/my-listings' });
  await pressButton(artisanPage, 'List my business');
  await getField(artisanPage, 'Business name').fill(businessName);
  await pressButton(artisanPage, 'Trade');
  await artisanPage.getByRole('radio', { name: 'Tailor' }).click();
  await getField(artisanPage, 'Skills').fill('Kaftans, agbada; kaftans');
  await getField(artisanPage, 'Years of experience').fill('8');
  await pressButton(artisanPage, 'Location');
  await artisanPage.getByPlaceholder('State, city or area').fill('Ikeja');
  await pressButton(artisanPage, 'Ikeja, Lagos');
  await addPhotos(artisanPage, 'Photos of your work');
  await getField(artisanPage, 'Phone number').fill('0803 000 0043');
  await pressButton(artisanPage, 'Publish listing');
  await expect(artisanPage.getByRole('switch', { name: 'Show in Artisans' })).toBeChecked();

  const clientPage = await openApp({ user: await signUpUser(), path: '/artisans' });
  // The unfiltered list has the new artisan too, so the test waits for the carpenters and plumbers to leave it.
  const otherTrades = getVisibleText(clientPage, /^(Carpenter|Plumber) · /);
  await expect(otherTrades.first()).toBeVisible();
  await getField(clientPage, 'Search').fill('fashion designer');
  await expect(otherTrades).toHaveCount(0);
  await getVisibleText(clientPage, businessName).click();

  await expect(clientPage.getByRole('heading', { name: businessName })).toBeVisible();
  await expect(clientPage.getByRole('button', { name: 'WhatsApp' })).toBeVisible();
});
