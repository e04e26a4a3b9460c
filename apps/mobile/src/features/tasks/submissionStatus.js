import { formatTimeLeft } from './formatTimeLeft';

function isBeforeDeadline({ expiresAt }) {
  return expiresAt !== null && Date.parse(expiresAt) > Date.now();
}

/** The badge of a submission, and what happens next if anything does. */
export function describeSubmissionStatus(submission) {
  const { status, slotStatus, expiresAt } = submission;
  if (status === 'approved') return { label: 'Approved', tint: 'green' };
  if (status === 'pending') {
    const nextStep = isBeforeDeadline(submission) ? `Auto-approves in ${formatTimeLeft(expiresAt)}` : 'Approving now';
    return { label: 'Pending', tint: 'amber', nextStep };
  }
  if (slotStatus === 'disputed') return { label: 'Disputed', tint: 'blue', nextStep: 'With our team' };
  const canRespond = slotStatus === 'rejected' && isBeforeDeadline(submission);
  return { label: 'Rejected', tint: 'rose', nextStep: canRespond ? `${formatTimeLeft(expiresAt)} to respond` : null };
}
