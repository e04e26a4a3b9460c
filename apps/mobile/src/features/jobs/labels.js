import { formatCompactNaira, formatNaira } from '@ojaiki/shared';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatDate } from '../../utils/dates';
import { formatLocation } from '../locations';

const CLOSING_SOON_DAYS = 5;
const KILOBYTE = 2 ** 10;
const MEGABYTE = 2 ** 20;

export const JOB_TYPE_OPTIONS = [
  { value: 'full_time', label: 'Full-time' },
  { value: 'part_time', label: 'Part-time' },
  { value: 'contract', label: 'Contract' },
  { value: 'internship', label: 'Internship' },
  { value: 'remote', label: 'Remote' },
];

export const SALARY_PERIOD_OPTIONS = [
  { value: 'month', label: 'Per month', unit: 'a month' },
  { value: 'year', label: 'Per year', unit: 'a year' },
  { value: 'week', label: 'Per week', unit: 'a week' },
  { value: 'day', label: 'Per day', unit: 'a day' },
  { value: 'hour', label: 'Per hour', unit: 'an hour' },
];

export function listCategoryOptions(categories, kind) {
  return categories.filter((category) => kind !== 'gig' || category.isGigCategory);
}

export function getOptionLabel(options, value) {
  return options.find((option) => option.value === value)?.label;
}

export function formatJobType(job) {
  return job.kind === 'gig' ? 'Gig' : getOptionLabel(JOB_TYPE_OPTIONS, job.type);
}

/** Null for "Other", which tells a reader nothing. */
export function formatCategory(job, categories) {
  return job.category === 'other' ? null : getOptionLabel(categories, job.category);
}

export function formatEmployer(job) {
  return job.companyName ?? job.posterName;
}

export function formatWorkplace(job) {
  return [job.isRemote && 'Remote', formatLocation(job)].filter(Boolean).join(' · ');
}

/** "₦450k – ₦600k", "From ₦450k", "Up to ₦600k", one full amount, or null. */
export function formatAmountRange(minKobo, maxKobo) {
  if (!maxKobo) return minKobo ? `From ${formatCompactNaira(minKobo)}` : null;
  if (!minKobo) return `Up to ${formatCompactNaira(maxKobo)}`;
  return minKobo === maxKobo ? formatNaira(minKobo) : `${formatCompactNaira(minKobo)} – ${formatCompactNaira(maxKobo)}`;
}

/** Returns the amount and the words after it. The amount is null when the poster gave none. */
export function describePay(job) {
  if (job.kind === 'gig') return { amount: formatNaira(job.budgetKobo), unit: 'budget' };
  const amount = formatAmountRange(job.salaryMinKobo, job.salaryMaxKobo);
  if (!amount) return { amount, unit: 'Salary not stated' };
  return { amount, unit: SALARY_PERIOD_OPTIONS.find(({ value }) => value === job.salaryPeriod).unit };
}

function countDaysLeft(deadline) {
  return differenceInCalendarDays(parseISO(deadline), new Date());
}

export function isClosingSoon(job) {
  return countDaysLeft(job.deadline) <= CLOSING_SOON_DAYS;
}

/** "Closes today", "Closes Friday", "Closes 25 Jan", or "Closed" for a cached job whose deadline has passed. */
export function formatDeadline(job) {
  const daysLeft = countDaysLeft(job.deadline);
  if (daysLeft < 0) return 'Closed';
  if (daysLeft <= 1) return daysLeft === 0 ? 'Closes today' : 'Closes tomorrow';
  return `Closes ${isClosingSoon(job) ? format(parseISO(job.deadline), 'EEEE') : formatDate(job.deadline)}`;
}

/** "PDF · 240 KB" */
export function describeCv({ contentType, sizeBytes }) {
  const size =
    sizeBytes < MEGABYTE ? `${Math.ceil(sizeBytes / KILOBYTE)} KB` : `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;
  return `${contentType === 'application/pdf' ? 'PDF' : 'DOCX'} · ${size}`;
}
