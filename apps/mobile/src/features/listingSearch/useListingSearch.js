import { useState } from 'react';

import { useDebouncedValue } from '../../utils/useDebouncedValue';

const MAX_QUERY_LENGTH = 200;

/** The search text and filters of a list. `params` has only the active ones; `clear` is undefined without any. */
export function useListingSearch() {
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState({});
  const debouncedText = useDebouncedValue(searchText);
  const query = searchText && [...debouncedText.trim()].slice(0, MAX_QUERY_LENGTH).join('');
  const params = Object.fromEntries(Object.entries({ ...filters, query }).filter(([, value]) => value));
  const isActive = Object.keys(params).length > 0;

  function clear() {
    setSearchText('');
    setFilters({});
  }

  return {
    searchText,
    setSearchText,
    params,
    updateFilters: (changes) => setFilters((currentFilters) => ({ ...currentFilters, ...changes })),
    clear: isActive ? clear : undefined,
  };
}
