import { normalizeText } from '@ojaiki/shared';

const MAX_BANK_OPTIONS = 60;
const MASKED_DIGITS = ' ···· ';
const PHONE_NUMBER = /^(?:0|\+?2340?)([789]\d{9})$/;

function compactText(text) {
  return normalizeText(text)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

function getInitials(name) {
  return (name.match(/\b(?!for\b|of\b)[a-z]/gi) ?? []).join('');
}

/** Finds banks by any part of a name or by its initials, ignoring spaces. Names that start with `text` come first. */
export function searchBanks(banks, text) {
  const query = compactText(text);
  const matches = banks.filter(({ name, registeredName }) =>
    [name, registeredName, getInitials(registeredName)].some((alias) => compactText(alias).includes(query)),
  );
  const isPrefixMatch = (bank) => compactText(bank.name).startsWith(query);
  // Paystack lists hundreds of banks, and the picker renders every row that it is given.
  return [...matches.filter(isPrefixMatch), ...matches.filter((bank) => !isPrefixMatch(bank))].slice(
    0,
    MAX_BANK_OPTIONS,
  );
}

/** Returns `{ value }` with the account's digits, or `{ message }`. It never pads or cuts a number. */
export function parseAccountNumber(text, { bank, length }) {
  const digits = normalizeText(text).replace(/[\s().-]/g, '');
  if (digits === '') return { message: 'Enter the account number.' };
  const phoneDigits = bank?.acceptsPhoneNumber && digits.match(PHONE_NUMBER)?.[1];
  if (phoneDigits) return { value: phoneDigits };
  if (!/^\d+$/.test(digits)) return { message: 'Use only the digits of the account number.' };
  if (digits.length === 16)
    return { message: `That looks like a card number. Enter the ${length}-digit account number.` };
  if (digits.length !== length) {
    return { message: `An account number has ${length} digits. This one has ${digits.length}.` };
  }
  return { value: digits };
}

export function formatBankAccount({ bankName, accountNumber }) {
  return `${bankName}${MASKED_DIGITS}${accountNumber.slice(-4)}`;
}

/** Returns the bank that all of `heldKobo` is being sent to, or null unless `transactions` show a single one. */
export function findDestinationBankName(transactions, heldKobo) {
  const withdrawals = transactions.filter(({ type, status }) => type === 'withdrawal' && status === 'pending');
  const totalKobo = withdrawals.reduce((sumKobo, { amountKobo }) => sumKobo - amountKobo, 0);
  // The server describes a withdrawal in the format of formatBankAccount.
  const bankNames = [...new Set(withdrawals.map(({ description }) => description.split(MASKED_DIGITS)[0]))];
  return bankNames.length === 1 && totalKobo === heldKobo ? bankNames[0] : null;
}
