import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, buildPage, fillField, pressButtons, renderScreen, TEST_ACCOUNT } from '../../../test';
import { buildProductDetail, buildProductSummary, CONTACT } from '../../../test/listings';
import { SaveButton } from './components/SaveButton';

const SOFA = buildProductSummary();
const LAPTOP = buildProductSummary({ id: 'product-2', title: 'Laptop', priceKobo: 72_000_000 });
const WHATSAPP_TEXT = encodeURIComponent('Hello, I saw “Leather sofa” on Ojaiki and I’m interested.');

// Each tile renders one SaveButton, so its calls count the tile's renders.
jest.mock('./components/SaveButton', () => ({
  SaveButton: jest.fn(jest.requireActual('./components/SaveButton').SaveButton),
}));

function renderMarket(api) {
  const view = renderScreen('Market', { api: { 'GET /products': buildPage([SOFA, LAPTOP]), ...api } });
  return { ...view, getLastParams: () => view.getRequests('GET /products').at(-1).params };
}

async function renderProduct(fields, options) {
  const product = buildProductDetail(fields);
  const api = {
    'GET /products/product-1': product,
    [`GET /members/${product.seller.id}`]: { ...product.seller, productCount: 3, jobCount: 1, serviceProfileCount: 0 },
  };
  const view = renderScreen('ProductDetail', { params: { productId: 'product-1' }, api, ...options });
  // The seller's listing count is the last response to arrive.
  await screen.findByText(/listings$/);
  return view;
}

