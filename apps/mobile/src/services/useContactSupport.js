import * as Clipboard from 'expo-clipboard';

import { useReferenceData } from '../api';
import { showToast } from '../stores/toast';
import { useServices } from './ServicesContext';

/** `contactSupport` opens the mail app, or copies the address on a phone that has none. */
export function useContactSupport() {
  const { supportEmail } = useReferenceData().accounts;
  const { links } = useServices();

  async function contactSupport(subject) {
    try {
      await links.openUrl(`mailto:${supportEmail}?subject=${encodeURIComponent(subject)}`);
    } catch {
      await Clipboard.setStringAsync(supportEmail);
      showToast({ message: `We copied ${supportEmail}. Paste it into your email.` });
    }
  }

  return { supportEmail, contactSupport };
}
