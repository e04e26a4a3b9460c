import { useNavigation } from '@react-navigation/native';

import { useReferenceData } from '../../../api';
import { FormScreen, TextField, useAppForm } from '../../../components/forms';
import { Banner, Card, hasQueryContent, QueryFallbackScreen, Text } from '../../../components/ui';
import { showToast } from '../../../stores/toast';
import { usePushPermissionPrompt } from '../../notifications';
import { getUploadIds, PhotoField, UPLOAD_ERROR_MESSAGES } from '../../uploads';
import { TaskHeading } from '../components/TaskHeading';
import { TASK_ERROR_MESSAGES } from '../errorMessages';
import { buildProofSchema } from '../formSchemas';
import { PLATFORMS } from '../platforms';
import { useSubmitProofMutation, useTaskQuery } from '../queries';
import { describeProofRequirement } from '../steps';

const TITLE = 'Submit proof';
const ERROR_MESSAGES = { ...UPLOAD_ERROR_MESSAGES, ...TASK_ERROR_MESSAGES };

function ProofForm({ task, previousSubmissionId = 'none' }) {
  const navigation = useNavigation();
  const limits = useReferenceData().campaigns;
  const promptForPush = usePushPermissionPrompt();
  // After a lost response an attempt leaves its draft and idempotency key, which a resubmission must not inherit.
  const draftName = `proof:${task.id}:${previousSubmissionId}`;
  const { form, deleteFormDraft } = useAppForm({
    schema: buildProofSchema(limits),
    defaultValues: { photos: [], handle: task.lastHandle ?? '', proofText: '' },
    draftName,
  });
  const submitMutation = useSubmitProofMutation(task.id, {
    name: draftName,
    onCreated: (submissionId) => {
      deleteFormDraft();
      showToast({ message: 'Proof sent. We’ll tell you when it’s reviewed.' });
      navigation.popTo('SubmissionDetail', { submissionId });
      promptForPush();
    },
  });

  function submitProof({ photos, handle, proofText }) {
    submitMutation.mutate({ imageIds: getUploadIds(photos), handle: handle ?? '', proofText: proofText ?? '' });
  }

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Send proof"
      onSubmit={submitProof}
      mutation={submitMutation}
      errorMessages={ERROR_MESSAGES}
      fieldNames={{ imageIds: 'photos' }}
    >
      <Card>
        <TaskHeading task={task} />
      </Card>
      {task.submission?.status === 'rejected' && (
        <Banner
          tint="amber"
          title="This is your last try"
          message={`Rejected because: ${task.submission.rejectReason}`}
        />
      )}
      <PhotoField
        name="photos"
        label="Screenshot"
        hint={describeProofRequirement(task)}
        purpose="proof"
        maxCount={limits.maxProofImageCount}
      />
      <TextField
        name="handle"
        label={PLATFORMS[task.platform].handleLabel}
        hint="It helps the advertiser find you. We remember it for next time."
        isOptional
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField name="proofText" label="Note" isOptional multiline characterLimit={limits.maxNoteLength} />
      <Text variant="small" color="muted">
        Only you, the advertiser and our team can see your proof.
      </Text>
    </FormScreen>
  );
}

export function SubmitProofScreen({ route }) {
  const { campaignId, previousSubmissionId } = route.params;
  const taskQuery = useTaskQuery(campaignId);
  // The form's default handle is only in the full response.
  const fullTaskQuery = taskQuery.isPlaceholderData ? { ...taskQuery, data: undefined } : taskQuery;
  if (!hasQueryContent(fullTaskQuery)) return <QueryFallbackScreen title={TITLE} query={fullTaskQuery} />;
  return <ProofForm task={taskQuery.data} previousSubmissionId={previousSubmissionId} />;
}
