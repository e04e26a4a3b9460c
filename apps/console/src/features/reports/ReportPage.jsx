import { useParams } from 'react-router';

import { MemberLink } from '../../components/Cells';
import { MemberCard } from '../../components/MemberCard';
import { QueryView } from '../../components/QueryView';
import { SnapshotCard } from '../../components/SnapshotCard';
import { DateTime } from '../../components/Time';
import { BackLink, Badge, Card, Columns, Notice, Page } from '../../components/ui';
import { TARGET_TYPE_LABELS } from '../../labels';
import { useReportCaseQuery } from './queries';
import { ReportActions } from './ReportActions';

export function ReportPage() {
  const query = useReportCaseQuery(useParams().targetId);
  return (
    <>
      <BackLink to="/reports">All reports</BackLink>
      <QueryView query={query}>{(reportCase) => <ReportCase reportCase={reportCase} />}</QueryView>
    </>
  );
}

function areSnapshotsEqual(snapshot, otherSnapshot) {
  // A stored snapshot's details are in PostgreSQL's key order, and a current one's are not.
  // The query of a photo URL holds an expiry time, which can differ between two URLs of one photo.
  const serializeSnapshot = ({ details, photoUrls, ...fields }) =>
    JSON.stringify([fields, Object.entries(details).sort(), photoUrls.map((url) => url.split('?')[0])]);
  return serializeSnapshot(snapshot) === serializeSnapshot(otherSnapshot);
}

function ReportCase({ reportCase }) {
  const { owner, reports, currentSnapshot } = reportCase;
  const versionReports = reports.filter(
    (report, index) => index === 0 || !areSnapshotsEqual(report.snapshot, reports[index - 1].snapshot),
  );
  const isEdited = currentSnapshot && !areSnapshotsEqual(currentSnapshot, reports.at(-1).snapshot);

  return (
    <Page
      title={reports[0].snapshot.title}
      description={`${TARGET_TYPE_LABELS[reportCase.targetType]} · ${owner.name}`}
      actions={<ReportActions reportCase={reportCase} />}
    >
      <Columns
        sidebar={
          <>
            <MemberCard
              title="Owner"
              member={owner}
              entries={{ 'Open reports': owner.openReportCount, 'Upheld reports': owner.actionedReportCount }}
            />
            <ReportList reports={reports} />
          </>
        }
      >
        {!currentSnapshot && <Notice>The owner has deleted this since it was reported.</Notice>}
        {isEdited && <Notice>The owner has edited this since it was reported.</Notice>}
        {versionReports.map((report) => (
          <SnapshotCard
            key={report.id}
            title="As reported"
            aside={<DateTime value={report.createdAt} />}
            snapshot={report.snapshot}
          />
        ))}
        {isEdited && <SnapshotCard title="As it is now" snapshot={currentSnapshot} />}
      </Columns>
    </Page>
  );
}

function ReportList({ reports }) {
  return (
    <Card title="Open reports">
      <ul className="space-y-4">
        {reports.map((report) => (
          <li key={report.id} className="space-y-1 text-[13px]">
            <Badge tone={report.reporterId ? 'rose' : 'amber'}>{report.reasonLabel}</Badge>
            <p className="wrap-anywhere">
              {report.reporterId ? <MemberLink id={report.reporterId} name={report.reporterName} /> : 'Automatic check'}{' '}
              · <DateTime value={report.createdAt} />
            </p>
          </li>
        ))}
      </ul>
    </Card>
  );
}
