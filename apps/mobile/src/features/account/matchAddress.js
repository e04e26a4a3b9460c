/** "Akwa-Ibom State" and "akwa ibom" become equal. */
function foldName(name) {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/ state$/, '')
    .replace(/[^a-z0-9]/g, '');
}

function findByName(entries, text) {
  return text && entries.find(({ name, aliases }) => [name, ...aliases].map(foldName).includes(foldName(text)));
}

/** Returns the `{ state, city }` of a reverse-geocoded `address`, or null if it is in none of `states`. */
export function matchAddress(states, address) {
  const state = findByName(states, address?.region);
  if (!state) return null;
  const listedCity = findByName(state.cities, address.district) || findByName(state.cities, address.city);
  return { state: state.name, city: listedCity?.name ?? address.city ?? null };
}
