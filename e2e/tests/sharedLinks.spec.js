import { expect, getField, pressButton, test } from '../support/fixtures.js';
import { postJob, signUpEmployer } from '../support/jobs.js';
import { createProduct, generateTitle } from '../support/products.js';
import { listArtisan } from '../support/serviceProfiles.js';
import { PASSWORD, signUpUser } from '../support/users.js';

const LISTING_FACTORIES = {
  products: async () => createProduct(await signUpUser()),
  jobs: async () => postJob(await signUpEmployer(), { title: generateTitle('Store keeper') }),
  profiles: async () => listArtisan(await signUpUser()),
};

for (const [pathPrefix, createListing] of Object.entries(LISTING_FACTORIES)) {
  test(`a /${pathPrefix} link opens its listing from a cold start`, async ({ openApp }) => {
    const listing = await createListing();

    const page = await openApp({ user: await signUpUser(), path: `/${pathPrefix}/${listing.id}` });

    await expect(page.getByRole('heading', { name: listing.title })).toBeVisible();
  });

  test(`a /${pathPrefix} link opens its listing after sign-in`, async ({ openApp }) => {
    const listing = await createListing();
    const { email } = await signUpUser();
    const page = await openApp({ path: `/${pathPrefix}/${listing.id}` });

    await pressButton(page, /Sign in/);
    await getField(page, 'Email').fill(email);
    await getField(page, 'Password').fill(PASSWORD);
    await pressButton(page, 'Sign in');

    await expect(page.getByRole('heading', { name: listing.title })).toBeVisible();
  });
}
