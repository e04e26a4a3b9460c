import { findDestinationBankName, parseAccountNumber, searchBanks } from './banks';

const BANKS = [
  { name: 'OPay', registeredName: 'OPay Digital Services Limited (OPay)', acceptsPhoneNumber: true },
  { name: 'Moniepoint', registeredName: 'Moniepoint MFB' },
  { name: 'GTBank', registeredName: 'Guaranty Trust Bank' },
  { name: 'First Bank', registeredName: 'First Bank of Nigeria' },
  { name: 'FCMB', registeredName: 'First City Monument Bank' },
  { name: 'Bauchi CFA Microfinance Bank', registeredName: 'Bauchi CFA Microfinance Bank' },
  { name: 'Nsuk Dubai MFB', registeredName: 'Nsuk Dubai MFB' },
  { name: 'UBA', registeredName: 'United Bank For Africa' },
];
const [OPAY, , GTBANK] = BANKS;

test.each([
  ['gtb', 'GTBank'],
  ['GT bank', 'GTBank'],
  ['guaranty', 'GTBank'],
  ['uba', 'UBA'],
  ['fcmb', 'FCMB'],
  ['fbn', 'First Bank'],
  ['firstbank', 'First Bank'],
  ['o pay', 'OPay'],
  ['monie point', 'Moniepoint'],
])('a search for "%s" puts %s first', (text, expectedName) => {
  expect(searchBanks(BANKS, text)[0].name).toBe(expectedName);
});

test('a search for punctuation alone lists every bank in order', () => {
  expect(searchBanks(BANKS, '(')).toEqual(BANKS);
});

test.each([
  ['0000000017', GTBANK, '0000000017'],
  ['000 000 0017', GTBANK, '0000000017'],
  ['\u202a000-000-0017\u202c', GTBANK, '0000000017'],
  ['08030000001', OPAY, '8030000001'],
  ['+234 (0) 803 000 0001', OPAY, '8030000001'],
  ['8030000001', OPAY, '8030000001'],
])('reads the account number "%s"', (text, bank, expectedValue) => {
  expect(parseAccountNumber(text, { bank, length: 10 })).toEqual({ value: expectedValue });
});

test.each([
  ['', 'Enter the account number.'],
  ['000000017', 'An account number has 10 digits. This one has 9.'],
  ['08030000001', 'An account number has 10 digits. This one has 11.'],
  ['5399 0000 0000 0001', 'That looks like a card number. Enter the 10-digit account number.'],
  ['00000000l7', 'Use only the digits of the account number.'],
])('refuses the GTBank account number "%s"', (text, expectedMessage) => {
  expect(parseAccountNumber(text, { bank: GTBANK, length: 10 })).toEqual({ message: expectedMessage });
});

describe('findDestinationBankName', () => {
  const buildWithdrawal = (bankName, status = 'pending') => ({
    type: 'withdrawal',
    status,
    amountKobo: -100_000,
    description: `${bankName} ···· 0017`,
  });

  test.each([
    ['one bank', [buildWithdrawal('GTBank'), buildWithdrawal('GTBank'), buildWithdrawal('OPay', 'success')], 'GTBank'],
    ['two banks', [buildWithdrawal('GTBank'), buildWithdrawal('OPay')], null],
    ['a withdrawal beyond the loaded page', [buildWithdrawal('GTBank')], null],
  ])('handles %s', (_title, transactions, expectedName) => {
    expect(findDestinationBankName(transactions, 200_000)).toBe(expectedName);
  });
});