describe('Market', () => {
  test('filters by the pressed category tile', async () => {
    const { user, getLastParams } = renderMarket();

    await pressButtons(user, 'Phones');

    expect(getLastParams()).toEqual({ category: 'phones', cursor: null });
  });

  test('sends the price range, condition and order from the filter sheet', async () => {
    const { user, getLastParams } = renderMarket();

    await pressButtons(user, 'Filters');
    await fillField(user, 'Price from', '5k');
    await fillField(user, 'Price up to', '1.5m');
    await pressButtons(user, 'New', 'Lowest price', 'Show results');

    const expectedParams = {
      minPriceKobo: 500_000,
      maxPriceKobo: 150_000_000,
      condition: 'new',
      order: 'lowest_price',
    };
    expect(getLastParams()).toEqual({ ...expectedParams, cursor: null });
  });

  test('refuses a reversed price range', async () => {
    const { user } = renderMarket();

    await pressButtons(user, 'Filters');
    await fillField(user, 'Price from', '9k');
    await fillField(user, 'Price up to', '5k');
    await pressButtons(user, 'Show results');

    expect(await screen.findByText('This is below the starting price.')).toBeOnTheScreen();
  });

  test('says which words a corrected search used', async () => {
    const { user } = renderMarket({
      'GET /products': ({ params }) => ({ ...buildPage([SOFA]), correctedQuery: params.query ? 'sofa' : null }),
    });

    await fillField(user, 'Search the market', 'soffa');

    expect(await screen.findByText('Showing results for “sofa”')).toBeOnTheScreen();
  });

  test('restores the feed when filters with no matches are cleared', async () => {
    const { user } = renderMarket({ 'GET /products': ({ params }) => buildPage(params.category ? [] : [SOFA]) });

    await pressButtons(user, 'Fashion', 'Clear filters');

    expect(await screen.findByText('Leather sofa')).toBeOnTheScreen();
  });

  test('renders no other tile when one product is saved', async () => {
    const { user, getRequests } = renderMarket({ 'PUT /saved-products/product-1': '' });
    const saveButton = await screen.findByRole('button', { name: 'Save Leather sofa' });
    await screen.findByRole('button', { name: 'Save Laptop' });
    SaveButton.mockClear();

    await user.press(saveButton);

    await screen.findByRole('button', { name: 'Unsave Leather sofa' });
    expect(getRequests('PUT /saved-products/product-1')).toHaveLength(1);
    const renderedIds = SaveButton.mock.calls.map(([props]) => props.product.id);
    expect(new Set(renderedIds)).toEqual(new Set(['product-1']));
  });

  test('lists a product whose save completes while Saved is loading', async () => {
    let completeSave;
    const fetchSavedProducts = jest.fn(() => buildPage([{ ...SOFA, title: 'Saved sofa' }]));
    fetchSavedProducts.mockReturnValueOnce(new Promise(() => {}));
    const { user } = renderMarket({
      'PUT /saved-products/product-1': () => new Promise((resolve) => (completeSave = resolve)),
      'GET /saved-products': fetchSavedProducts,
    });
    await pressButtons(user, 'Save Leather sofa', 'Saved');
    await waitFor(() => expect(fetchSavedProducts).toHaveBeenCalled());

    completeSave('');

    expect(await screen.findByText('Saved sofa')).toBeOnTheScreen();
  });

  test('undoes a save that the server refuses', async () => {
    const { user } = renderMarket({ 'PUT /saved-products/product-1': buildErrorResponse(404, 'not_found') });

    await pressButtons(user, 'Save Leather sofa');

    expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Save Leather sofa' })).toBeOnTheScreen();
  });

  test('opens a product offline from its row, with contact disabled', async () => {
    const { user, setOffline } = renderMarket();
    const title = await screen.findByText('Leather sofa');
    setOffline();

    await user.press(title);

    expect(await screen.findByRole('heading', { name: 'Leather sofa' })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Get in touch' })).toBeDisabled();
  });
});

describe('Product', () => {
  test('shows when the seller joined and their listing count', async () => {
    await renderProduct();

    expect(await screen.findByText('Joined March 2026 · 4 listings')).toBeOnTheScreen();
  });

  test.each([
    ['WhatsApp', `whatsapp://send?phone=2348030000003&text=${WHATSAPP_TEXT}`],
    ['Call', 'tel:+2348030000002'],
    ['Email', `mailto:ngozi@example.com?subject=Leather%20sofa&body=${WHATSAPP_TEXT}`],
  ])('%s opens its app', async (name, expectedUrl) => {
    const { user, services } = await renderProduct();

    await pressButtons(user, name);

    expect(services.links.openUrl.mock.calls).toEqual([[expectedUrl]]);
  });

  test('opens the web link when WhatsApp is not installed', async () => {
    const { user, services } = await renderProduct();
    services.links.openUrl.mockRejectedValueOnce(new Error('No app handles the URL'));

    await pressButtons(user, 'WhatsApp');

    const expectedUrl = `https://wa.me/2348030000003?text=${WHATSAPP_TEXT}`;
    await waitFor(() => expect(services.links.openUrl).toHaveBeenLastCalledWith(expectedUrl));
  });

  test('shows the address when no app opens it', async () => {
    const { user, services } = await renderProduct();
    services.links.openUrl.mockRejectedValue(new Error('No app handles the URL'));

    await pressButtons(user, 'Email');

    expect(await screen.findByText(/Use ngozi@example.com/)).toBeOnTheScreen();
  });

  test('hides a contact button whose field is empty', async () => {
    await renderProduct({ contact: { ...CONTACT, whatsappNumber: null, contactEmail: null } });

    await screen.findByRole('button', { name: 'Call' });

    expect(screen.queryByRole('button', { name: /WhatsApp|Email/ })).toBeNull();
  });

  test('shares its link', async () => {
    const { user, services } = await renderProduct({}, { services: { apiUrl: 'https://example.com' } });

    await pressButtons(user, 'Share');

    expect(services.shareText).toHaveBeenCalledWith(
      'Leather sofa for ₦385,000 on Ojaiki\nhttps://example.com/products/product-1',
    );
  });

  test('warns about a flagged listing', async () => {
    await renderProduct({ isScamFlagged: true });

    expect(await screen.findByText(/may be a scam/)).toBeOnTheScreen();
  });

  test('tells the seller of a flagged listing how to remove the warning', async () => {
    await renderProduct({ isScamFlagged: true, seller: TEST_ACCOUNT });

    expect(await screen.findByText(/Edit that out/)).toBeOnTheScreen();
  });

  test('offers no link to a hidden product', async () => {
    await renderProduct({ hiddenAt: '2027-01-10T10:00:00Z', hiddenReason: 'Prohibited item.', seller: TEST_ACCOUNT });

    await screen.findByText('Prohibited item.');

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  test('says that a sold item is sold in place of the contact buttons', async () => {
    await renderProduct({ status: 'sold', contact: null });

    expect(await screen.findByText('This item has been sold.')).toBeOnTheScreen();
  });
});

describe('Saved', () => {
  test('marks a sold product', async () => {
    renderScreen('Saved', { api: { 'GET /saved-products': buildPage([{ ...SOFA, status: 'sold' }, LAPTOP]) } });

    expect(await screen.findAllByText('Sold')).toHaveLength(1);
  });

  test('drops an unsaved product', async () => {
    let products = [{ ...SOFA, isSaved: true }];
    const { user } = renderScreen('Saved', {
      api: {
        'GET /saved-products': () => buildPage(products),
        'DELETE /saved-products/product-1': () => (products = []),
      },
    });

    await pressButtons(user, 'Unsave Leather sofa');

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });
});
