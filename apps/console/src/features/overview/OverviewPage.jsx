import { formatCompactNaira, formatNaira } from '@ojaiki/shared';
import { lazy, Suspense } from 'react';
import { Link } from 'react-router';

import { SelectFilter, useFilters } from '../../components/Filters';
import { QueryView } from '../../components/QueryView';
import { WaitingTime } from '../../components/Time';
import { Card, IconTile, Notice, Page } from '../../components/ui';
import { formatCount } from '../../labels';
import { QUEUES, useQueueSizesQuery } from '../../queues';
import { useLedgerAuditQuery } from '../audit/queries';
import { useDailyTotalsQuery } from './queries';

// The chart library is as large as the rest of the console, and no other page needs it.
const DailyChart = lazy(() => import('./DailyChart').then((module) => ({ default: module.DailyChart })));

const NAIRA_FORMATS = { formatValue: formatNaira, formatTick: formatCompactNaira };
const CHARTS = [
  {
    title: 'Sign-ups',
    dataKey: 'signUpCount',
    color: 'var(--blue)',
    formatValue: (count) => count.toLocaleString('en-NG'),
  },
  { title: 'Funding', dataKey: 'fundingKobo', color: 'var(--primary)', ...NAIRA_FORMATS },
  { title: 'Payouts', dataKey: 'payoutKobo', color: 'var(--violet)', ...NAIRA_FORMATS },
  { title: 'Fees, less refunds', dataKey: 'feeKobo', color: 'var(--amber)', ...NAIRA_FORMATS },
];

export function OverviewPage() {
  const { filters } = useFilters();
  const queueSizesQuery = useQueueSizesQuery();
  const dailyTotalsQuery = useDailyTotalsQuery(filters.dayCount);
  const violationCount = useLedgerAuditQuery().data?.violationCount;

  return (
    <Page title="Overview" description="What is waiting for you, and how the platform is doing.">
      {violationCount > 0 && (
        <Notice role="alert" tone="rose">
          The latest ledger audit found {formatCount(violationCount, 'problem')}.{' '}
          <Link to="/ledger-audit" className="underline">
            See the audit
          </Link>
        </Notice>
      )}
      <QueryView query={queueSizesQuery}>
        {(queueSizes) => (
          <div className="grid gap-3 sm:grid-cols-2 xl:grid-cols-3">
            {Object.entries(QUEUES).map(([name, queue]) => (
              <QueueCard key={name} queue={queue} size={queueSizes[name]} />
            ))}
          </div>
        )}
      </QueryView>
      <div className="flex items-center justify-between pt-2">
        <h2 className="text-[17px] font-semibold">Activity</h2>
        <SelectFilter
          name="dayCount"
          label="Period"
          defaultLabel="Last 30 days"
          options={{ 7: 'Last 7 days', 90: 'Last 90 days' }}
        />
      </div>
      <QueryView query={dailyTotalsQuery}>
        {(days) => (
          <div className="grid gap-3 md:grid-cols-2">
            {CHARTS.map((chart) => (
              <ChartCard key={chart.dataKey} chart={chart} days={days} />
            ))}
          </div>
        )}
      </QueryView>
    </Page>
  );
}

function QueueCard({ queue, size }) {
  return (
    <Link
      to={queue.path}
      className="flex items-center gap-3.5 rounded-2xl border border-divider bg-card px-5 py-4 transition hover:border-field-border"
    >
      <IconTile icon={queue.icon} tone={queue.tone} />
      <div className="min-w-0 flex-1">
        <p className="text-[15px] font-semibold">{queue.label}</p>
        <p className="text-[13px] text-muted">
          {size.oldestItemAt ? (
            <>
              Oldest: <WaitingTime since={size.oldestItemAt} />
            </>
          ) : (
            'All clear'
          )}
        </p>
      </div>
      <p className={`text-[28px] font-bold tabular-nums ${size.itemCount === 0 ? 'text-muted' : ''}`}>
        {size.itemCount}
      </p>
    </Link>
  );
}

function ChartCard({ chart, days }) {
  const total = days.reduce((sum, day) => sum + day[chart.dataKey], 0);
  return (
    <Card
      title={chart.title}
      aside={<span className="text-xl font-bold tabular-nums">{chart.formatValue(total)}</span>}
    >
      <div className="h-44">
        <Suspense>
          <DailyChart days={days} {...chart} />
        </Suspense>
      </div>
    </Card>
  );
}
