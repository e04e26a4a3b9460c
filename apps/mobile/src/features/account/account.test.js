import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, fillField, pressButtons, renderScreen, TEST_ACCOUNT } from '../../../test';
import referenceData from '../../../test/referenceData.json';
import { accountKey } from '../../api';
import { usePreferencesStore } from '../../stores/preferences';
import { useSessionStore } from '../../stores/session';
import { matchAddress } from './matchAddress';

const { supportEmail } = referenceData.accounts;
const PASSWORD_API = { 'GET /me/security': { hasPassword: true, isGoogleLinked: false, sessionCount: 2 } };
const GOOGLE_API = { 'GET /me/security': { hasPassword: false, isGoogleLinked: true, sessionCount: 1 } };

describe('Account', () => {
  test('opens the screen of a row', async () => {
    const { user, getCurrentRoute } = renderScreen('Account');

    await pressButtons(user, 'My applications');

    expect(getCurrentRoute().name).toBe('MyApplications');
  });

  test('shows a suspended user the reason and a way to reach support', async () => {
    const account = { status: 'suspended', suspensionReason: 'Repeated fake proofs' };
    const { user, services } = renderScreen('Account', { account });

    await pressButtons(user, 'Contact support');

    expect(screen.getByText('Repeated fake proofs')).toBeOnTheScreen();
    expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringContaining(`mailto:${supportEmail}`));
  });

  test('stops offering confirmation once the email is confirmed', async () => {
    const api = { 'POST /me/email-confirmation/code': '', 'POST /me/email-confirmation': TEST_ACCOUNT };
    const { user } = renderScreen('Account', { account: { emailConfirmedAt: null }, api });

    await pressButtons(user, 'Confirm');
    await pressButtons(user, 'Email me a code');
    await fillField(user, 'Code', '123456');
    await pressButtons(user, 'Confirm email');

    expect(await screen.findByRole('button', { name: 'My tasks' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  });
});

describe('EditProfile', () => {
  function renderWithLocation(getCurrentAddress) {
    return renderScreen('EditProfile', { services: { location: { getCurrentAddress } } });
  }

  test('saves numbers in E.164 form and an emptied field as null', async () => {
    const api = { 'PUT /me/profile': ({ body }) => ({ ...TEST_ACCOUNT, ...body }) };
    const { user, queryClient, getCurrentRoute } = renderScreen('EditProfile', { api });

    await fillField(user, 'Phone', '+234 (0) 803 000 0002');
    await fillField(user, 'WhatsApp', '');
    await pressButtons(user, 'Save');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
    expect(queryClient.getQueryData(accountKey)).toMatchObject({
      phoneNumber: '+2348030000002',
      whatsappNumber: null,
      city: 'Ikeja',
    });
  });

  test('warns that a new name removes the badge', async () => {
    const { user } = renderScreen('EditProfile', { account: { isIdentityVerified: true } });

    await fillField(user, 'Full name', 'Bola Example');

    expect(await screen.findByText(/a new name removes it/)).toBeOnTheScreen();
  });

  test('asks before discarding changes', async () => {
    const { user } = renderScreen('EditProfile');

    await fillField(user, 'Phone', '0803');
    await pressButtons(user, 'Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('fills the location from the phone', async () => {
    const { user } = renderWithLocation(async () => ({ isGranted: true, address: { region: 'Oyo', city: 'Ibadan' } }));

    await pressButtons(user, 'Use my current location');

    expect(await screen.findByText('Ibadan, Oyo')).toBeOnTheScreen();
  });

  test.each([
    ['is denied', async () => ({ isGranted: false }), /Location is off/],
    ['fails', () => Promise.reject(new Error('no position')), /couldn’t find your state/],
  ])('keeps the location when the lookup %s', async (_name, getCurrentAddress, expectedText) => {
    const { user } = renderWithLocation(getCurrentAddress);

    await pressButtons(user, 'Use my current location');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('Ikeja, Lagos')).toBeOnTheScreen();
  });

  test.each([
    [{ region: 'Lagos State', city: 'Lagos', district: 'Yaba' }, 'Lagos', 'Yaba'],
    [{ region: 'Federal Capital Territory', city: null, district: 'Wuse' }, 'Abuja (FCT)', 'Wuse'],
    [{ region: 'Ọ̀ṣun', city: 'Unlisted Town' }, 'Osun', 'Unlisted Town'],
  ])('matches the address %j', (address, state, city) => {
    expect(matchAddress(referenceData.locations.states, address)).toEqual({ state, city });
  });

  test.each([[{ region: 'Greater Accra', city: 'Accra' }], [undefined]])('matches no state for %j', (address) => {
    expect(matchAddress(referenceData.locations.states, address)).toBeNull();
  });
});

describe('Settings', () => {
  test('stores the chosen appearance', async () => {
    const { user } = renderScreen('Settings');

    await pressButtons(user, /Appearance/);
    await user.press(await screen.findByRole('radio', { name: 'Dark' }));

    expect(usePreferencesStore.getState().appearance).toBe('dark');
  });

  test('signs out even when the server cannot be reached', async () => {
    const { user } = renderScreen('Settings', { isOffline: true });

    await pressButtons(user, 'Sign out');
    await pressButtons(user, 'Yes, sign out');

    await waitFor(() => expect(useSessionStore.getState().session).toBeNull());
  });

  test('shows the privacy notice', async () => {
    const sections = [{ heading: 'What we collect', paragraphs: ['Your name.'] }];
    const api = { 'GET /legal/privacy': { title: 'Privacy notice', version: '2027-01-11', summary: '', sections } };
    const { user } = renderScreen('Settings', { api });

    await pressButtons(user, 'Privacy notice');

    expect(await screen.findByText('Your name.')).toBeOnTheScreen();
  });
});

describe('Security', () => {
  test('stays signed in when signing out everywhere fails', async () => {
    const { user } = renderScreen('Security', { api: PASSWORD_API });

    await pressButtons(user, /Signed in on 2 devices/);
    await pressButtons(user, 'Yes, sign out everywhere');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(useSessionStore.getState().session).not.toBeNull();
  });

  test('shows a wrong current password beside its field', async () => {
    const response = buildErrorResponse(422, 'wrong_password', { password: 'wrong_password' });
    const { user } = renderScreen('ChangePassword', { api: { ...PASSWORD_API, 'POST /me/password': response } });

    await fillField(user, 'Current password', 'wrong');
    await fillField(user, 'New password', 'a new password');
    await pressButtons(user, 'Save password');

    expect(await screen.findByText(/That isn’t your password/)).toBeOnTheScreen();
  });

  test('creates a Google account’s first password with a code', async () => {
    const api = { ...GOOGLE_API, 'POST /me/password/code': '', 'POST /me/password': '' };
    const { user, getRequests } = renderScreen('ChangePassword', { api });

    await pressButtons(user, 'Email me a code');
    await fillField(user, 'Code', '123456');
    await fillField(user, 'New password', 'a new password');
    await pressButtons(user, 'Save password');

    expect(await screen.findByText(/Password saved/)).toBeOnTheScreen();
    expect(getRequests('POST /me/password')[0].body).toEqual({ code: '123456', newPassword: 'a new password' });
  });

  test('asks a Google account for a password before an email change', async () => {
    renderScreen('ChangeEmail', { api: GOOGLE_API });

    expect(await screen.findByText('Create a password first')).toBeOnTheScreen();
  });

  test('warns that an email change disconnects Google', async () => {
    renderScreen('ChangeEmail', {
      api: { 'GET /me/security': { hasPassword: true, isGoogleLinked: true, sessionCount: 1 } },
    });

    expect(await screen.findByText(/signs out your other phones and disconnects Google/)).toBeOnTheScreen();
  });

  test.each([
    ['confirmed', TEST_ACCOUNT.emailConfirmedAt, 2],
    ['unconfirmed', null, 1],
  ])('asks for the codes that a change from a %s email needs', async (_name, emailConfirmedAt, expectedCount) => {
    const api = { ...PASSWORD_API, 'POST /me/email/codes': '' };
    const { user } = renderScreen('ChangeEmail', { account: { emailConfirmedAt }, api });

    await fillField(user, 'New email', 'new@example.com');
    await fillField(user, 'Password', 'correct horse 9');
    await pressButtons(user, 'Continue');

    expect(await screen.findAllByLabelText(/^Code from/)).toHaveLength(expectedCount);
  });
});

describe('Help', () => {
  test('shows an answer when its question is pressed', async () => {
    const { user } = renderScreen('Help');

    await pressButtons(user, 'How do I avoid scams?');

    expect(screen.getByText(/Never pay to get a job/)).toBeOnTheScreen();
  });

  test('copies the support address on a phone with no mail app', async () => {
    const links = { openUrl: () => Promise.reject(new Error('no handler')) };
    const { user } = renderScreen('Help', { services: { links } });

    await pressButtons(user, /Email support/);

    expect(await screen.findByText(`We copied ${supportEmail}. Paste it into your email.`)).toBeOnTheScreen();
  });
});
