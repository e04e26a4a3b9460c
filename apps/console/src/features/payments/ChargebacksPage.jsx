import { Amount, Reference, TitleCell } from '../../components/Cells';
import { buildWaitingColumn, QueuePage } from '../../components/QueuePage';
import { Avatar } from '../../components/ui';
import { useWithdrawalSuspensionsQuery } from './queries';

const COLUMNS = [
  {
    header: 'Member',
    renderCell: ({ userId, userName }) => (
      <TitleCell to={`/members/${userId}`} title={userName} leading={<Avatar name={userName} />} />
    ),
  },
  { header: 'Reference', renderCell: ({ reference }) => <Reference>{reference}</Reference> },
  { header: 'Reversed', isRightAligned: true, renderCell: ({ amountKobo }) => <Amount amountKobo={amountKobo} /> },
  {
    header: 'Shortfall',
    isRightAligned: true,
    renderCell: ({ shortfallKobo }) => <Amount amountKobo={shortfallKobo} />,
  },
  buildWaitingColumn(({ createdAt }) => createdAt),
];

export function ChargebacksPage() {
  return (
    <QueuePage
      queueName="withdrawalSuspensions"
      description="Reversed credits that a wallet could not cover. These members can’t withdraw until you clear them."
      emptyDescription="No member’s withdrawals are suspended."
      query={useWithdrawalSuspensionsQuery()}
      columns={COLUMNS}
    />
  );
}
