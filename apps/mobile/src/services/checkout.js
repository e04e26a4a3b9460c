import { openAuthSessionAsync } from 'expo-web-browser';

const RETURN_URL = 'ojaiki://checkout-return';

export const checkout = {
  /** Resolves when the browser closes, which says nothing about whether the user paid. */
  open: async (url) => {
    // A session that shares Safari's cookies would first ask the user to "sign in" to paystack.com.
    await openAuthSessionAsync(url, RETURN_URL, { preferEphemeralSession: true });
  },
};
