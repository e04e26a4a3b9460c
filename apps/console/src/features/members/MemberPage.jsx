import { formatNaira } from '@ojaiki/shared';
import { Navigate, NavLink, useParams } from 'react-router';

import { VerifiedIcon } from '../../components/MemberCard';
import { QueryView } from '../../components/QueryView';
import { StatCard, StatCardRow } from '../../components/StatCard';
import { formatDate } from '../../components/Time';
import { Avatar, BackLink, Card, DescriptionList, Notice, Page } from '../../components/ui';
import { formatLocation } from '../../labels';
import { AuditLogTable } from '../audit/AuditLogTable';
import { TransactionTable } from '../transactions/TransactionTable';
import { ListingTable } from './ListingTable';
import { MemberActions } from './MemberActions';
import { MemberBadges } from './MemberBadges';
import { useMemberQuery } from './queries';

const TABS = [
  {
    name: undefined,
    label: 'Wallet history',
    renderContent: ({ id }) => <TransactionTable filters={{ memberId: id }} />,
  },
  { name: 'listings', label: 'Listings', renderContent: ({ id }) => <ListingTable memberId={id} /> },
  {
    name: 'staff-actions',
    label: 'Staff actions',
    renderContent: ({ id }) => <AuditLogTable filters={{ memberId: id }} />,
  },
  { name: 'account', label: 'Account', renderContent: (member) => <AccountDetails member={member} /> },
];

export function MemberPage() {
  const { memberId, tabName } = useParams();
  const query = useMemberQuery(memberId);
  const tab = TABS.find(({ name }) => name === tabName);
  if (!tab) return <Navigate to={`/members/${memberId}`} replace />;
  return (
    <>
      <BackLink to="/members">All members</BackLink>
      <QueryView query={query}>{(member) => <Member member={member} activeTab={tab} />}</QueryView>
    </>
  );
}

function Member({ member, activeTab }) {
  return (
    <Page
      title={member.name}
      leading={<Avatar name={member.name} isLarge />}
      description={
        <>
          {member.email && <span className="wrap-anywhere">{member.email}</span>}
          <VerifiedIcon member={member} />
          <MemberBadges member={member} />
        </>
      }
      actions={<MemberActions member={member} />}
    >
      {member.status === 'suspended' && <Notice tone="rose">Suspended: {member.suspensionReason}</Notice>}
      {member.shortfallKobo > 0 && (
        <Notice>
          Withdrawals are suspended: a reversed credit left a shortfall of {formatNaira(member.shortfallKobo)}.
        </Notice>
      )}
      <StatCardRow>
        <StatCard label="Balance" value={formatNaira(member.balanceKobo)} />
        <StatCard label="Pending withdrawals" value={formatNaira(member.heldKobo)} />
        <StatCard label="Open reports" value={member.openReportCount} />
        <StatCard label="Upheld reports" value={member.actionedReportCount} />
      </StatCardRow>
      <Card isFlush>
        <nav aria-label="Member records" className="flex overflow-x-auto border-b border-divider px-2">
          {TABS.map(({ name, label }) => (
            <NavLink
              key={label}
              to={['/members', member.id, name].filter(Boolean).join('/')}
              end
              replace
              preventScrollReset
              className="flex min-h-12 items-center border-b-2 border-transparent px-3 text-sm font-semibold whitespace-nowrap text-muted -outline-offset-2 hover:text-body aria-[current]:border-primary aria-[current]:text-link"
            >
              {label}
            </NavLink>
          ))}
        </nav>
        {activeTab.renderContent(member)}
      </Card>
    </Page>
  );
}

function AccountDetails({ member }) {
  return (
    <div className="p-5">
      <DescriptionList
        entries={{
          Email: member.email && `${member.email} (${member.emailConfirmedAt ? 'confirmed' : 'not confirmed'})`,
          Phone: member.phoneNumber,
          'Date of birth': member.dateOfBirth && formatDate(member.dateOfBirth),
          Location: formatLocation(member),
          Identity: member.isIdentityVerified ? 'Verified' : 'Not verified',
          Joined: formatDate(member.createdAt),
          'Member since': member.memberSince && formatDate(member.memberSince),
          'Account ID': member.id,
        }}
      />
    </div>
  );
}
