import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';

import { ConfirmSheet, ScrollScreen } from '../ui';
import { FormSubmit } from './FormSubmit';

/**
 * A form with its submit button pinned below it. Other props go to FormSubmit. `confirmDiscard` asks before the user
 * leaves with changes, for a form that has no draft.
 */
export function FormScreen({
  title,
  actions,
  form,
  submitLabel,
  footerNote,
  confirmDiscard,
  children,
  ...submitProps
}) {
  const footer = (
    <>
      {footerNote}
      <FormSubmit label={submitLabel} {...submitProps} />
    </>
  );
  return (
    <FormProvider {...form}>
      <ScrollScreen title={title} actions={actions} footer={footer}>
        {children}
      </ScrollScreen>
      {confirmDiscard && <DiscardConfirmation mutation={submitProps.mutation} />}
    </FormProvider>
  );
}

function DiscardConfirmation({ mutation }) {
  const navigation = useNavigation();
  const { isDirty } = useFormState();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isDirty && !mutation.isPending && !mutation.isSuccess, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title="Discard your changes?"
      subtitle="They haven’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
