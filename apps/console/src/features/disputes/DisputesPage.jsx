import { Amount, TitleCell } from '../../components/Cells';
import { buildWaitingColumn, QueuePage } from '../../components/QueuePage';
import { Avatar } from '../../components/ui';
import { useDisputesQuery } from './queries';

const COLUMNS = [
  {
    header: 'Earner',
    renderCell: ({ id, earnerName, advertiserName }) => (
      <TitleCell
        to={`/disputes/${id}`}
        title={earnerName}
        subtitle={`Rejected by ${advertiserName}`}
        leading={<Avatar name={earnerName} />}
      />
    ),
  },
  { header: 'What they say', renderCell: ({ note }) => <p className="line-clamp-2 max-w-md wrap-anywhere">{note}</p> },
  { header: 'Reward', isRightAligned: true, renderCell: ({ rewardKobo }) => <Amount amountKobo={rewardKobo} /> },
  buildWaitingColumn(({ createdAt }) => createdAt),
];

export function DisputesPage() {
  return (
    <QueuePage
      queueName="disputes"
      description="Earners who say that a proof was rejected unfairly. The reward stays in escrow until you decide."
      emptyDescription="Disputed proofs appear here."
      query={useDisputesQuery()}
      columns={COLUMNS}
    />
  );
}
