import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';

import { Chip, ChipRow, MessageState, QueryList, Screen } from '../../../components/ui';
import { openTab } from '../../../utils/openTab';
import { useBalancesQuery, useEarningTotalsQuery } from '../../wallet';
import { EarningsCard } from '../components/EarningsCard';
import { SubmissionRow } from '../components/SubmissionRow';
import { useSubmissionsQuery } from '../queries';

const FILTERS = [
  { status: null, label: 'All', emptyTitle: 'No tasks yet' },
  { status: 'pending', label: 'Pending', emptyTitle: 'Nothing awaiting review' },
  { status: 'approved', label: 'Approved', emptyTitle: 'Nothing approved yet' },
  { status: 'rejected', label: 'Rejected', emptyTitle: 'No rejected proofs' },
];

function renderSubmission(submission) {
  return <SubmissionRow submission={submission} />;
}

export function MyTasksScreen({ navigation }) {
  const [selectedFilter, setSelectedFilter] = useState(FILTERS[0]);
  const submissionsQuery = useSubmissionsQuery(selectedFilter.status);
  const totalsQuery = useEarningTotalsQuery();
  const balancesQuery = useBalancesQuery();
  const refetch = () => Promise.all([submissionsQuery.refetch(), totalsQuery.refetch(), balancesQuery.refetch()]);

  return (
    <Screen title="My tasks">
      <QueryList
        query={{ ...submissionsQuery, refetch }}
        renderItem={renderSubmission}
        header={
          <>
            <EarningsCard totals={totalsQuery.data} balances={balancesQuery.data} />
            <ChipRow>
              {FILTERS.map((filter) => (
                <Chip
                  key={filter.label}
                  label={filter.label}
                  isSelected={filter === selectedFilter}
                  onPress={() => setSelectedFilter(filter)}
                />
              ))}
            </ChipRow>
          </>
        }
        emptyState={
          <MessageState
            icon={ListChecks}
            title={selectedFilter.emptyTitle}
            message="Do a task, send a screenshot, and follow its review here."
            action={{ label: 'Find a task', onPress: () => openTab(navigation, 'Tasks') }}
          />
        }
      />
    </Screen>
  );
}
