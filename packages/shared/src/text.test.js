import assert from 'node:assert/strict';
import { test } from 'node:test';

import { normalizeText } from './text.js';

test('normalizeText removes zero-width characters and direction marks', () => {
  assert.equal(normalizeText('\u202aAB\u200b23\u200eCD\u202c'), 'AB23CD');
});

test('normalizeText trims whitespace that an invisible character encloses', () => {
  assert.equal(normalizeText('\ufeff \u00a0ada\n'), 'ada');
});

test('normalizeText converts full-width characters', () => {
  assert.equal(normalizeText('５０００'), '5000');
});

test('normalizeText composes Yoruba letters and keeps their marks', () => {
  assert.equal(normalizeText('O\u0323la\u0301'), 'Ọlá');
});
