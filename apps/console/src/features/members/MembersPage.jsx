import { Users } from 'lucide-react';

import { Amount, TitleCell } from '../../components/Cells';
import { FilterBar, SearchFilter, SelectFilter, useFilters } from '../../components/Filters';
import { VerifiedIcon } from '../../components/MemberCard';
import { QueryTable } from '../../components/QueryTable';
import { formatDate } from '../../components/Time';
import { Avatar, Card, Page } from '../../components/ui';
import { formatLocation, MEMBER_STATUS_LABELS } from '../../labels';
import { MemberBadges } from './MemberBadges';
import { useMembersQuery } from './queries';

const COLUMNS = [
  {
    header: 'Member',
    renderCell: (member) => (
      <TitleCell
        to={`/members/${member.id}`}
        title={member.name}
        subtitle={member.email}
        leading={<Avatar name={member.name} />}
        trailing={<VerifiedIcon member={member} />}
      />
    ),
  },
  { header: 'Status', renderCell: (member) => <MemberBadges member={member} /> },
  { header: 'Location', renderCell: (member) => <span className="text-muted">{formatLocation(member) || '–'}</span> },
  {
    header: 'Joined',
    renderCell: (member) => <span className="whitespace-nowrap text-muted">{formatDate(member.createdAt)}</span>,
  },
  { header: 'Balance', isRightAligned: true, renderCell: (member) => <Amount amountKobo={member.balanceKobo} /> },
];

export function MembersPage() {
  const { filters } = useFilters();
  return (
    <Page title="Members" description="Newest first. To find a deleted account, search for its whole email.">
      <Card isFlush>
        <FilterBar>
          <SearchFilter label="Name or email" />
          <SelectFilter name="status" label="Status" defaultLabel="All statuses" options={MEMBER_STATUS_LABELS} />
        </FilterBar>
        <QueryTable
          label="Members"
          query={useMembersQuery(filters)}
          columns={COLUMNS}
          emptyState={{ icon: Users, title: 'No members yet', description: 'People appear here when they sign up.' }}
        />
      </Card>
    </Page>
  );
}
