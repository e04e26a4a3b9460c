import { formatLocation } from '../locations';
import { formatAmountRange, getOptionLabel, JOB_TYPE_OPTIONS } from './labels';

const FILTER_NAMES = [
  'query',
  'kind',
  'type',
  'isRemote',
  'category',
  'state',
  'city',
  'minSalaryKobo',
  'maxSalaryKobo',
];

export const KIND_FILTER_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'job', label: 'Jobs' },
  { value: 'gig', label: 'Gigs' },
];

/** Returns the filters of `source` that are set. */
export function pickFilters(source) {
  return Object.fromEntries(FILTER_NAMES.filter((name) => source[name]).map((name) => [name, source[name]]));
}

/** Returns `changes` with the filters that they clear: a gig has no job type, so choosing either clears the other. */
export function completeFilterChanges(filters, changes) {
  return {
    ...changes,
    ...(changes.kind === 'gig' && { type: null }),
    ...(changes.type && filters.kind === 'gig' && { kind: null }),
  };
}

/** Describes each filter that has its own sheet. `label` is empty when it is not set, and `reset` clears it. */
export function describeSheetFilters(filters, categories) {
  return [
    {
      name: 'category',
      title: 'Category',
      label: getOptionLabel(categories, filters.category),
      reset: { category: null },
    },
    { name: 'location', title: 'Location', label: formatLocation(filters), reset: { state: null, city: null } },
    { name: 'type', title: 'Job type', label: getOptionLabel(JOB_TYPE_OPTIONS, filters.type), reset: { type: null } },
    {
      name: 'salary',
      title: 'Salary',
      label: formatAmountRange(filters.minSalaryKobo, filters.maxSalaryKobo),
      reset: { minSalaryKobo: null, maxSalaryKobo: null },
    },
  ];
}

/** Returns a title and a subtitle, such as "Design" and "Gigs · Remote". */
export function describeAlert(alert, categories) {
  const [category, ...otherLabels] = describeSheetFilters(alert, categories).map(({ label }) => label);
  const subjects = [alert.query && `“${alert.query}”`, category].filter(Boolean);
  const kind = alert.kind ? getOptionLabel(KIND_FILTER_OPTIONS, alert.kind) : 'Jobs and gigs';
  return {
    title: subjects.join(' in ') || 'Any kind of work',
    subtitle: [kind, alert.isRemote && 'Remote', ...otherLabels].filter(Boolean).join(' · '),
  };
}
