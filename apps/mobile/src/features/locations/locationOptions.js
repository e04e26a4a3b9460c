import { findLocation, formatLocation, formatTownName, searchLocations } from './locationSearch';

// An option's value is `{ location }` to finish, or `{ nextStep }` to choose the missing state or town.

function buildOption(location) {
  if (location.city) return { label: `${location.city}, ${location.state}`, value: { location } };
  return { label: location.state, value: { nextStep: { state: location.state } } };
}

function parseTownName(text, maxCityLength) {
  const town = formatTownName(text);
  return /[a-z]/i.test(town) && town.length <= maxCityLength ? town : null;
}

/** The first step: every state, or the states and towns that match `text`. */
export function listCountryOptions({ states, maxCityLength }, text, { clearLabel }) {
  if (!text.trim()) {
    const stateOptions = states.map((state) => buildOption({ state: state.name, city: null }));
    return clearLabel ? [{ label: clearLabel, value: { location: null } }, ...stateOptions] : stateOptions;
  }
  const matches = searchLocations(states, text);
  if (matches.length > 0) return matches.map(buildOption);

  const [townText, stateText = ''] = text.split(',');
  const city = parseTownName(townText, maxCityLength);
  const state = findLocation(states, stateText)?.state;
  if (!city) return [];
  return [state ? buildOption({ state, city }) : { label: `Use “${city}”`, value: { nextStep: { city } } }];
}

/** The towns of `state`, and the typed town if it is not one of them. */
export function listTownOptions({ states, maxCityLength }, text, { state, isCityRequired }) {
  const listedState = states.find(({ name }) => name === state);
  const buildTownOption = (city, label = city) => ({ label, value: { location: { state, city } } });
  if (!text.trim()) {
    const townOptions = listedState.cities.map((city) => buildTownOption(city.name));
    return isCityRequired
      ? townOptions
      : [buildTownOption(null, `All of ${formatLocation({ state })}`), ...townOptions];
  }
  const matches = searchLocations([listedState], text).filter((location) => location.city);
  const townOptions = matches.map((location) => buildTownOption(location.city));
  const typedTown = findLocation([listedState], text) ? null : parseTownName(text, maxCityLength);
  return typedTown ? [...townOptions, buildTownOption(typedTown, `Use “${typedTown}”`)] : townOptions;
}

/** The states in which the unlisted town `city` may be. */
export function listStateOptions({ states }, text, { city }) {
  const stateNames = text.trim()
    ? searchLocations(states, text).flatMap((location) => (location.city ? [] : [location.state]))
    : states.map((state) => state.name);
  return stateNames.map((state) => ({ label: state, value: { location: { state, city } } }));
}
