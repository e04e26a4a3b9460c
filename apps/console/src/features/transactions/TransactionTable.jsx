import { ArrowLeftRight } from 'lucide-react';

import { Amount, MemberLink, Reference, TitleCell } from '../../components/Cells';
import { QueryTable } from '../../components/QueryTable';
import { StatusBadge } from '../../components/StatusBadge';
import { DateTime } from '../../components/Time';
import { TRANSACTION_TYPE_LABELS } from '../../labels';
import { useTransactionsQuery } from './queries';

const MEMBER_COLUMN = {
  header: 'Member',
  renderCell: ({ userId, userName }) => <MemberLink id={userId} name={userName} />,
};
const COLUMNS = [
  {
    header: 'Transaction',
    renderCell: ({ type, description, failureReason }) => (
      <TitleCell title={TRANSACTION_TYPE_LABELS[type]} subtitle={failureReason ?? description} />
    ),
  },
  MEMBER_COLUMN,
  { header: 'Reference', renderCell: ({ reference }) => <Reference>{reference}</Reference> },
  { header: 'Date', renderCell: ({ createdAt }) => <DateTime value={createdAt} /> },
  { header: 'Status', renderCell: ({ status }) => <StatusBadge status={status} /> },
  {
    header: 'Amount',
    isRightAligned: true,
    renderCell: ({ amountKobo, status }) => <Amount amountKobo={amountKobo} isSigned={status === 'success'} />,
  },
];

export function TransactionTable({ filters }) {
  return (
    <QueryTable
      label="Transactions"
      query={useTransactionsQuery(filters)}
      columns={COLUMNS.filter((column) => !filters.memberId || column !== MEMBER_COLUMN)}
      emptyState={{
        icon: ArrowLeftRight,
        title: 'No transactions yet',
        description: 'Every credit and debit appears here.',
      }}
    />
  );
}
