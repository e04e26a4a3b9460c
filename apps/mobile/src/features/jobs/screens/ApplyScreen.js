import { formatPhoneNumber } from '@ojaiki/shared';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';

import { useAccount, useReferenceData } from '../../../api';
import { FormScreen, PhoneField, TextField, useAppForm } from '../../../components/forms';
import { Card, MessageState, ScrollScreen } from '../../../components/ui';
import { openTab } from '../../../utils/openTab';
import { usePushPermissionPrompt } from '../../notifications';
import { useDocumentUpload } from '../../uploads';
import { useApplyMutation } from '../applicationQueries';
import { CvField } from '../components/CvField';
import { JobHeading } from '../components/JobCard';
import { JOB_ERROR_MESSAGES } from '../errorMessages';
import { buildApplicationSchema } from '../formSchemas';
import { useJobQuery } from '../queries';

export function ApplyScreen({ navigation, route }) {
  const [isSent, setIsSent] = useState(false);
  if (!isSent) return <ApplicationForm jobId={route.params.jobId} onSent={() => setIsSent(true)} />;
  return (
    <ScrollScreen title="Apply">
      <MessageState
        icon={Send}
        title="Application sent"
        message="We’ll tell you when they reply. Never pay anyone to get a job."
        action={{ label: 'See my applications', onPress: () => navigation.replace('MyApplications') }}
        secondaryAction={{ label: 'Find more jobs', onPress: () => openTab(navigation, 'Jobs') }}
      />
    </ScrollScreen>
  );
}

function ApplicationForm({ jobId, onSent }) {
  const { phoneNumber } = useAccount();
  const limits = useReferenceData().jobs;
  const job = useJobQuery(jobId).data;
  const promptForPush = usePushPermissionPrompt();
  const upload = useDocumentUpload({
    onUploaded: (cv) => {
      form.setValue('cv', cv);
      form.clearErrors('cv');
    },
  });
  const { form, deleteFormDraft } = useAppForm({
    schema: buildApplicationSchema(limits, { isUploading: upload.status === 'uploading' }),
    defaultValues: {
      coverLetter: '',
      cv: null,
      shouldSaveCv: true,
      phoneNumber: phoneNumber ? formatPhoneNumber(phoneNumber) : '',
    },
    draftName: `application:${jobId}`,
  });
  const applyMutation = useApplyMutation(jobId, {
    onCreated: () => {
      deleteFormDraft();
      onSent();
      promptForPush();
    },
  });

  return (
    <FormScreen
      title="Apply"
      form={form}
      submitLabel="Send application"
      onSubmit={applyMutation.mutate}
      mutation={applyMutation}
      errorMessages={JOB_ERROR_MESSAGES}
      fieldNames={{ cvId: 'cv' }}
    >
      {job && (
        <Card>
          <JobHeading job={job} />
        </Card>
      )}
      <TextField
        name="coverLetter"
        label="Cover letter"
        placeholder="Say why you suit this work, and when you can start."
        hint="Saved on this phone as you type."
        multiline
        characterLimit={limits.maxCoverLetterLength}
      />
      <CvField upload={upload} />
      <PhoneField
        name="phoneNumber"
        label="Phone or WhatsApp number"
        isOptional
        hint="Shared with this employer, so that they can reach you."
      />
    </FormScreen>
  );
}
