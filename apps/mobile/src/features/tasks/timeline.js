import { formatNaira } from '@ojaiki/shared';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';

import { formatDateTime } from '../../utils/dates';

const DECISION_TITLES = { upheld: 'You won your dispute', dismissed: 'Our team agreed with the rejection' };

function listAttemptEvents(attempt, dispute, reward) {
  return [
    {
      icon: Send,
      tint: 'neutral',
      title: attempt.attempt === 1 ? 'Proof sent' : 'Proof sent again',
      time: attempt.createdAt,
      detail: [attempt.handle, attempt.proofText].filter(Boolean).join('\n'),
      photos: attempt.photos,
    },
    {
      icon: X,
      tint: 'rose',
      title: 'Rejected by the advertiser',
      time: attempt.rejectedAt,
      detail: attempt.rejectReason,
    },
    { icon: Scale, tint: 'blue', title: 'You disputed it', time: dispute?.createdAt, detail: dispute?.note },
    {
      icon: Scale,
      tint: dispute?.status === 'upheld' ? 'green' : 'rose',
      title: DECISION_TITLES[dispute?.status],
      time: dispute?.decidedAt,
      detail: dispute?.decisionReason,
    },
    {
      icon: Check,
      tint: 'green',
      title: attempt.isAutoApproved ? 'Approved automatically' : 'Approved',
      time: attempt.approvedAt,
      detail: `${reward} was paid into your wallet.`,
    },
  ].filter((event) => event.time);
}

function findUpcomingEvent({ slotStatus, expiresAt, canAccept }, reward) {
  if (slotStatus === 'pending') {
    const detail = `If it isn’t reviewed by ${formatDateTime(expiresAt)}, you get ${reward} automatically.`;
    return { title: 'Waiting for the advertiser', detail };
  }
  if (slotStatus === 'disputed') {
    return { title: 'Waiting for our team', detail: `We keep your slot and the ${reward} until we decide.` };
  }
  return canAccept && { title: 'Your turn', detail: `We keep your slot until ${formatDateTime(expiresAt)}.` };
}

/** The events of a submission in order, ending with the one that it waits for. */
export function listTimelineEvents(submission) {
  const { attempts, dispute } = submission;
  const reward = formatNaira(submission.rewardKobo);
  const pastEvents = attempts.flatMap((attempt) =>
    listAttemptEvents(attempt, dispute?.submissionId === attempt.id ? dispute : null, reward),
  );
  const upcomingEvent = findUpcomingEvent(submission, reward);
  return upcomingEvent ? [...pastEvents, { icon: Clock, tint: 'amber', ...upcomingEvent }] : pastEvents;
}
