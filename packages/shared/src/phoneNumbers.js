import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { normalizeText } from './text.js';

const COUNTRY = 'NG';
const COUNTRY_CALLING_CODE = '234';
// Mobile and fixed lines have 10 digits after the leading 0. The metadata also admits longer service numbers.
const NATIONAL_DIGIT_COUNT = 10;

export const PHONE_NUMBER_ERROR_MESSAGES = {
  required: 'Enter a phone number.',
  invalid_phone_number: 'Enter a Nigerian number, like 0803 000 0001.',
  phone_number_too_short: 'That number is too short. It should have 11 digits, like 0803 000 0001.',
  phone_number_too_long: 'That number is too long. It should have 11 digits, like 0803 000 0001.',
  multiple_phone_numbers: 'Enter just one number.',
  foreign_phone_number: 'Enter a Nigerian number. Numbers from other countries are not supported.',
};

/**
 * Converts a Nigerian number, as typed or pasted, to E.164.
 *
 * @param {string} text
 * @returns {{ phoneNumber: string } | { error: keyof typeof PHONE_NUMBER_ERROR_MESSAGES }}
 */
export function normalizePhoneNumber(text) {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return { error: 'required' };
  if (normalizedText.replace(/\D/g, '').length >= 2 * NATIONAL_DIGIT_COUNT) return { error: 'multiple_phone_numbers' };

  // The metadata knows only 009 as Nigeria's international prefix, but contacts saved abroad start with 00.
  const parsedNumber = parsePhoneNumberFromString(normalizedText.replace(/^00(?:9(?=234))?/, '+'), COUNTRY);
  if (!parsedNumber || parsedNumber.ext) return { error: 'invalid_phone_number' };
  if (parsedNumber.countryCallingCode !== COUNTRY_CALLING_CODE) return { error: 'foreign_phone_number' };

  // The parser keeps the leading 0 of a number that would be too short without it.
  const digitCount = parsedNumber.nationalNumber.replace(/^0/, '').length;
  if (digitCount < NATIONAL_DIGIT_COUNT) return { error: 'phone_number_too_short' };
  if (digitCount > NATIONAL_DIGIT_COUNT) return { error: 'phone_number_too_long' };
  return parsedNumber.isValid() ? { phoneNumber: parsedNumber.number } : { error: 'invalid_phone_number' };
}

/**
 * Formats "+2348030000001" as "0803 000 0001".
 *
 * @param {string} phoneNumber A number in E.164 form.
 */
export function formatPhoneNumber(phoneNumber) {
  return parsePhoneNumberFromString(phoneNumber).formatNational();
}
