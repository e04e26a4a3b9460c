import { MEMBER_STATUS_LABELS, TRANSACTION_STATUS_LABELS } from '../labels';
import { Badge } from './ui';

const STATUS_LABELS = { ...MEMBER_STATUS_LABELS, ...TRANSACTION_STATUS_LABELS };
const STATUS_TONES = {
  active: 'green',
  open: 'green',
  success: 'green',
  approved: 'green',
  pending: 'amber',
  paused: 'amber',
  failed: 'rose',
  rejected: 'rose',
  suspended: 'rose',
};

export function StatusBadge({ status }) {
  return (
    <Badge tone={STATUS_TONES[status]}>
      <span className="capitalize">{STATUS_LABELS[status] ?? status}</span>
    </Badge>
  );
}
