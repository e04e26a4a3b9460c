import { parseSkills } from '@ojaiki/shared/skills';
import { z } from 'zod/v3';

import {
  buildAmountSchema,
  buildParsedSchema,
  buildPhoneNumberSchema,
  buildTextSchema,
  toAmountText,
} from '../../components/forms';
import { JOB_ERROR_MESSAGES } from './errorMessages';
import { getOptionLabel, listCategoryOptions } from './labels';

const optionalAmountSchema = buildAmountSchema({ isOptional: true });

function buildRangeCheck(minName, maxName) {
  return [
    (values) => !(values[minName] && values[maxName] && values[minName] > values[maxName]),
    { path: [maxName], message: JOB_ERROR_MESSAGES.salary_range_reversed },
  ];
}

export const salaryFilterSchema = z
  .object({ minSalaryKobo: optionalAmountSchema, maxSalaryKobo: optionalAmountSchema })
  .refine(...buildRangeCheck('minSalaryKobo', 'maxSalaryKobo'));

export function buildAlertSchema(limits) {
  return z.object({ query: buildTextSchema({ maxLength: limits.maxQueryLength }), filters: z.any() });
}

export function buildApplicationSchema(limits, { isUploading }) {
  return z
    .object({
      coverLetter: buildTextSchema({
        maxLength: limits.maxCoverLetterLength,
        requiredMessage: 'Write a few lines about why you suit this work.',
      }),
      cv: z
        .any()
        .refine(() => !isUploading, 'Wait for your CV to finish uploading.')
        .refine(Boolean, 'Add your CV to apply.'),
      shouldSaveCv: z.boolean(),
      phoneNumber: buildPhoneNumberSchema({ isOptional: true }),
    })
    .transform(({ cv, ...fields }) => ({ ...fields, cvId: cv.id }));
}

function buildSkillsSchema({ maxSkillCount, maxSkillLength }, { isRequired }) {
  return buildParsedSchema((text) => {
    const skills = parseSkills(text);
    if (isRequired && skills.length === 0) return { message: 'Add at least one skill that this gig needs.' };
    if (skills.length > maxSkillCount) return { message: `Keep the ${maxSkillCount} that matter most.` };
    if (skills.some((skill) => [...skill].length > maxSkillLength)) {
      return { message: `Separate skills with commas, and keep each to ${maxSkillLength} characters.` };
    }
    return { value: skills };
  });
}

function buildBoundedTextSchema({ minLength, maxLength, requiredMessage }) {
  return buildTextSchema({ maxLength, requiredMessage }).pipe(
    z.string().min(minLength, `Write at least ${minLength} characters.`),
  );
}

export function isRemotePost({ kind, type, isRemote }) {
  return isRemote || (kind === 'job' && type === 'remote');
}

const JOB_PAY_FIELDS = {
  type: z.string(),
  salaryMinKobo: optionalAmountSchema,
  salaryMaxKobo: optionalAmountSchema,
  salaryPeriod: z.string(),
};

function buildJobVariantSchema(limits, { kind, isRemote }) {
  const isGig = kind === 'gig';
  return z
    .object({
      title: buildBoundedTextSchema({
        minLength: limits.minTitleLength,
        maxLength: limits.maxTitleLength,
        requiredMessage: 'Give your post a title.',
      }),
      companyName: buildTextSchema({ maxLength: limits.maxCompanyNameLength }),
      // A job's category can remain in the form after a switch to a gig, whose list lacks it.
      category: z
        .string()
        .refine((value) => getOptionLabel(listCategoryOptions(limits.categories, kind), value), 'Choose a category.'),
      description: buildBoundedTextSchema({
        minLength: limits.minDescriptionLength,
        maxLength: limits.maxDescriptionLength,
        requiredMessage: 'Describe the work and who you need.',
      }),
      skills: buildSkillsSchema(limits, { isRequired: isGig }),
      location: z.any().refine((location) => isRemote || location, 'Choose where the work is, or make it remote.'),
      ...(isGig ? { budgetKobo: buildAmountSchema() } : JOB_PAY_FIELDS),
      deadline: z.string().min(1, 'Choose the last day to apply.'),
    })
    .refine(...buildRangeCheck('salaryMinKobo', 'salaryMaxKobo'))
    .transform(({ location, ...fields }) => ({
      type: 'project',
      ...fields,
      kind,
      isRemote,
      ...(!isRemote && location),
    }));
}

/** Produces the request body. The kind and the remote switch decide which fields are checked and sent. */
export function buildJobSchema(limits) {
  return z.any().transform((values, context) => {
    const variant = { kind: values.kind, isRemote: isRemotePost(values) };
    const { data, error } = buildJobVariantSchema(limits, variant).safeParse(values);
    error?.issues.forEach((issue) => context.addIssue(issue));
    return data;
  });
}

/** Returns the form's values for `job`, which may have only some of its fields. */
export function buildJobFormValues(job) {
  return {
    kind: job.kind ?? 'job',
    type: job.kind === 'job' ? job.type : 'full_time',
    title: job.title ?? '',
    companyName: job.companyName ?? '',
    category: job.category ?? '',
    description: job.description ?? '',
    skills: job.skills?.join(', ') ?? '',
    isRemote: job.isRemote ?? false,
    location: job.state ? { state: job.state, city: job.city } : null,
    salaryMinKobo: toAmountText(job.salaryMinKobo),
    salaryMaxKobo: toAmountText(job.salaryMaxKobo),
    salaryPeriod: job.salaryPeriod ?? 'month',
    budgetKobo: toAmountText(job.budgetKobo),
    deadline: job.deadline ?? '',
  };
}
