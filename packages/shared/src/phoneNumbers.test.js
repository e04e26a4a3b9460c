import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatPhoneNumber, normalizePhoneNumber, PHONE_NUMBER_ERROR_MESSAGES } from './phoneNumbers.js';

const VALID_INPUTS = [
  '08030000001',
  '0803 000 0001',
  '0803-000-0001',
  '0803.000.0001',
  '(0803) 000 0001',
  '8030000001',
  '2348030000001',
  '23408030000001',
  '+234 803 000 0001',
  '+234 (0) 803 000 0001',
  '+23408030000001',
  '002348030000001',
  '0092348030000001',
  '\u202a+234 803 000 0001\u202c',
  '\u202a002348030000001\u202c',
  '＋２３４８０３０００００01',
  'Tel: 0803 000 0001',
];

const INPUTS_BY_ERROR = {
  required: ['', ' \u202a\u202c '],
  multiple_phone_numbers: ['08030000001, 08030000002', '08030000001/08030000002', '8030000001 or 8030000002'],
  phone_number_too_short: ['0803000000', '+234803000000', '0803'],
  phone_number_too_long: ['080300000012', '+23480300000012'],
  foreign_phone_number: ['+44 7700 900123', '00447700900123', '+1 202 555 0100'],
  invalid_phone_number: ['call me', '01234567890', '08030000001 ext 2'],
};

for (const input of VALID_INPUTS) {
  test(`normalizePhoneNumber converts "${input}" to E.164`, () => {
    assert.deepEqual(normalizePhoneNumber(input), { phoneNumber: '+2348030000001' });
  });
}

for (const [error, inputs] of Object.entries(INPUTS_BY_ERROR)) {
  for (const input of inputs) {
    test(`normalizePhoneNumber refuses "${input}" with ${error}`, () => {
      assert.deepEqual(normalizePhoneNumber(input), { error });
    });
  }
}

test('every phone number error has a message', () => {
  assert.deepEqual(Object.keys(PHONE_NUMBER_ERROR_MESSAGES).sort(), Object.keys(INPUTS_BY_ERROR).sort());
});

test('formatPhoneNumber returns the national form', () => {
  assert.equal(formatPhoneNumber('+2348030000001'), '0803 000 0001');
});
