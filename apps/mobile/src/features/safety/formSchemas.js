import { z } from 'zod/v3';

import { buildTextSchema } from '../../components/forms';
import { buildPhotosSchema, getUploadIds } from '../uploads';

export const identityVerificationSchema = z
  .object({
    documentType: z.string().min(1, 'Choose the ID you’re using.'),
    documentPhotos: buildPhotosSchema({ requiredMessage: 'Add a photo of your ID.' }),
    selfiePhotos: buildPhotosSchema({ requiredMessage: 'Add a selfie.' }),
  })
  .transform(({ documentType, documentPhotos, selfiePhotos }) => ({
    documentType,
    documentUploadId: documentPhotos[0].uploadId,
    selfieUploadId: selfiePhotos[0].uploadId,
  }));

export function buildListingVerificationSchema({ maxVerificationNoteLength }) {
  return z
    .object({ photos: buildPhotosSchema(), note: buildTextSchema({ maxLength: maxVerificationNoteLength }) })
    .transform(({ photos, note }) => ({ uploadIds: getUploadIds(photos), note: note ?? '' }));
}
