import { FilterBar, SearchFilter, SelectFilter, useFilters } from '../../components/Filters';
import { Card, Page } from '../../components/ui';
import { TRANSACTION_STATUS_LABELS, TRANSACTION_TYPE_LABELS } from '../../labels';
import { TransactionTable } from './TransactionTable';

export function TransactionsPage() {
  const { filters } = useFilters();
  return (
    <Page title="Transactions" description="Every member’s credits and debits, newest first. Times are in Lagos.">
      <Card isFlush>
        <FilterBar>
          <SearchFilter label="Reference, or part of one" />
          <SelectFilter name="type" label="Type" defaultLabel="All types" options={TRANSACTION_TYPE_LABELS} />
          <SelectFilter name="status" label="Status" defaultLabel="All statuses" options={TRANSACTION_STATUS_LABELS} />
        </FilterBar>
        <TransactionTable filters={filters} />
      </Card>
    </Page>
  );
}
