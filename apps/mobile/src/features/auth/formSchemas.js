import { z } from 'zod/v3';

import { buildEmailSchema, buildTextSchema, emailedCodeSchema } from '../../components/forms';

// In each builder, `limits` is the `accounts` section of the reference data.

export const passwordSchema = z.string().min(1, 'Enter your password.');

export function buildNameSchema({ minNameLength, maxNameLength }) {
  const requiredMessage = 'Enter your full name.';
  return buildTextSchema({ maxLength: maxNameLength, requiredMessage }).pipe(
    z.string().min(minNameLength, requiredMessage),
  );
}

export function buildNewPasswordSchema({ minPasswordLength, maxPasswordBytes }) {
  return z
    .string()
    .min(minPasswordLength, `Use at least ${minPasswordLength} characters.`)
    .refine(
      (password) => new TextEncoder().encode(password).length <= maxPasswordBytes,
      `Keep it to ${maxPasswordBytes} characters. Accented letters and emoji count as more than one.`,
    );
}

/** Validates the one field that PasswordOrCodeField shows, and the fields in `shape`. */
export function buildPasswordOrCodeSchema(shape = {}) {
  return z
    .discriminatedUnion('method', [
      z.object({ method: z.literal('password'), password: passwordSchema, ...shape }),
      z.object({ method: z.literal('code'), code: emailedCodeSchema, ...shape }),
    ])
    .transform(({ method, ...values }) => values);
}

export function buildRegistrationSchema(limits) {
  return z.object({
    name: buildNameSchema(limits),
    dateOfBirth: z.string().min(1, 'Choose your date of birth.'),
    referralCode: z.string().transform((text) => text.trim() || null),
    hasAcceptedTerms: z.boolean().refine(Boolean, 'Tick the box to continue.'),
  });
}

export function buildSignUpSchema(limits) {
  return buildRegistrationSchema(limits).extend({
    email: buildEmailSchema(),
    password: buildNewPasswordSchema(limits),
  });
}

export const forgotPasswordSchema = z.object({ email: buildEmailSchema() });

export const signInSchema = z.object({ email: buildEmailSchema(), password: passwordSchema });

export function buildResetPasswordSchema(limits) {
  return z.object({ code: emailedCodeSchema, newPassword: buildNewPasswordSchema(limits) });
}
