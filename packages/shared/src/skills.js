import { normalizeText } from './text.js';

// A slash is not a separator, because it is part of skills such as UI/UX.
const SKILL_SEPARATOR = /[,;|•·\n]/;
const LIST_PUNCTUATION = /^[-*–\s]+|^#(?=\w)|^and\s+|[.\s]+$/gi;

/**
 * Splits typed or pasted text into skills. Of skills that differ only in case, the first is kept as typed.
 *
 * @param {string} text
 * @returns {string[]}
 */
export function parseSkills(text) {
  const skills = normalizeText(text)
    .split(SKILL_SEPARATOR)
    .map((skill) => skill.trim().replace(LIST_PUNCTUATION, '').replace(/\s+/g, ' '))
    .filter(Boolean);
  const keys = skills.map((skill) => skill.toLowerCase());
  return skills.filter((_skill, index) => keys.indexOf(keys[index]) === index);
}
