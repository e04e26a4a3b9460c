import { TitleCell } from '../../components/Cells';
import { buildWaitingColumn, QueuePage } from '../../components/QueuePage';
import { Avatar, Badge } from '../../components/ui';
import { VERIFICATION_KINDS } from './kinds';
import { useVerificationCasesQuery } from './queries';

export function VerificationsPage({ kind }) {
  const { queueName, description, subjectHeader } = VERIFICATION_KINDS[kind];
  const columns = [
    {
      header: 'Member',
      renderCell: ({ id, memberName }) => (
        <TitleCell to={id} title={memberName} leading={<Avatar name={memberName} />} />
      ),
    },
    { header: subjectHeader, renderCell: ({ subject }) => subject },
    {
      header: 'Attempt',
      renderCell: ({ previousAttemptCount }) =>
        previousAttemptCount > 0 ? (
          <Badge tone="amber">Attempt {previousAttemptCount + 1}</Badge>
        ) : (
          <Badge>First</Badge>
        ),
    },
    buildWaitingColumn(({ createdAt }) => createdAt),
  ];
  return (
    <QueuePage
      queueName={queueName}
      description={description}
      emptyDescription="New requests for a verified badge appear here."
      query={useVerificationCasesQuery(kind)}
      columns={columns}
    />
  );
}
