import { formatNaira } from '@ojaiki/shared';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, IconButton, MessageState, QueryList, TabScreen } from '../../../components/ui';
import { openTab } from '../../../utils/openTab';
import { ContinueTaskCard } from '../components/ContinueTaskCard';
import { TaskFilters } from '../components/TaskFilters';
import { TaskRow } from '../components/TaskRow';
import { useOpenTaskTotalsQuery, useReservationsQuery, useTasksQuery } from '../queries';

const NARROW_SCREEN_WIDTH = 360;
const NO_FILTERS = { platform: null, action: null };

function renderTask(task) {
  return <TaskRow task={task} />;
}

function describeTotals(totals) {
  if (!totals?.taskCount) return 'Get paid for simple social tasks';
  const suffix = totals.isLowerBound ? '+' : '';
  const taskCount = totals.taskCount.toLocaleString('en-US');
  return `${taskCount}${suffix} open · ${formatNaira(totals.totalRewardKobo)}${suffix} to earn`;
}

// On a narrow phone or with large text, the label would cut off the totals beside it.
function MyTasksButton({ onPress }) {
  const props = { label: 'My tasks', icon: ListChecks, onPress };
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_SCREEN_WIDTH;
  return isNarrow ? <IconButton isOutlined {...props} /> : <Button variant="secondary" isCompact {...props} />;
}

export function TasksScreen({ navigation }) {
  const [filters, setFilters] = useState({ ...NO_FILTERS, order: 'highest_reward' });
  const tasksQuery = useTasksQuery(filters);
  const totalsQuery = useOpenTaskTotalsQuery();
  const reservationsQuery = useReservationsQuery();
  const refetch = () => Promise.all([tasksQuery.refetch(), totalsQuery.refetch(), reservationsQuery.refetch()]);

  return (
    <TabScreen
      title="Tasks"
      subtitle={describeTotals(totalsQuery.data)}
      actions={<MyTasksButton onPress={() => navigation.navigate('MyTasks')} />}
    >
      <QueryList
        query={{ ...tasksQuery, refetch }}
        renderItem={renderTask}
        header={
          <>
            <TaskFilters filters={filters} onChange={setFilters} />
            {reservationsQuery.data?.map((reservation) => (
              <ContinueTaskCard key={reservation.task.id} reservation={reservation} />
            ))}
          </>
        }
        onClearFilters={(filters.platform || filters.action) && (() => setFilters({ ...filters, ...NO_FILTERS }))}
        emptyState={
          <MessageState
            icon={CircleCheckBig}
            title="No open tasks right now"
            message="New tasks appear here as advertisers post them."
            action={{ label: 'Browse jobs and gigs', onPress: () => openTab(navigation, 'Jobs') }}
          />
        }
      />
    </TabScreen>
  );
}
