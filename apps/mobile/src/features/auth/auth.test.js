import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, fillField, NETWORK_ERROR, pressButtons, renderScreen, TEST_ACCOUNT } from '../../../test';
import referenceData from '../../../test/referenceData.json';
import { expireSession, useSessionStore } from '../../stores/session';

const GRANT = { token: 'new-token', account: TEST_ACCOUNT };
const GOOGLE_ACCOUNT = { idToken: 'id-token', name: 'Ada Example', email: 'ada@example.com' };

const renderSignedOut = (name, options) => renderScreen(name, { account: null, ...options });
const waitForSession = () => waitFor(() => expect(useSessionStore.getState().session?.token).toBe(GRANT.token));

async function fillRegistration(user) {
  await pressButtons(user, 'Date of birth');
  fireEvent.changeText(screen.getByLabelText('Date picker'), '1995-05-17');
  await user.press(screen.getByRole('checkbox'));
}

async function submitSignUp(user, { password = 'correct horse 9' } = {}) {
  await fillField(user, 'Full name', 'Ọlá Example-Sample');
  await fillField(user, 'Email', ' Ada.Example@Example.com ');
  await fillField(user, 'Password', password);
  await fillRegistration(user);
  await pressButtons(user, 'Create account');
}

describe('Welcome', () => {
  async function continueWithGoogle({ requestIdToken = async () => 'id-token', result }) {
    const view = renderSignedOut('Welcome', {
      services: { googleSignIn: { requestIdToken } },
      api: { 'POST /auth/google/sign-in': { name: 'Ada Example', email: 'ada@example.com', ...result } },
    });
    await pressButtons(view.user, 'Continue with Google');
    return view;
  }

  test('says that an expired session was signed out', async () => {
    renderSignedOut('Welcome');

    act(expireSession);

    expect(await screen.findByText('You were signed out. Sign in again to continue.')).toBeOnTheScreen();
  });

  test('disables Google while offline', () => {
    renderSignedOut('Welcome', { isOffline: true });

    expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeDisabled();
  });

  test('signs in a linked Google account', async () => {
    await continueWithGoogle({ result: { outcome: 'signed_in', session: GRANT } });

    await waitForSession();
  });

  test.each([
    ['sign_up_required', 'GoogleSignUp'],
    ['link_required', 'GoogleLink'],
  ])('opens the next step for the Google outcome %s', async (outcome, routeName) => {
    const { getCurrentRoute } = await continueWithGoogle({ result: { outcome, session: null } });

    await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: routeName, params: GOOGLE_ACCOUNT }));
  });

  test('sends nothing and shows no error when the account chooser is cancelled', async () => {
    const { getRequests } = await continueWithGoogle({ requestIdToken: async () => null });

    await waitFor(() => expect(screen.getByRole('button', { name: 'Continue with Google' })).not.toBeBusy());
    expect(getRequests('POST /auth/google/sign-in')).toEqual([]);
    expect(screen.queryByText(/wrong|didn’t work/)).toBeNull();
  });

  test('explains missing Play services', async () => {
    await continueWithGoogle({ requestIdToken: () => Promise.reject({ code: 'play_services_missing' }) });

    expect(await screen.findByText(/needs Google Play services/)).toBeOnTheScreen();
  });
});

describe('SignUp', () => {
  test('sends the cleaned fields with the invite code, terms version and device id', async () => {
    const { user, getRequests } = renderSignedOut('SignUp', {
      params: { referralCode: 'AB23CD45' },
      api: { 'POST /auth/sign-up': GRANT },
    });

    await submitSignUp(user, { password: ' outer spaces ' });

    await waitForSession();
    expect(getRequests('POST /auth/sign-up')[0].body).toEqual({
      name: 'Ọlá Example-Sample',
      email: 'ada.example@example.com',
      password: ' outer spaces ',
      dateOfBirth: '1995-05-17',
      referralCode: 'AB23CD45',
      termsVersion: referenceData.accounts.termsVersion,
      deviceId: 'test-device',
    });
  });

  test('names each missing field', async () => {
    const { user } = renderSignedOut('SignUp');

    await pressButtons(user, 'Create account');

    expect(await screen.findByText('Enter your full name.')).toBeOnTheScreen();
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Choose your date of birth.')).toBeOnTheScreen();
    expect(screen.getByText('Tick the box to continue.')).toBeOnTheScreen();
  });

  test('refuses a password of more than 72 bytes', async () => {
    const { user } = renderSignedOut('SignUp');

    await submitSignUp(user, { password: 'ọ'.repeat(25) });

    expect(await screen.findByText(/Accented letters and emoji count as more than one/)).toBeOnTheScreen();
  });

  test.each([
    ['dateOfBirth', 'under_age', 'You must be 18 or older to use Ojaiki.'],
    ['referralCode', 'unknown_referral_code', /clear it to continue without one/],
  ])('shows the server’s refusal of %s and keeps the input', async (fieldName, code, expectedText) => {
    const api = { 'POST /auth/sign-up': buildErrorResponse(422, code, { [fieldName]: code }) };
    const { user } = renderSignedOut('SignUp', { api });

    await submitSignUp(user);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ọlá Example-Sample');
  });

  test('offers sign-in for an email that has an account', async () => {
    const api = { 'POST /auth/sign-up': buildErrorResponse(409, 'email_taken', { email: 'email_taken' }) };
    const { user, getCurrentRoute } = renderSignedOut('SignUp', { api });
    await submitSignUp(user);

    await user.press(await screen.findByRole('button', { name: 'Sign in' }));

    expect(getCurrentRoute().name).toBe('SignIn');
  });
});

