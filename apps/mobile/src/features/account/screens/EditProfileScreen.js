import { formatPhoneNumber } from '@ojaiki/shared';
import { useFormContext, useWatch } from 'react-hook-form';

import { replaceProfile, useAccount, useReferenceData } from '../../../api';
import { EmailField, FormScreen, PhoneField, TextField, useAppForm } from '../../../components/forms';
import { Banner, Button, Section, Stack, Text } from '../../../components/ui';
import { SavedCvSection } from '../../jobs';
import { LocationField } from '../../locations';
import { CurrentLocationButton } from '../components/CurrentLocationButton';
import { buildProfileSchema } from '../formSchemas';
import { useAccountMutation } from '../queries';

const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

function buildFormValues({ name, phoneNumber, whatsappNumber, contactEmail, state, city }) {
  return {
    name,
    phoneNumber: phoneNumber ? formatPhoneNumber(phoneNumber) : '',
    whatsappNumber: whatsappNumber ? formatPhoneNumber(whatsappNumber) : '',
    contactEmail: contactEmail ?? '',
    location: state && { state, city },
  };
}

export function EditProfileScreen() {
  const account = useAccount();
  const mutation = useAccountMutation(replaceProfile, 'Your profile is saved.');
  const { form } = useAppForm({
    schema: buildProfileSchema(useReferenceData().accounts),
    defaultValues: buildFormValues(account),
  });
  const isNameChanged = useWatch({ control: form.control, name: 'name' }).trim() !== account.name;
  return (
    <FormScreen
      title="Edit profile"
      form={form}
      submitLabel="Save"
      onSubmit={mutation.mutate}
      mutation={mutation}
      fieldNames={{ state: 'location', city: 'location' }}
      confirmDiscard
    >
      <TextField name="name" label="Full name" autoComplete="name" autoCapitalize="words" autoCorrect={false} />
      {isNameChanged && (
        <Banner tint="amber" message="If you have a verified badge, a new name removes it until we check you again." />
      )}
      <Stack>
        <LocationField name="location" label="Location" isOptional isCityRequired={false} />
        <CurrentLocationButton onLocate={(location) => form.setValue('location', location, USER_EDIT_OPTIONS)} />
      </Stack>
      <ContactFields />
      <SavedCvSection />
    </FormScreen>
  );
}

function ContactFields() {
  const { setValue } = useFormContext();
  const [phoneNumber, whatsappNumber] = useWatch({ name: ['phoneNumber', 'whatsappNumber'] });
  return (
    <Section title="How people reach you">
      <Stack gap="lg">
        <Text variant="small" color="muted">
          Signed-in users see these on your listings, and employers see them when you apply. Leave one empty to hide it.
        </Text>
        <PhoneField isOptional name="phoneNumber" label="Phone" />
        <Stack>
          <PhoneField isOptional name="whatsappNumber" label="WhatsApp" />
          {phoneNumber !== '' && whatsappNumber === '' && (
            <Button
              variant="link"
              label="Same as my phone"
              onPress={() => setValue('whatsappNumber', phoneNumber, USER_EDIT_OPTIONS)}
              style={{ alignSelf: 'flex-start' }}
            />
          )}
        </Stack>
        <EmailField isOptional name="contactEmail" label="Contact email" hint="Your sign-in email stays private." />
      </Stack>
    </Section>
  );
}
