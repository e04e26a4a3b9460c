import { randomUUID } from 'expo-crypto';

import logins from '../logins.json';
import { fakesUrl } from '../serverUrls';
import { showChoiceDialog } from './ChoiceDialog';

// Each launch offers an account that Ojaiki has never seen.
const newAccount = { name: 'Chidi Okonkwo', email: `chidi.${randomUUID().slice(0, 8)}@example.com` };

export const googleSignIn = {
  async requestIdToken() {
    const account = await showChoiceDialog({
      title: 'Choose an account',
      message: 'This stands in for Google’s account chooser.',
      options: [
        { label: `${newAccount.name} (new to Ojaiki)`, value: newAccount },
        { label: `${logins.earner.name} (has an account)`, value: logins.earner },
        { label: 'Cancel', value: null },
      ],
    });
    if (!account) return null;
    const response = await fetch(`${fakesUrl}/google/id-tokens`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ name: account.name, email: account.email }),
    });
    return (await response.json()).idToken;
  },
};
