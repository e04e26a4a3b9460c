import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, buildPage, fillField, pressButtons, renderScreen } from '../../../test';
import { createFakeMedia } from '../../../test/fakeMedia';
import { buildProductSummary, buildServiceProfile, SELLER } from '../../../test/listings';

const PROFILE = buildServiceProfile();

function renderWithOwnProfiles(screenName, profiles, { api, ...options } = {}) {
  return renderScreen(screenName, {
    params: { kind: 'artisan' },
    services: { media: createFakeMedia() },
    api: { 'GET /service-profiles/mine': profiles, 'PUT /service-profiles/mine/artisan': PROFILE, ...api },
    ...options,
  });
}

describe('Hire and Artisans', () => {
  test.each([
    ['Hire', 'professional', 'Profession', 'Lawyer'],
    ['Artisans', 'artisan', 'Trade', 'Plumber'],
  ])('%s filters its own kind by trade and verification', async (screenName, kind, chipLabel, trade) => {
    const { user, getRequests } = renderScreen(screenName, { api: { 'GET /service-profiles': buildPage([PROFILE]) } });

    await pressButtons(user, chipLabel);
    await user.press(await screen.findByRole('radio', { name: trade }));
    await pressButtons(user, 'Verified');

    expect(getRequests('GET /service-profiles').at(-1).params).toEqual({
      kind,
      trade,
      isVerifiedOnly: true,
      cursor: null,
    });
  });

  test('opens a profile offline from its row', async () => {
    const { owner, contact, photos, bio, ...summary } = PROFILE;
    const { user, setOffline } = renderScreen('Artisans', { api: { 'GET /service-profiles': buildPage([summary]) } });
    const name = await screen.findByText('Emeka Woodworks');
    setOffline();

    await user.press(name);

    expect(await screen.findByText('12 years')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Get in touch' })).toBeDisabled();
  });
});

describe('Service profile', () => {
  function renderProfile(response) {
    const api = { 'GET /service-profiles/profile-1': response };
    return renderScreen('ServiceProfile', { params: { profileId: 'profile-1' }, api });
  }

  test.each([
    [true, 'ID and work'],
    [false, 'Work checked'],
  ])('with isIdentityVerified=%s, says that the badge covers "%s"', async (isIdentityVerified, expectedCaption) => {
    renderProfile({ ...PROFILE, owner: { ...SELLER, isIdentityVerified } });

    expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
  });

  test('offers all photos when the gallery shows only some', async () => {
    const photos = ['a', 'b', 'c', 'd'].map((id) => ({ id, url: `${id}.jpg`, thumbnailUrl: `${id}.webp` }));

    renderProfile({ ...PROFILE, photos });

    expect(await screen.findByRole('button', { name: 'All 4 photos' })).toBeOnTheScreen();
  });

  test('says that a removed profile is unavailable', async () => {
    renderProfile(buildErrorResponse(404, 'not_found'));

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('My listings', () => {
  test('shows Membership to a non-member before the form', async () => {
    const { user, getCurrentRoute } = renderWithOwnProfiles('MyListings', [], {
      account: { isMember: false },
      services: { billing: { getProduct: async () => null } },
    });

    await pressButtons(user, 'List my skills');

    expect(getCurrentRoute().name).toBe('Membership');
  });

  test('pauses a listing', async () => {
    let profile = PROFILE;
    const { user } = renderWithOwnProfiles('MyListings', () => [profile], {
      api: { 'PUT /service-profiles/mine/artisan/pause': ({ body }) => (profile = { ...profile, ...body }) },
    });

    await user.press(await screen.findByRole('switch', { name: 'Show in Artisans' }));

    expect(await screen.findByRole('switch', { checked: false, disabled: false })).toBeOnTheScreen();
  });

  test('starts verification for an unverified listing', async () => {
    const { user, getCurrentRoute } = renderWithOwnProfiles('MyListings', [{ ...PROFILE, verificationStatus: 'none' }]);

    await user.press(await screen.findByText('Get verified'));

    expect(getCurrentRoute()).toMatchObject({ name: 'VerifyListing', params: { profileId: 'profile-1' } });
  });
});

describe('Listing form', () => {
  test('sends skills and years as people type them', async () => {
    const { user, getRequests, getCurrentRoute } = renderWithOwnProfiles('EditListing', [PROFILE]);

    await fillField(user, 'Skills', 'Doors, beds; doors');
    await fillField(user, 'Years of experience', '10+ years');
    await pressButtons(user, 'Save changes');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
    const [{ body }] = getRequests('PUT /service-profiles/mine/artisan');
    expect(body).toMatchObject({ skills: ['Doors', 'beds'], experienceYears: 10, title: 'Emeka Woodworks' });
  });

  test('refuses a year in place of a number of years', async () => {
    const { user } = renderWithOwnProfiles('EditListing', [PROFILE]);

    await fillField(user, 'Years of experience', '2015');
    await pressButtons(user, 'Save changes');

    expect(await screen.findByText('Enter a whole number of years, from 0 to 60.')).toBeOnTheScreen();
  });

  test('keeps the draft of a new listing after the user leaves', async () => {
    const { user, unmount } = renderWithOwnProfiles('EditListing', []);
    await fillField(user, 'Business name', 'Musa and Sons');
    unmount();

    renderWithOwnProfiles('EditListing', []);

    expect(await screen.findByLabelText('Business name')).toHaveDisplayValue('Musa and Sons');
  });

  test('forgets the discarded changes to a published listing', async () => {
    const { user, unmount } = renderWithOwnProfiles('EditListing', [PROFILE]);
    await fillField(user, 'Business name', 'Musa and Sons');
    await pressButtons(user, 'Back', 'Discard');
    unmount();

    renderWithOwnProfiles('EditListing', [PROFILE]);

    expect(await screen.findByLabelText('Business name')).toHaveDisplayValue('Emeka Woodworks');
  });

  test('warns a verified owner about losing the badge', async () => {
    renderWithOwnProfiles('EditListing', [PROFILE]);

    expect(await screen.findByText(/removes your verified badge/)).toBeOnTheScreen();
  });
});

describe('Member', () => {
  test('lists that member’s services and products', async () => {
    const filterByOwner =
      (item) =>
      ({ params }) =>
        buildPage(params.ownerId === SELLER.id ? [item] : []);

    renderScreen('MemberProfile', {
      params: { userId: SELLER.id },
      api: {
        'GET /members/seller-1': { ...SELLER, productCount: 1, jobCount: 0, serviceProfileCount: 1 },
        'GET /products': filterByOwner(buildProductSummary()),
        'GET /service-profiles': filterByOwner(PROFILE),
      },
    });

    expect(await screen.findByText('Emeka Woodworks')).toBeOnTheScreen();
    expect(await screen.findByText('Leather sofa')).toBeOnTheScreen();
  });
});
