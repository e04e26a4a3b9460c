import { useMutation } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';

import { useAccount, useReferenceData } from '../../../api';
import { FormScreen, OptionField, TextField, useLeaveOnSuccess } from '../../../components/forms';
import { Banner, hasQueryContent, QueryFallbackScreen } from '../../../components/ui';
import { LocationField } from '../../locations';
import { ContactMethodFields, LISTING_FORM_PROPS, useContactMethod, useEditForm } from '../../members';
import { PhotoField } from '../../uploads';
import { buildProfileSchema, toProfileBody, toProfileValues } from '../formSchemas';
import { listTradeOptions, PROFILE_KINDS } from '../profileKinds';
import { saveProfile, useOwnProfilesQuery, useRefreshProfiles } from '../queries';

export function EditListingScreen({ route }) {
  const { kind } = route.params;
  const profilesQuery = useOwnProfilesQuery();
  if (!hasQueryContent(profilesQuery)) return <QueryFallbackScreen title="My listing" query={profilesQuery} />;
  return <ListingForm kind={kind} initialProfile={profilesQuery.data.find((profile) => profile.kind === kind)} />;
}

function ListingForm({ kind, initialProfile }) {
  // Publishing refetches the profile, which must not turn this into the edit form before it closes.
  const [profile] = useState(initialProfile);
  const { state, city } = useAccount();
  const referenceData = useReferenceData();
  const contactMethod = useContactMethod();
  const refreshProfiles = useRefreshProfiles();
  const limits = referenceData.serviceProfiles;
  const wording = PROFILE_KINDS[kind];
  const { form, deleteFormDraft } = useEditForm({
    schema: buildProfileSchema(kind, limits, contactMethod.shape),
    defaultValues: { ...toProfileValues(profile ?? { state, city }), ...contactMethod.defaultValues },
    draftName: `listing:${profile?.id ?? kind}`,
    keepsDraft: !profile,
  });
  const mutation = useMutation({
    mutationFn: async (values) => {
      await contactMethod.publish(values);
      await saveProfile(kind, toProfileBody(values));
    },
    onSuccess: () => {
      deleteFormDraft();
      return refreshProfiles();
    },
  });
  useLeaveOnSuccess(mutation, profile ? 'Changes saved.' : `You’re now listed in ${wording.directoryTitle}.`);

  return (
    <FormScreen
      title={profile ? 'Edit listing' : wording.createLabel}
      submitLabel={profile ? 'Save changes' : 'Publish listing'}
      confirmDiscard={Boolean(profile)}
      {...{ form, mutation, ...LISTING_FORM_PROPS }}
      onSubmit={mutation.mutate}
    >
      {profile?.isVerified && (
        <Banner icon={BadgeCheck} message={`Changing ${wording.verifiedFieldsText} removes your verified badge.`} />
      )}
      <TextField name="title" label={wording.titleLabel} placeholder={wording.titlePlaceholder} />
      <OptionField name="trade" label={wording.tradeLabel} options={listTradeOptions(referenceData, kind)} />
      <TextField
        name="skills"
        label="Skills"
        placeholder={wording.skillsPlaceholder}
        hint="Put a comma between them."
      />
      <TextField name="experienceYears" label="Years of experience" inputMode="numeric" placeholder="5" />
      <TextField name="rateText" label="Rate" isOptional placeholder="₦15k a day" />
      <LocationField name="location" label="Location" />
      <TextField
        name="bio"
        label="About"
        isOptional
        multiline
        placeholder="What you do best, and how you work"
        characterLimit={limits.maxBioLength}
      />
      <PhotoField
        name="photos"
        label="Photos of your work"
        isOptional
        purpose="portfolio_photo"
        maxCount={limits.maxPhotoCount}
        hasCover
      />
      <ContactMethodFields />
    </FormScreen>
  );
}
