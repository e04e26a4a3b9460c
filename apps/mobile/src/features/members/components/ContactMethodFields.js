import { CheckboxField, PhoneField } from '../../../components/forms';
import { Stack } from '../../../components/ui';
import { useContactMethod } from '../useContactMethod';

export function ContactMethodFields() {
  if (!useContactMethod().isMissing) return null;
  return (
    <Stack gap="xs">
      <PhoneField name="phoneNumber" label="Phone number" hint="Signed-in users see this on your listings." />
      <CheckboxField name="isOnWhatsapp" label="This number is on WhatsApp" />
    </Stack>
  );
}
