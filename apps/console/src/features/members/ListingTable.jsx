import { Store } from 'lucide-react';

import { TitleCell } from '../../components/Cells';
import { QueryTable } from '../../components/QueryTable';
import { StatusBadge } from '../../components/StatusBadge';
import { DateTime } from '../../components/Time';
import { Badge } from '../../components/ui';
import { TARGET_TYPE_LABELS } from '../../labels';
import { useMemberListingsQuery } from './queries';

const COLUMNS = [
  {
    header: 'Listing',
    renderCell: (listing) => <TitleCell title={listing.title || 'Erased'} subtitle={listing.hiddenReason} />,
  },
  { header: 'Kind', renderCell: (listing) => TARGET_TYPE_LABELS[listing.targetType] },
  {
    header: 'Status',
    renderCell: (listing) => (
      <div className="flex flex-wrap gap-1">
        {listing.hiddenAt ? <Badge tone="rose">Hidden</Badge> : <StatusBadge status={listing.status} />}
        {listing.isScamFlagged && <Badge tone="amber">Scam flag</Badge>}
      </div>
    ),
  },
  { header: 'Posted', isRightAligned: true, renderCell: (listing) => <DateTime value={listing.createdAt} /> },
];

export function ListingTable({ memberId }) {
  return (
    <QueryTable
      label="Listings"
      query={useMemberListingsQuery(memberId)}
      columns={COLUMNS}
      emptyState={{
        icon: Store,
        title: 'No listings',
        description: 'Their products, jobs, services and campaigns appear here.',
      }}
    />
  );
}
