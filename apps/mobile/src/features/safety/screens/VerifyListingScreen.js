import { useReferenceData } from '../../../api';
import { TextField } from '../../../components/forms';
import { PhotoField } from '../../uploads';
import { VerificationFlow } from '../components/VerificationFlow';
import { buildListingVerificationSchema } from '../formSchemas';

const TEXTS = {
  title: 'Verify your listing',
  heading: 'Prove your trade',
  benefit: 'Get a badge on your listing, and appear when people search for verified only. It’s free.',
  verifiedTitle: 'Your listing is verified',
  verifiedMessage: 'Its badge shows in the directory. Changing its name or trade removes it.',
};

export function VerifyListingScreen({ route }) {
  const limits = useReferenceData().moderation;
  return (
    <VerificationFlow
      profileId={route.params.profileId}
      texts={TEXTS}
      schema={buildListingVerificationSchema(limits)}
      defaultValues={{ photos: [], note: '' }}
      fieldNames={{ uploadIds: 'photos' }}
    >
      <PhotoField
        name="photos"
        label="Proof of your work"
        hint="A certificate, your CAC registration, or you at work in your shop."
        purpose="verification"
        maxCount={limits.maxEvidencePhotoCount}
      />
      <TextField
        name="note"
        label="Note for our team"
        isOptional
        multiline
        placeholder="Where you trained, or a link to your work"
        characterLimit={limits.maxVerificationNoteLength}
      />
    </VerificationFlow>
  );
}
