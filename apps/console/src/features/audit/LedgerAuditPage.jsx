import { differenceInHours } from 'date-fns/differenceInHours';
import { BookCheck, Clock } from 'lucide-react';

import { QueryView } from '../../components/QueryView';
import { StatCard, StatCardRow } from '../../components/StatCard';
import { formatDateTime } from '../../components/Time';
import { Card, EmptyState, Notice, Page } from '../../components/ui';
import { useLedgerAuditQuery } from './queries';

// One nightly run, and time for it to finish.
const MAX_AUDIT_AGE_HOURS = 26;

export function LedgerAuditPage() {
  const query = useLedgerAuditQuery();
  return (
    <Page
      title="Ledger audit"
      description="Each night, every wallet, campaign and payment is checked against the ledger."
    >
      <QueryView query={query}>
        {(audit) =>
          audit ? (
            <LedgerAudit audit={audit} />
          ) : (
            <Card>
              <EmptyState icon={Clock} tone="neutral" title="No audit yet" description="The first one runs tonight." />
            </Card>
          )
        }
      </QueryView>
    </Page>
  );
}

function isAuditStale(audit) {
  return differenceInHours(Date.now(), audit.createdAt) >= MAX_AUDIT_AGE_HOURS;
}

function LedgerAudit({ audit }) {
  return (
    <>
      {isAuditStale(audit) && <Notice>Last night’s audit did not run. Ask an engineer to check the scheduler.</Notice>}
      <StatCardRow>
        <StatCard label="Last run" value={formatDateTime(audit.createdAt)} />
        <StatCard label="Problems" value={audit.violationCount} />
      </StatCardRow>
      {audit.violationCount === 0 ? (
        <Card>
          <EmptyState icon={BookCheck} title="Every kobo is accounted for" description="The audit found no problems." />
        </Card>
      ) : (
        <Card
          title={
            audit.violations.length < audit.violationCount ? `The first ${audit.violations.length}` : 'Problems found'
          }
        >
          <Notice tone="rose">The books do not balance. Send these lines to an engineer now.</Notice>
          <ul className="divide-y divide-divider font-mono text-[13px]">
            {audit.violations.map((violation, index) => (
              <li key={index} className="py-2.5 wrap-anywhere">
                {violation}
              </li>
            ))}
          </ul>
        </Card>
      )}
    </>
  );
}
