import { normalizeText } from '@ojaiki/shared';
import { Search } from 'lucide-react';
import { useSearchParams } from 'react-router';

import { Button, CONTROL_CLASSES } from './ui';

/** Reads and writes the URL's query parameters, so that a filtered list can be reloaded and shared. */
export function useFilters() {
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = Object.fromEntries(searchParams);
  return {
    filters,
    setFilter: (name, value) =>
      setSearchParams(Object.entries({ ...filters, [name]: value }).filter(([, filterValue]) => filterValue)),
    clearFilters: () => setSearchParams({}),
  };
}

export function FilterBar({ children }) {
  return <div className="flex flex-wrap items-center gap-2 border-b border-divider px-5 py-3">{children}</div>;
}

export function SearchFilter({ label }) {
  const { filters, setFilter } = useFilters();
  return (
    <form
      role="search"
      onSubmit={(event) => {
        event.preventDefault();
        setFilter('query', normalizeText(new FormData(event.currentTarget).get('query')));
      }}
      className="relative flex max-w-lg min-w-0 flex-1 basis-64 gap-2"
    >
      <Search size={16} className="pointer-events-none absolute top-3.5 left-3 text-muted" />
      <input
        key={filters.query}
        name="query"
        type="search"
        aria-label={label}
        placeholder={label}
        defaultValue={filters.query}
        className={`min-w-0 flex-1 pl-9 ${CONTROL_CLASSES}`}
      />
      <Button type="submit">Search</Button>
    </form>
  );
}

/** `options` maps each value to its label. `defaultLabel` names the choice that omits the parameter. */
export function SelectFilter({ name, label, defaultLabel, options }) {
  const { filters, setFilter } = useFilters();
  return (
    <select
      aria-label={label}
      value={filters[name] ?? ''}
      onChange={(event) => setFilter(name, event.target.value)}
      className={`cursor-pointer ${CONTROL_CLASSES}`}
    >
      <option value="">{defaultLabel}</option>
      {Object.entries(options).map(([value, optionLabel]) => (
        <option key={value} value={value}>
          {optionLabel}
        </option>
      ))}
    </select>
  );
}
