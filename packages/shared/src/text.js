// Control characters other than tab and newline, zero-width characters and direction marks.
const INVISIBLE_CHARACTERS = /[\x00-\x08\x0b-\x1f\x7f\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/**
 * Returns the NFKC form of `text` without invisible characters or outer whitespace. Use it on text that is parsed or
 * compared, never on a password or on text that is displayed.
 *
 * @param {string} text
 * @returns {string}
 */
export function normalizeText(text) {
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFKC').trim();
}
