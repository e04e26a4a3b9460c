export const AUTH_ERROR_MESSAGES = {
  under_age: 'You must be 18 or older to use Ojaiki.',
  email_taken: 'This email already has an Ojaiki account.',
  same_email: 'This is already your email.',
  unknown_referral_code: 'We don’t know this code. Check it, or clear it to continue without one.',
  terms_outdated: 'Our terms have just changed. Read them, then try again.',
  invalid_credentials: 'That email and password don’t match. If you joined with Google, continue with Google.',
  wrong_password: 'That isn’t your password. Check it and try again.',
  invalid_code: 'That code is wrong or no longer works. Check it, or send a new one.',
  invalid_google_token: 'Google couldn’t confirm it’s you. Choose your Google account again.',
  google_link_unavailable: 'This Google account can’t be connected. Go back and choose it again.',
  google_failed: 'Google sign-in didn’t work. Try again, or use your email.',
  play_services_missing: 'This phone needs Google Play services for that. Use your email instead.',
};