describe('SignIn', () => {
  async function submitSignIn(response) {
    const { user } = renderSignedOut('SignIn', { api: { 'POST /auth/sign-in': response } });
    await fillField(user, 'Email', 'ada@example.com');
    await fillField(user, 'Password', 'correct horse 9');
    await pressButtons(user, 'Sign in');
  }

  test('starts a session', async () => {
    await submitSignIn(GRANT);

    await waitForSession();
  });

  test.each([
    ['wrong credentials', buildErrorResponse(403, 'invalid_credentials'), /don’t match/],
    ['a lockout', buildErrorResponse(429, 'rate_limited'), /or reset your password now/],
    ['a lost connection', NETWORK_ERROR, /Check your connection/],
  ])('explains %s', async (_name, response, expectedText) => {
    await submitSignIn(response);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('password recovery', () => {
  test('asks for the code without saying whether the email has an account', async () => {
    const api = { 'POST /auth/password-reset/code': '' };
    const { user } = renderSignedOut('ForgotPassword', { params: { email: 'Ada@example.com' }, api });

    await pressButtons(user, 'Email me a code');

    expect(await screen.findByText(/If ada@example.com has an account/)).toBeOnTheScreen();
  });

  test('signs in with a code typed with a space', async () => {
    const api = { 'POST /auth/password-reset': GRANT };
    const { user, getRequests } = renderSignedOut('ResetPassword', { params: { email: 'ada@example.com' }, api });

    await fillField(user, 'Code', '123 456');
    await fillField(user, 'New password', 'a new password');
    await pressButtons(user, 'Save and sign in');

    await waitForSession();
    expect(getRequests('POST /auth/password-reset')[0].body).toMatchObject({
      email: 'ada@example.com',
      code: '123456',
    });
  });

  test('shows why a new code was not sent', async () => {
    const api = { 'POST /auth/password-reset/code': buildErrorResponse(429, 'rate_limited') };
    const { user } = renderSignedOut('ResetPassword', { params: { email: 'ada@example.com' }, api });

    await pressButtons(user, 'Send a new code');

    expect(await screen.findByText(/too many tries/)).toBeOnTheScreen();
  });
});

describe('first Google sign-in', () => {
  test('sends the ID token with Google’s name and the date of birth', async () => {
    const api = { 'POST /auth/google/sign-up': GRANT };
    const { user, getRequests } = renderSignedOut('GoogleSignUp', { params: GOOGLE_ACCOUNT, api });

    await fillRegistration(user);
    await pressButtons(user, 'Create account');

    await waitForSession();
    expect(getRequests('POST /auth/google/sign-up')[0].body).toMatchObject({
      idToken: 'id-token',
      name: 'Ada Example',
      dateOfBirth: '1995-05-17',
    });
  });

  test('shows a wrong password beside its field', async () => {
    const api = { 'POST /auth/google/link': buildErrorResponse(422, 'wrong_password', { password: 'wrong_password' }) };
    const { user } = renderSignedOut('GoogleLink', { params: GOOGLE_ACCOUNT, api });

    await fillField(user, 'Ojaiki password', 'wrong');
    await pressButtons(user, 'Connect Google');

    expect(await screen.findByText(/That isn’t your password/)).toBeOnTheScreen();
  });

  test('links by code without the password typed earlier', async () => {
    const api = { 'POST /auth/google/link/code': '', 'POST /auth/google/link': GRANT };
    const { user, getRequests } = renderSignedOut('GoogleLink', { params: GOOGLE_ACCOUNT, api });
    await fillField(user, 'Ojaiki password', 'forgotten');

    await pressButtons(user, 'Email me a code instead');
    await fillField(user, 'Code', '123456');
    await pressButtons(user, 'Connect Google');

    await waitForSession();
    expect(getRequests('POST /auth/google/link')[0].body).toEqual({
      idToken: 'id-token',
      code: '123456',
      deviceId: 'test-device',
    });
  });
});
