import { findLocation } from '../locations';

/** Returns the `{ state, city }` of a reverse-geocoded `address`, or null if it is in none of `states`. */
export function matchAddress(states, address) {
  const stateName = findLocation(states, address?.region ?? '')?.state;
  if (!stateName) return null;
  const matchedStates = states.filter(({ name }) => name === stateName);
  const listedCity = [address.district, address.city]
    .map((name) => findLocation(matchedStates, name ?? '')?.city)
    .find(Boolean);
  return { state: stateName, city: listedCity ?? address.city ?? null };
}
