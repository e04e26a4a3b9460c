import { addDays } from 'date-fns/addDays';
import { useWatch } from 'react-hook-form';

import { useReferenceData } from '../../../api';
import {
  AmountField,
  CheckboxField,
  ChipField,
  DateField,
  OptionField,
  RadioField,
  TextField,
} from '../../../components/forms';
import { Section, Stack } from '../../../components/ui';
import { spacing } from '../../../theme';
import { LocationField } from '../../locations';
import { isRemotePost } from '../formSchemas';
import { JOB_TYPE_OPTIONS, listCategoryOptions, SALARY_PERIOD_OPTIONS } from '../labels';
import { AmountRangeFields } from './SalarySheet';

const SUGGESTED_DEADLINE_DAYS = 14;
const KIND_OPTIONS = [
  { value: 'job', label: 'Job' },
  { value: 'gig', label: 'Freelance gig' },
];

function FieldSection({ title, children }) {
  return (
    <Stack style={{ marginTop: spacing.sm }}>
      <Section title={title}>
        <Stack gap="lg">{children}</Stack>
      </Section>
    </Stack>
  );
}

export function JobFields() {
  const limits = useReferenceData().jobs;
  const [kind, type, isRemote] = useWatch({ name: ['kind', 'type', 'isRemote'] });
  const isGig = kind === 'gig';
  const today = new Date();
  return (
    <>
      <RadioField name="kind" label="What are you posting?" options={KIND_OPTIONS} />
      <TextField name="title" label="Title" placeholder={isGig ? 'Logo for a new bakery' : 'Accounts Officer'} />
      <TextField name="companyName" label="Company name" isOptional autoCapitalize="words" />
      <OptionField name="category" label="Category" options={listCategoryOptions(limits.categories, kind)} />
      {!isGig && <ChipField name="type" label="Job type" options={JOB_TYPE_OPTIONS} />}
      <TextField
        name="description"
        label="Description"
        placeholder="What will they do, and what should they bring?"
        hint="Never ask applicants for a fee."
        multiline
        characterLimit={limits.maxDescriptionLength}
      />
      <TextField
        name="skills"
        label="Skills"
        isOptional={!isGig}
        placeholder={isGig ? 'Branding, Illustrator' : 'Excel, Bookkeeping'}
        hint="Separate skills with commas."
      />
      <FieldSection title="Pay">
        {isGig ? (
          <AmountField name="budgetKobo" label="Budget" />
        ) : (
          <>
            <AmountRangeFields
              minName="salaryMinKobo"
              maxName="salaryMaxKobo"
              minLabel="Salary from"
              maxLabel="Salary up to"
            />
            <OptionField
              name="salaryPeriod"
              label="Salary period"
              hint="You may leave the salary out, but salary searches then skip your post."
              options={SALARY_PERIOD_OPTIONS}
            />
          </>
        )}
      </FieldSection>
      <FieldSection title="Where and when">
        {(isGig || type !== 'remote') && <CheckboxField name="isRemote" label="Remote: it can be done from anywhere" />}
        {!isRemotePost({ kind, type, isRemote }) && <LocationField name="location" label="Location" />}
        <DateField
          name="deadline"
          label="Last day to apply"
          initialDate={addDays(today, SUGGESTED_DEADLINE_DAYS)}
          minimumDate={today}
          maximumDate={addDays(today, limits.maxDeadlineDays)}
        />
      </FieldSection>
    </>
  );
}
