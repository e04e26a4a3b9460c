import { BadgeCheck } from 'lucide-react';

import { MemberLink } from './Cells';
import { StatusBadge } from './StatusBadge';
import { formatDate } from './Time';
import { Avatar, Card, DescriptionList } from './ui';

export function VerifiedIcon({ member }) {
  return (
    member.isIdentityVerified && (
      <BadgeCheck role="img" aria-label="Identity verified" size={16} className="shrink-0 text-blue" />
    )
  );
}

/** One party to a case. `entries` are the facts that bear on this kind of case. */
export function MemberCard({ title, member, entries }) {
  return (
    <Card title={title} aside={member.status && <StatusBadge status={member.status} />}>
      <div className="flex items-center gap-3">
        <Avatar name={member.name} />
        <div className="min-w-0 wrap-anywhere">
          <div className="flex items-center gap-1.5">
            <MemberLink id={member.id} name={member.name} />
            <VerifiedIcon member={member} />
          </div>
          <p className="text-[13px] text-muted">{member.email}</p>
        </div>
      </div>
      <DescriptionList entries={{ Joined: formatDate(member.createdAt), ...entries }} />
    </Card>
  );
}
