import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, buildPage, fillField, pressButtons, renderScreen, TEST_ACCOUNT } from '../../../test';
import { addPhotos, createFakeMedia, createUploadHandler } from '../../../test/fakeMedia';
import { buildProductDetail, buildProductSummary } from '../../../test/listings';

const OWN_PRODUCT = buildProductDetail({ seller: TEST_ACCOUNT });

function renderSell({ api, account } = {}) {
  return renderScreen('Sell', {
    account,
    services: { media: createFakeMedia() },
    api: { 'POST /uploads': createUploadHandler(), 'POST /products': OWN_PRODUCT, ...api },
  });
}

async function fillProductForm(user) {
  await addPhotos(user, 'Photos');
  await fillField(user, 'Title', ' Leather sofa ');
  await fillField(user, 'Price', 'N385k');
  await pressButtons(user, 'Category');
  await user.press(await screen.findByRole('radio', { name: 'Home' }));
  await user.press(screen.getByText('Used'));
}

describe('Sell', () => {
  test('posts the product at the account’s location and opens it', async () => {
    const { user, getRequests, getCurrentRoute } = renderSell();
    await fillProductForm(user);

    await pressButtons(user, 'Post item');

    await waitFor(() => expect(getCurrentRoute().params).toEqual({ productId: 'product-1' }));
    expect(getRequests('POST /products')[0].body).toEqual({
      photoIds: ['upload-1'],
      title: 'Leather sofa',
      priceKobo: 38_500_000,
      category: 'home',
      condition: 'used',
      state: 'Lagos',
      city: 'Ikeja',
      description: '',
    });
  });

  test('names each missing field', async () => {
    const { user } = renderSell({ account: { state: null, city: null } });

    await pressButtons(user, 'Post item');

    for (const message of ['Add at least one photo.', 'Choose a category.', 'Choose where the item is.']) {
      expect(await screen.findByText(message)).toBeOnTheScreen();
    }
  });

  test('publishes a phone number first for a seller who has no contact method', async () => {
    const { user, getRequests } = renderSell({
      account: { phoneNumber: null, whatsappNumber: null },
      api: { 'PUT /me/profile': TEST_ACCOUNT },
    });
    await fillProductForm(user);
    await fillField(user, 'Phone number', '0803 000 0001');

    await pressButtons(user, 'Post item');

    await waitFor(() => expect(getRequests('POST /products')).toHaveLength(1));
    const { name, state, city, phoneNumber, whatsappNumber } = TEST_ACCOUNT;
    expect(getRequests('PUT /me/profile')[0].body).toEqual({ name, state, city, phoneNumber, whatsappNumber });
  });

  test('keeps the form after a refusal', async () => {
    const { user } = renderSell({ api: { 'POST /products': buildErrorResponse(429, 'rate_limited') } });
    await fillProductForm(user);

    await pressButtons(user, 'Post item');

    expect(await screen.findByText(/too many tries/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('N385k');
  });

  test('restores its draft when it opens again', async () => {
    const { user, unmount } = renderSell();
    await fillProductForm(user);
    unmount();

    renderSell();

    expect(await screen.findByRole('button', { name: 'Photos 1, uploaded' })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Category: Home' })).toBeOnTheScreen();
  });

  test('starts empty after a product is posted', async () => {
    const { user, unmount, getCurrentRoute } = renderSell();
    await fillProductForm(user);
    await pressButtons(user, 'Post item');
    await waitFor(() => expect(getCurrentRoute().name).toBe('ProductDetail'));
    unmount();

    renderSell();

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });
});

describe('Edit product', () => {
  test('sends the changed price with the existing photos, and goes back', async () => {
    const { user, getRequests, getCurrentRoute } = renderScreen('EditProduct', {
      params: { productId: 'product-1' },
      services: { media: createFakeMedia() },
      api: { 'GET /products/product-1': OWN_PRODUCT, 'PUT /products/product-1': OWN_PRODUCT },
    });

    await fillField(user, 'Price', '350,000');
    await pressButtons(user, 'Save changes');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
    expect(getRequests('PUT /products/product-1')[0].body).toMatchObject({
      priceKobo: 35_000_000,
      photoIds: ['photo-1'],
    });
  });
});

describe('My products', () => {
  function renderMyProducts(initialProducts) {
    let products = initialProducts;
    return renderScreen('MyProducts', {
      api: {
        'GET /products/mine': () => buildPage(products),
        'PUT /products/product-1/status': ({ body }) => (products = [{ ...OWN_PRODUCT, ...body }]),
        'DELETE /products/product-1': () => (products = []),
      },
    });
  }

  test('leads a new seller to the Sell form', async () => {
    const { user, getCurrentRoute } = renderMyProducts([]);

    await pressButtons(user, 'List your first product');

    expect(getCurrentRoute().name).toBe('Sell');
  });

  test('marks a product as sold', async () => {
    const { user } = renderMyProducts([OWN_PRODUCT]);

    await pressButtons(user, 'Manage Leather sofa', 'Mark as sold');

    expect(await screen.findByText('Sold')).toBeOnTheScreen();
  });

  test('deletes a product after confirmation', async () => {
    const { user } = renderMyProducts([OWN_PRODUCT]);

    await pressButtons(user, 'Manage Leather sofa', 'Delete', 'Delete product');

    expect(await screen.findByText('Nothing listed yet')).toBeOnTheScreen();
  });

  test('opens a product offline with the seller’s actions', async () => {
    const { user, setOffline } = renderMyProducts([buildProductSummary()]);
    const title = await screen.findByText('Leather sofa');
    setOffline();

    await user.press(title);

    expect(await screen.findByRole('button', { name: 'Mark as sold' })).toBeOnTheScreen();
  });

  test('marks a product that moderation hid', async () => {
    renderMyProducts([{ ...OWN_PRODUCT, hiddenAt: '2027-01-10T10:00:00Z' }]);

    expect(await screen.findByText('Hidden')).toBeOnTheScreen();
  });
});
