import { TitleCell } from '../../components/Cells';
import { SelectFilter, useFilters } from '../../components/Filters';
import { buildWaitingColumn, QueuePage } from '../../components/QueuePage';
import { Badge } from '../../components/ui';
import { formatCount, TARGET_TYPE_LABELS } from '../../labels';
import { useReportCasesQuery } from './queries';

const SOURCE_LABELS = { members: 'Reported by members', scam_detector: 'Flagged as a scam' };
const COLUMNS = [
  {
    header: 'Item',
    renderCell: (reportCase) => (
      <TitleCell
        to={`/reports/${reportCase.targetId}`}
        title={reportCase.title}
        subtitle={`${TARGET_TYPE_LABELS[reportCase.targetType]} · ${reportCase.ownerName}`}
      />
    ),
  },
  { header: 'Reasons', renderCell: (reportCase) => reportCase.reasonLabels.join(' · ') },
  {
    header: 'Source',
    renderCell: (reportCase) => (
      <div className="flex flex-wrap gap-1">
        {reportCase.reporterCount > 0 && <Badge tone="rose">{formatCount(reportCase.reporterCount, 'report')}</Badge>}
        {reportCase.isScamFlagged && <Badge tone="amber">Scam flag</Badge>}
      </div>
    ),
  },
  buildWaitingColumn((reportCase) => reportCase.openedAt),
];

export function ReportsPage() {
  const { filters } = useFilters();
  return (
    <QueuePage
      queueName="reports"
      description="Items that members reported or that mention a fee, deposit, BVN or OTP. Oldest first."
      emptyDescription="New reports and scam flags appear here."
      query={useReportCasesQuery(filters)}
      columns={COLUMNS}
      getRowKey={(reportCase) => reportCase.targetId}
      filters={
        <>
          <SelectFilter name="targetType" label="Kind of item" defaultLabel="All items" options={TARGET_TYPE_LABELS} />
          <SelectFilter name="source" label="Source" defaultLabel="All sources" options={SOURCE_LABELS} />
        </>
      }
    />
  );
}
