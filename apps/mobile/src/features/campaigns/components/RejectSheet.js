import { FormProvider, useWatch } from 'react-hook-form';

import { useReferenceData } from '../../../api';
import { ChipGroup, FormSubmit, TextField, useAppForm } from '../../../components/forms';
import { Banner, Sheet } from '../../../components/ui';
import { isOpinionTask } from '../../tasks';
import { CAMPAIGN_ERROR_MESSAGES } from '../errorMessages';
import { buildRejectionSchema } from '../formSchemas';

const PRESET_REASONS = [
  { label: 'Task not done', value: 'The screenshot doesn’t show the task done' },
  { label: 'Wrong page', value: 'The screenshot shows another page or post' },
  { label: 'Can’t find them', value: 'I can’t find your account on my page' },
  { label: 'Unclear', value: 'The screenshot is too unclear to check' },
  { label: 'Reused', value: 'This screenshot has been used before' },
];

export function RejectSheet({ campaign, mutation, onReject, onClose }) {
  const limits = useReferenceData().campaigns;
  const { form } = useAppForm({ schema: buildRejectionSchema(limits), defaultValues: { reason: '' } });
  const reason = useWatch({ control: form.control, name: 'reason' });
  return (
    <Sheet
      isOpen
      title="Why reject this proof?"
      subtitle={`They see your reason, and have ${limits.rejectionHoldHours} hours to respond.`}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <ChipGroup
          options={PRESET_REASONS}
          value={reason}
          onChange={(value) => form.setValue('reason', value, { shouldValidate: true })}
        />
        <TextField name="reason" label="Reason" placeholder="Or write your own" multiline />
        {isOpinionTask(campaign) && (
          <Banner message="An unfavourable opinion isn’t a valid reason, and loses a dispute." />
        )}
        <FormSubmit
          label="Reject proof"
          variant="danger"
          mutation={mutation}
          errorMessages={CAMPAIGN_ERROR_MESSAGES}
          onSubmit={(values) => onReject(values.reason)}
        />
      </FormProvider>
    </Sheet>
  );
}
