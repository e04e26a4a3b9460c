import { z } from 'zod/v3';

import { buildEmailSchema, buildPhoneNumberSchema, emailedCodeSchema } from '../../components/forms';
import { buildNameSchema, buildNewPasswordSchema, buildPasswordOrCodeSchema, passwordSchema } from '../auth';

export function buildProfileSchema(limits) {
  return z
    .object({
      name: buildNameSchema(limits),
      phoneNumber: buildPhoneNumberSchema({ isOptional: true }),
      whatsappNumber: buildPhoneNumberSchema({ isOptional: true }),
      contactEmail: buildEmailSchema({ isOptional: true }),
      location: z.object({ state: z.string(), city: z.string().nullable() }).nullable(),
    })
    .transform(({ location, ...values }) => ({ ...values, state: null, city: null, ...location }));
}

export function buildChangePasswordSchema(limits) {
  return buildPasswordOrCodeSchema({ newPassword: buildNewPasswordSchema(limits) });
}

export const confirmEmailSchema = z.object({ code: emailedCodeSchema });

export const newEmailSchema = z.object({ newEmail: buildEmailSchema(), password: passwordSchema });

export function buildEmailChangeCodesSchema({ isCurrentEmailConfirmed }) {
  return z.object({
    ...(isCurrentEmailConfirmed && { currentEmailCode: emailedCodeSchema }),
    newEmailCode: emailedCodeSchema,
  });
}
