import { Badge, Row, Stack, Text } from '../../../components/ui';
import { formatDay } from '../../../utils/dates';
import { formatCount } from '../../../utils/formatCount';
import { VerifiedIcon } from '../../safety';
import { formatTimeLeft } from '../../tasks';

const DISPUTE_BADGES = {
  open: { label: 'Disputed: with our team', tint: 'blue' },
  upheld: { label: 'Paid after a dispute', tint: 'blue' },
  dismissed: { label: 'Dispute decided for you', tint: 'neutral' },
};

function describeRecord({ approvalCount, decisionCount }) {
  if (decisionCount === 0) return 'New earner';
  return `${approvalCount.toLocaleString('en-US')} of ${formatCount(decisionCount, 'proof')} approved`;
}

function getProofBadge({ status, dispute, autoApprovesAt, isAutoApproved, approvedAt, rejectedAt }) {
  if (dispute) return DISPUTE_BADGES[dispute.status];
  if (status === 'pending') return { label: `Auto-approves in ${formatTimeLeft(autoApprovesAt)}`, tint: 'amber' };
  if (status === 'rejected') return { label: `Rejected · ${formatDay(rejectedAt)}`, tint: 'rose' };
  return { label: `${isAutoApproved ? 'Auto-approved' : 'Approved'} · ${formatDay(approvedAt)}`, tint: 'green' };
}

export function ProofNote({ proof }) {
  return proof.proofText ? <Text variant="small">{`“${proof.proofText}”`}</Text> : null;
}

export function ProofBadges({ proof }) {
  return (
    <Row gap="xs" wrap>
      <Badge {...getProofBadge(proof)} />
      {proof.attempt > 1 && <Badge label="Second try" />}
      {proof.isImageReused && <Badge label="Screenshot used before" tint="rose" />}
      {proof.isHandleReused && <Badge label="Handle used by another member" tint="rose" />}
    </Row>
  );
}

/** Who sent a proof and their record, above `children`. */
export function ProofDetails({ proof, children }) {
  const { earner } = proof;
  return (
    <Stack fill gap="xs">
      <Stack>
        <Row gap="xs">
          <Text weight="semibold" numberOfLines={2} style={{ flexShrink: 1 }}>
            {earner.name}
          </Text>
          {earner.isIdentityVerified && <VerifiedIcon kind="identity" />}
        </Row>
        {proof.handle ? <Text selectable>{proof.handle}</Text> : null}
      </Stack>
      <Text variant="small" color="muted">
        {describeRecord(earner)}
      </Text>
      {children}
    </Stack>
  );
}
