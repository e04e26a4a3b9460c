import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { useReferenceData } from '../../../api';
import { ChipGroup, Field, FormScreen, TextField, useAppForm, useLeaveOnSuccess } from '../../../components/forms';
import { ConfirmSheet, IconButton, ListRow, RowGroup, Stack, SwitchRow } from '../../../components/ui';
import { usePushPermissionPrompt } from '../../notifications';
import { useDeleteAlertMutation, useSaveAlertMutation } from '../alertQueries';
import { buildFilterRows, FilterSheets } from '../components/FilterSheets';
import { JOB_ERROR_MESSAGES } from '../errorMessages';
import { completeFilterChanges, describeSheetFilters, KIND_FILTER_OPTIONS, pickFilters } from '../filters';
import { buildAlertSchema } from '../formSchemas';

function AlertFilters({ filters, onChange }) {
  const { categories } = useReferenceData().jobs;
  const [openName, setOpenName] = useState(null);
  return (
    <Stack gap="md">
      <ChipGroup options={KIND_FILTER_OPTIONS} value={filters.kind ?? null} onChange={(kind) => onChange({ kind })} />
      <RowGroup>
        {buildFilterRows(describeSheetFilters(filters, categories), setOpenName).map((rowProps) => (
          <ListRow key={rowProps.title} {...rowProps} />
        ))}
        <SwitchRow
          title="Remote only"
          value={Boolean(filters.isRemote)}
          onValueChange={(isRemote) => onChange({ isRemote })}
        />
      </RowGroup>
      <FilterSheets {...{ openName, filters, onChange }} onClose={() => setOpenName(null)} />
    </Stack>
  );
}

function DeleteAlertButton({ mutation }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon={Trash} label="Delete alert" color="danger" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete this alert?"
        subtitle="We’ll stop telling you about jobs that match it."
        confirmLabel="Delete"
        isDestructive
        mutation={mutation}
        onConfirm={() => mutation.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

/** Creates an alert, or edits the `alert` parameter. */
export function EditJobAlertScreen({ route }) {
  const alert = route.params?.alert;
  const promptForPush = usePushPermissionPrompt();
  const saveMutation = useSaveAlertMutation(alert?.id);
  const deleteMutation = useDeleteAlertMutation(alert?.id);
  const { query = '', ...filters } = pickFilters(alert ?? {});
  const { form } = useAppForm({ schema: buildAlertSchema(useReferenceData().jobs), defaultValues: { query, filters } });
  useLeaveOnSuccess(saveMutation, 'Alert saved. We’ll tell you about each new match.');
  useLeaveOnSuccess(deleteMutation, 'Alert deleted.');

  function saveAlert(values) {
    saveMutation.mutate(pickFilters({ ...values.filters, query: values.query }), { onSuccess: () => promptForPush() });
  }

  return (
    <FormScreen
      title={alert ? 'Edit alert' : 'New alert'}
      actions={alert && <DeleteAlertButton mutation={deleteMutation} />}
      form={form}
      submitLabel="Save alert"
      confirmDiscard={!deleteMutation.isPending && !deleteMutation.isSuccess}
      mutation={saveMutation}
      errorMessages={JOB_ERROR_MESSAGES}
      onSubmit={saveAlert}
    >
      <TextField name="query" label="Keywords" isOptional placeholder="Title, skill or company" />
      <Field name="filters" label="Tell me about">
        {({ value, onChange }) => (
          <AlertFilters
            filters={value}
            onChange={(changes) => onChange({ ...value, ...completeFilterChanges(value, changes) })}
          />
        )}
      </Field>
    </FormScreen>
  );
}
