/** "1 slot" or "1,200 slots". Hermes has no Intl.PluralRules. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
