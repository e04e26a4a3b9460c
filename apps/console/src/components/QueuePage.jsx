import { CheckCheck } from 'lucide-react';

import { QUEUES, useQueueSizesQuery } from '../queues';
import { FilterBar } from './Filters';
import { QueryTable } from './QueryTable';
import { StatCard, StatCardRow } from './StatCard';
import { WaitingTime } from './Time';
import { Card, Page } from './ui';

export function buildWaitingColumn(getTime) {
  return { header: 'Waiting', isRightAligned: true, renderCell: (row) => <WaitingTime since={getTime(row)} /> };
}

export function QueuePage({ queueName, description, emptyDescription, filters, ...tableProps }) {
  const { label } = QUEUES[queueName];
  const size = useQueueSizesQuery().data?.[queueName];
  return (
    <Page title={label} description={description}>
      <StatCardRow>
        <StatCard label="In the queue" value={size?.itemCount ?? '–'} />
        <StatCard label="Longest wait" value={size?.oldestItemAt ? <WaitingTime since={size.oldestItemAt} /> : '–'} />
      </StatCardRow>
      <Card isFlush>
        {filters && <FilterBar>{filters}</FilterBar>}
        <QueryTable
          label={label}
          emptyState={{ icon: CheckCheck, title: 'All clear', description: emptyDescription }}
          {...tableProps}
        />
      </Card>
    </Page>
  );
}
