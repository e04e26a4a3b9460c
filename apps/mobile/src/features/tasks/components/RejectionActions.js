import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { useIsOnline, useReferenceData } from '../../../api';
import { FormSubmit, TextField, useAppForm } from '../../../components/forms';
import { Button, ConfirmSheet, Row, Sheet } from '../../../components/ui';
import { showToast } from '../../../stores/toast';
import { TASK_ERROR_MESSAGES } from '../errorMessages';
import { buildDisputeSchema } from '../formSchemas';
import { useAcceptRejectionMutation, useDisputeMutation } from '../queries';

function DisputeSheet({ submission, isOpen, onClose }) {
  const limits = useReferenceData().campaigns;
  const disputeMutation = useDisputeMutation(submission.id);
  const { form, deleteFormDraft } = useAppForm({
    schema: buildDisputeSchema(limits),
    defaultValues: { note: '' },
    draftName: `dispute:${submission.id}`,
  });

  function confirmDispute() {
    deleteFormDraft();
    onClose();
    showToast({ message: 'Dispute sent. We’ll tell you what our team decides.' });
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Dispute this rejection"
      subtitle="Our team checks your proof, and pays you if it is right. You can dispute once per task."
      onClose={onClose}
    >
      <FormProvider {...form}>
        <TextField name="note" label="What happened?" multiline characterLimit={limits.maxNoteLength} />
        <FormSubmit
          label="Send dispute"
          mutation={disputeMutation}
          errorMessages={TASK_ERROR_MESSAGES}
          onSubmit={(values) => disputeMutation.mutate(values, { onSuccess: confirmDispute })}
        />
      </FormProvider>
    </Sheet>
  );
}

/** The responses to a rejection that are still open to the earner. */
export function RejectionActions({ submission }) {
  const { id, campaignId, canResubmit, canDispute, canAccept } = submission;
  const navigation = useNavigation();
  const disabled = !useIsOnline();
  const acceptMutation = useAcceptRejectionMutation(id);
  const [sheetName, setSheetName] = useState(null);
  const secondaryProps = { variant: 'secondary', fill: true, disabled };

  function closeSheet() {
    setSheetName(null);
    acceptMutation.reset();
  }

  return (
    <>
      {canResubmit && (
        <Button
          label="Resubmit proof"
          disabled={disabled}
          onPress={() => navigation.navigate('SubmitProof', { campaignId, previousSubmissionId: id })}
        />
      )}
      {canAccept && (
        <Row>
          {canDispute && <Button label="Dispute" {...secondaryProps} onPress={() => setSheetName('dispute')} />}
          <Button label="Accept" {...secondaryProps} onPress={() => setSheetName('accept')} />
        </Row>
      )}
      <DisputeSheet submission={submission} isOpen={sheetName === 'dispute'} onClose={closeSheet} />
      <ConfirmSheet
        isOpen={sheetName === 'accept'}
        title="Accept the rejection?"
        subtitle="You give up your slot, and you can’t dispute this proof afterwards."
        confirmLabel="Accept rejection"
        isDestructive
        mutation={acceptMutation}
        errorMessages={TASK_ERROR_MESSAGES}
        onConfirm={() => acceptMutation.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}
