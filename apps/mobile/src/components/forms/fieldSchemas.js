import {
  AMOUNT_ERROR_MESSAGES,
  formatNaira,
  normalizePhoneNumber,
  normalizeText,
  parseNairaAmount,
  PHONE_NUMBER_ERROR_MESSAGES,
} from '@ojaiki/shared';
import { z } from 'zod/v3';

const EMAIL_MESSAGE = 'Enter an email address like ada@example.com.';

/** Builds the schema of a field whose text `parse` turns into `{ value }` or `{ message }`. Empty is null if optional. */
export function buildParsedSchema(parse, { isOptional = false } = {}) {
  return z.string().transform((text, context) => {
    if (isOptional && normalizeText(text) === '') return null;
    const { value, message } = parse(text);
    if (!message) return value;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/** Trimmed text of at most `maxLength` characters. It is optional unless `requiredMessage` is given. */
export function buildTextSchema({ maxLength, requiredMessage }) {
  return buildParsedSchema(
    (text) => {
      if (normalizeText(text) === '') return { message: requiredMessage };
      const excessCount = [...text.trim()].length - maxLength;
      if (excessCount <= 0) return { value: text.trim() };
      return { message: `Keep this to ${maxLength.toLocaleString('en-US')} characters. It is ${excessCount} over.` };
    },
    { isOptional: !requiredMessage },
  );
}

/** Produces integer kobo. */
export function buildAmountSchema(options) {
  return buildParsedSchema((text) => {
    const { amountKobo, error } = parseNairaAmount(text);
    return { value: amountKobo, message: AMOUNT_ERROR_MESSAGES[error] };
  }, options);
}

/** The text with which an AmountField starts for `amountKobo`, which may be null. */
export function toAmountText(amountKobo) {
  return amountKobo ? formatNaira(amountKobo).replace('₦', '') : '';
}

/** Produces an E.164 number. */
export function buildPhoneNumberSchema(options) {
  return buildParsedSchema((text) => {
    const { phoneNumber, error } = normalizePhoneNumber(text);
    return { value: phoneNumber, message: PHONE_NUMBER_ERROR_MESSAGES[error] };
  }, options);
}

export function buildEmailSchema(options) {
  return buildParsedSchema((text) => {
    const email = normalizeText(text).toLowerCase();
    return z.string().email().safeParse(email).success ? { value: email } : { message: EMAIL_MESSAGE };
  }, options);
}

export const emailedCodeSchema = buildParsedSchema((text) => {
  const code = normalizeText(text).replace(/[\s-]/g, '');
  return /^\d{6}$/.test(code) ? { value: code } : { message: 'Enter the 6 digits from the email.' };
});
