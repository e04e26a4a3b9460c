import { formatNaira } from '@ojaiki/shared';
import { ScrollText } from 'lucide-react';

import { MemberLink, TitleCell } from '../../components/Cells';
import { QueryTable } from '../../components/QueryTable';
import { DateTime } from '../../components/Time';
import { useAuditLogQuery } from './queries';

export const ACTION_KIND_LABELS = {
  dismiss_reports: 'Dismissed reports',
  uphold_reports: 'Upheld reports',
  suspend_member: 'Suspended a member',
  restore_member: 'Restored a member',
  approve_verification: 'Approved a verification',
  reject_verification: 'Rejected a verification',
  uphold_dispute: 'Paid a disputed proof',
  dismiss_dispute: 'Dismissed a dispute',
  verify_payment: 'Verified a payment again',
  dismiss_payment: 'Dismissed a payment',
  clear_withdrawal_suspension: 'Allowed withdrawals',
  return_remainder: 'Returned a balance',
};

const COLUMNS = [
  {
    header: 'Action',
    renderCell: ({ kind, staffName, amountKobo }) => (
      <TitleCell
        title={ACTION_KIND_LABELS[kind]}
        subtitle={`by ${staffName}${amountKobo ? ` · ${formatNaira(amountKobo)}` : ''}`}
      />
    ),
  },
  { header: 'Member', renderCell: ({ memberId, memberName }) => <MemberLink id={memberId} name={memberName} /> },
  { header: 'Reason', renderCell: ({ reason }) => <p className="max-w-md min-w-44 wrap-anywhere">{reason}</p> },
  { header: 'Date', isRightAligned: true, renderCell: ({ createdAt }) => <DateTime value={createdAt} /> },
];

export function AuditLogTable({ filters }) {
  return (
    <QueryTable
      label="Staff actions"
      query={useAuditLogQuery(filters)}
      columns={COLUMNS}
      emptyState={{
        icon: ScrollText,
        title: 'No staff actions yet',
        description: 'Each decision appears here with its reason.',
      }}
    />
  );
}
