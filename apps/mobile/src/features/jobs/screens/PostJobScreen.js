import { useAccount, useReferenceData } from '../../../api';
import { FormScreen, useAppForm, useLeaveOnSuccess } from '../../../components/forms';
import { showToast } from '../../../stores/toast';
import { usePushPermissionPrompt } from '../../notifications';
import { JobFields } from '../components/JobFields';
import { JOB_ERROR_MESSAGES } from '../errorMessages';
import { buildJobFormValues, buildJobSchema } from '../formSchemas';
import { useCreateJobMutation, useUpdateJobMutation } from '../queries';

function useJobForm(job, draftName) {
  const limits = useReferenceData().jobs;
  return useAppForm({ schema: buildJobSchema(limits), defaultValues: buildJobFormValues(job), draftName });
}

function JobForm(props) {
  return (
    <FormScreen errorMessages={JOB_ERROR_MESSAGES} fieldNames={{ state: 'location', city: 'location' }} {...props}>
      <JobFields />
    </FormScreen>
  );
}

/** `sourceJob` fills the form from a closed job. */
export function PostJobScreen({ navigation, route }) {
  const sourceJob = route.params?.sourceJob;
  const { state, city } = useAccount();
  const promptForPush = usePushPermissionPrompt();
  const draftName = `job:${sourceJob?.id ?? 'new'}`;
  const { form, deleteFormDraft } = useJobForm({ state, city, ...sourceJob, deadline: '' }, draftName);
  const createMutation = useCreateJobMutation({
    name: draftName,
    onCreated: (jobId) => {
      deleteFormDraft();
      showToast({ message: 'Your post is live. We’ll tell you when someone applies.' });
      navigation.replace('JobDetail', { jobId });
      promptForPush();
    },
  });
  return (
    <JobForm
      title="Post a job or gig"
      form={form}
      submitLabel="Publish"
      mutation={createMutation}
      onSubmit={createMutation.mutate}
    />
  );
}

export function EditJobScreen({ route }) {
  const { job } = route.params;
  const { form } = useJobForm(job);
  const updateMutation = useUpdateJobMutation(job.id);
  useLeaveOnSuccess(updateMutation, 'Your changes are live.');
  return (
    <JobForm
      title={`Edit ${job.kind}`}
      form={form}
      submitLabel="Save changes"
      confirmDiscard
      mutation={updateMutation}
      onSubmit={updateMutation.mutate}
    />
  );
}
