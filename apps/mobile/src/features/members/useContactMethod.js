import { useQueryClient } from '@tanstack/react-query';
import { z } from 'zod/v3';

import { accountKey, replaceProfile, useAccount } from '../../api';
import { buildPhoneNumberSchema } from '../../components/forms';

/**
 * The part of a listing form that asks for a phone number when the user has published no contact method.
 * Add `shape` to the form's schema and `defaultValues` to its values, and await `publish(values)` before posting.
 */
export function useContactMethod() {
  const queryClient = useQueryClient();
  const account = useAccount();
  const isMissing = !(account.phoneNumber || account.whatsappNumber || account.contactEmail);

  async function publish({ phoneNumber, isOnWhatsapp }) {
    if (!isMissing) return;
    const { name, state, city } = account;
    const body = { name, state, city, phoneNumber, whatsappNumber: isOnWhatsapp ? phoneNumber : null };
    queryClient.setQueryData(accountKey, await replaceProfile(body));
  }

  return {
    isMissing,
    shape: isMissing ? { phoneNumber: buildPhoneNumberSchema(), isOnWhatsapp: z.boolean() } : {},
    defaultValues: { phoneNumber: '', isOnWhatsapp: true },
    publish,
  };
}
