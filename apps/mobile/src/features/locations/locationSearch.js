import { normalizeText } from '@ojaiki/shared';

/** @typedef {{ state: string, city: string | null }} Location */

const MAX_MATCH_COUNT = 40;
const MATCH_RANKS = { exact: 0, prefix: 1, combined: 2, none: 3 };

/** "Yaba, Lagos", or one name when there is no city or it is named after its state. */
export function formatLocation({ state, city }) {
  const stateName = state?.replace(' (FCT)', '') ?? '';
  return city && city !== stateName ? `${city}, ${stateName}` : stateName;
}

function splitWords(text) {
  const foldedText = normalizeText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '');
  return (foldedText.toLowerCase().match(/[a-z0-9]+/g) ?? []).filter((word) => !['state', 'nigeria'].includes(word));
}

function getNames({ name, aliases }) {
  return [name, ...aliases];
}

// Names are compared without spaces, so that Portharcourt and Akwa-Ibom match.
function rankMatch(words, names, stateNames = []) {
  const key = words.join('');
  const keys = names.map((name) => splitWords(name).join(''));
  if (keys.includes(key)) return MATCH_RANKS.exact;
  if (keys.some((nameKey) => nameKey.startsWith(key))) return MATCH_RANKS.prefix;
  const knownWords = [...keys, ...splitWords([...names, ...stateNames].join(' '))];
  const isCombined = words.every((word) => knownWords.some((knownWord) => knownWord.startsWith(word)));
  return isCombined ? MATCH_RANKS.combined : MATCH_RANKS.none;
}

function rankLocations(states, text) {
  const words = splitWords(text);
  if (words.length === 0) return [];
  return [
    ...states.map((state) => ({ state: state.name, city: null, rank: rankMatch(words, getNames(state)) })),
    ...states.flatMap((state) =>
      state.cities.map((city) => ({
        state: state.name,
        city: city.name,
        rank: rankMatch(words, getNames(city), getNames(state)),
      })),
    ),
  ];
}

function selectLocations(rankedLocations, ranks) {
  return ranks
    .flatMap((rank) => rankedLocations.filter((location) => location.rank === rank))
    .map(({ state, city }) => ({ state, city }));
}

/**
 * Returns the listed states and cities that match `text`, best first.
 * @returns {Location[]}
 */
export function searchLocations(states, text) {
  const { exact, prefix, combined } = MATCH_RANKS;
  return selectLocations(rankLocations(states, text), [exact, prefix, combined]).slice(0, MAX_MATCH_COUNT);
}

/**
 * Returns the listed state or city that has `text` as its name or alias.
 * @returns {Location | undefined}
 */
export function findLocation(states, text) {
  return selectLocations(rankLocations(states, text), [MATCH_RANKS.exact])[0];
}

/** Capitalises an unlisted town, so that listings and filters that name it are equal. */
export function formatTownName(text) {
  return normalizeText(text)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/(^|[ -])(\S)/g, (_match, separator, letter) => separator + letter.toUpperCase());
}
