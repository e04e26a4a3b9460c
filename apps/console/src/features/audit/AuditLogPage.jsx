import { FilterBar, SelectFilter, useFilters } from '../../components/Filters';
import { Card, Page } from '../../components/ui';
import { ACTION_KIND_LABELS, AuditLogTable } from './AuditLogTable';

export function AuditLogPage() {
  const { filters } = useFilters();
  return (
    <Page title="Audit log" description="Every staff action and its reason. Entries can’t be changed or deleted.">
      <Card isFlush>
        <FilterBar>
          <SelectFilter name="kind" label="Action" defaultLabel="All actions" options={ACTION_KIND_LABELS} />
        </FilterBar>
        <AuditLogTable filters={filters} />
      </Card>
    </Page>
  );
}
