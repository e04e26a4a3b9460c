import { StatusBadge } from '../../components/StatusBadge';
import { Badge } from '../../components/ui';

export function MemberBadges({ member }) {
  return (
    <span className="flex flex-wrap gap-1">
      <StatusBadge status={member.status} />
      {member.memberSince && <Badge tone="amber">Member</Badge>}
      {member.isStaff && <Badge tone="violet">Staff</Badge>}
    </span>
  );
}
