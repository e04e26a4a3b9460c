import { z } from 'zod/v3';

import { buildTextSchema } from '../../components/forms';
import { buildPhotosSchema } from '../uploads';

export function buildProofSchema(limits) {
  return z.object({
    photos: buildPhotosSchema({ requiredMessage: 'Add a screenshot that shows the task done.' }),
    handle: buildTextSchema({ maxLength: limits.maxHandleLength }),
    proofText: buildTextSchema({ maxLength: limits.maxNoteLength }),
  });
}

export function buildDisputeSchema(limits) {
  return z.object({
    note: buildTextSchema({ maxLength: limits.maxNoteLength, requiredMessage: 'Tell us why your proof is right.' }),
  });
}
