import assert from 'node:assert/strict';
import { test } from 'node:test';

import { AMOUNT_ERROR_MESSAGES, formatCompactNaira, formatNaira, MAX_AMOUNT_KOBO, parseNairaAmount } from './money.js';

const INPUTS_BY_AMOUNT_KOBO = [
  [
    500_000,
    ['5000', '5,000', '5 000', '5000.00', '5000.', '5, 000', '5\u00a0000', ' \u200e5000 ', '５０００', '05000'],
  ],
  [500_000, ['₦5,000', '₦ 5,000.00', 'N5,000', '#5000', 'NGN 5,000', '=N=5,000', '5000 naira', '5000₦']],
  [500_000, ['5k', 'N5K', '5 k', '5 thousand', '5k naira', '5,000 Naira only']],
  [250_000, ['2.5k']],
  [225_000, ['2.25k']],
  [150_000_000, ['1.5m', '1.5 million', '1.5mil', '1,500,000', '1.500m']],
  [2_500_000_000, ['25m']],
  [MAX_AMOUNT_KOBO, ['5bn', '5 billion']],
  [1999, ['19.99']],
  [435, ['4.35']],
  [2050, ['20.5']],
  [50, ['.5', '0.50']],
];

const INPUTS_BY_ERROR = {
  ambiguous_amount: [
    '5.000',
    '5,00',
    '1,5m',
    'N5,000.00k',
    'N500.00k',
    '5000k',
    '1.000.000',
    '50,0000',
    '5 5',
    '0,500',
  ],
  required: ['', '  ', '₦'],
  zero_amount: ['0', '0.00', '0k'],
  negative_amount: ['-500', '₦-500', '−₦500'],
  foreign_currency: ['$50', '50 USD', '£20', '20 euros'],
  invalid_amount: ['1e3', 'abc', '.', 'k', '5kk', '5-10k', '0x10', 'Infinity', '5 constructor'],
  amount_too_large: ['5000000000.01', '6bn', '9'.repeat(400)],
};

for (const [amountKobo, inputs] of INPUTS_BY_AMOUNT_KOBO) {
  for (const input of inputs) {
    test(`parseNairaAmount parses "${input}" as ${amountKobo} kobo`, () => {
      assert.deepEqual(parseNairaAmount(input), { amountKobo });
    });
  }
}

for (const [error, inputs] of Object.entries(INPUTS_BY_ERROR)) {
  for (const input of inputs) {
    test(`parseNairaAmount refuses "${input.slice(0, 20)}" with ${error}`, () => {
      assert.deepEqual(parseNairaAmount(input), { error });
    });
  }
}

test('every amount error has a message', () => {
  assert.deepEqual(Object.keys(AMOUNT_ERROR_MESSAGES).sort(), Object.keys(INPUTS_BY_ERROR).sort());
});

test('parseNairaAmount inverts formatNaira', () => {
  for (let amountKobo = 1; amountKobo <= MAX_AMOUNT_KOBO; amountKobo = Math.ceil(amountKobo * 1.01)) {
    assert.deepEqual(parseNairaAmount(formatNaira(amountKobo)), { amountKobo });
  }
});

for (const [amountKobo, expectedText] of [
  [0, '₦0'],
  [5, '₦0.05'],
  [2050, '₦20.50'],
  [500_000, '₦5,000'],
  [2_500_000_000, '₦25,000,000'],
  [-110_000, '−₦1,100'],
]) {
  test(`formatNaira formats ${amountKobo} kobo as ${expectedText}`, () => {
    assert.equal(formatNaira(amountKobo), expectedText);
  });
}

for (const [amountKobo, expectedText] of [
  [95_000, '₦950'],
  [250_000, '₦2.5k'],
  [45_000_000, '₦450k'],
  [99_999_999, '₦999.99k'],
  [125_000_000, '₦1.25m'],
  [MAX_AMOUNT_KOBO, '₦5bn'],
  [-250_000, '−₦2.5k'],
]) {
  test(`formatCompactNaira formats ${amountKobo} kobo as ${expectedText}`, () => {
    assert.equal(formatCompactNaira(amountKobo), expectedText);
  });
}
