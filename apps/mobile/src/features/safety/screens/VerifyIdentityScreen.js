import { useAccount, useReferenceData } from '../../../api';
import { ChipField } from '../../../components/forms';
import { PhotoField } from '../../uploads';
import { VerificationFlow } from '../components/VerificationFlow';
import { identityVerificationSchema } from '../formSchemas';

const TEXTS = {
  title: 'Verify your identity',
  heading: 'Show people it’s really you',
  benefit: 'Get a badge beside your name and a higher daily withdrawal limit. It’s free.',
  verifiedTitle: 'You’re verified',
  verifiedMessage: 'Your badge shows beside your name. Changing your name removes it.',
};

export function VerifyIdentityScreen() {
  const { name } = useAccount();
  const { identityDocumentLabels } = useReferenceData().moderation;
  const documentOptions = Object.entries(identityDocumentLabels).map(([value, label]) => ({ value, label }));
  return (
    <VerificationFlow
      profileId={null}
      texts={TEXTS}
      schema={identityVerificationSchema}
      defaultValues={{ documentType: '', documentPhotos: [], selfiePhotos: [] }}
      fieldNames={{ documentUploadId: 'documentPhotos', selfieUploadId: 'selfiePhotos' }}
    >
      <ChipField name="documentType" label="Type of ID" options={documentOptions} />
      <PhotoField
        name="documentPhotos"
        label="Photo of your ID"
        hint={`It must show your face and the name ${name}. You can cover the ID number.`}
        purpose="verification"
        maxCount={1}
      />
      <PhotoField
        name="selfiePhotos"
        label="Selfie"
        hint="Face the camera in good light, without sunglasses."
        purpose="verification"
        maxCount={1}
        cameraType="front"
      />
    </VerificationFlow>
  );
}
