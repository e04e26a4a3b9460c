import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Timer from 'lucide-react-native/icons/timer';

import { showErrorToast, useAccount, useReferenceData } from '../../../api';
import { Banner } from '../../../components/ui';
import { formatCount } from '../../../utils/formatCount';
import { TASK_ERROR_MESSAGES } from '../errorMessages';
import { PLATFORMS } from '../platforms';
import { useReleaseMutation } from '../queries';
import { describeSubmissionStatus } from '../submissionStatus';
import { useRemainingMinutes } from '../useRemainingMinutes';

function SubmissionNotice({ task: { submission, refusal } }) {
  const navigation = useNavigation();
  const statusMessage = refusal ? TASK_ERROR_MESSAGES[refusal] : 'Your proof was rejected. You can submit once more.';
  const isRejected = submission.status === 'rejected';
  return (
    <Banner
      tint={describeSubmissionStatus(submission).tint}
      title={isRejected ? statusMessage : null}
      message={isRejected ? `Reason: ${submission.rejectReason}` : statusMessage}
      action={{
        label: 'Details',
        onPress: () => navigation.navigate('SubmissionDetail', { submissionId: submission.id }),
      }}
    />
  );
}

function ReservationNotice({ task }) {
  const releaseMutation = useReleaseMutation(task.id);
  const remainingMinutes = useRemainingMinutes(task.reservedUntil);
  if (remainingMinutes === 0) {
    return (
      <Banner tint="neutral" icon={Timer} message="Your saved slot ran out. You can still submit while one is free." />
    );
  }

  function releaseSlot() {
    releaseMutation.mutate(undefined, {
      onError: (error) => showErrorToast(error, TASK_ERROR_MESSAGES),
    });
  }

  return (
    <Banner
      tint="amber"
      icon={Timer}
      message={`Your slot is saved for ${formatCount(remainingMinutes, 'minute')}.`}
      action={{ label: 'Release', onPress: releaseSlot }}
    />
  );
}

function InvitationNotice() {
  const navigation = useNavigation();
  const { isMember } = useAccount();
  const { reservationMinutes } = useReferenceData().campaigns;
  if (isMember) {
    return <Banner tint="green" icon={Timer} message={`Tap Open to save a slot for ${reservationMinutes} minutes.`} />;
  }
  return (
    <Banner
      tint="amber"
      message="Only members are paid for tasks. Join before you start."
      action={{ label: 'Join', onPress: () => navigation.navigate('Membership') }}
    />
  );
}

/** Where the viewer stands with a task, and what they should know before their first one. */
export function TaskNotices({ task }) {
  const { submission, refusal, reservedUntil, isFirstTask } = task;
  return (
    <>
      {submission && <SubmissionNotice task={task} />}
      {reservedUntil && <ReservationNotice task={task} />}
      {refusal && !submission && <Banner tint="neutral" message={TASK_ERROR_MESSAGES[refusal]} />}
      {!refusal && !submission && !reservedUntil && <InvitationNotice />}
      {isFirstTask && !refusal && (
        <Banner
          icon={ShieldAlert}
          title="Before your first task"
          message={`${PLATFORMS[task.platform].name} and other social platforms restrict paid engagement, and may limit or close your account for it.`}
        />
      )}
    </>
  );
}
