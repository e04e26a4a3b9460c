import { useNavigation } from '@react-navigation/native';

import { Badge, RowGroup } from '../../../components/ui';
import { formatCount } from '../../../utils/formatCount';
import { formatTaskTitle } from '../platforms';
import { useRemainingMinutes } from '../useRemainingMinutes';
import { PlatformRow, RowSubtitle } from './PlatformRow';

/** Leads back to a reserved task, and disappears when the reservation expires. */
export function ContinueTaskCard({ reservation: { task, expiresAt } }) {
  const navigation = useNavigation();
  const remainingMinutes = useRemainingMinutes(expiresAt);
  if (remainingMinutes === 0) return null;
  return (
    <RowGroup>
      <PlatformRow
        task={task}
        title="Continue your task"
        subtitle={<RowSubtitle>{`${formatTaskTitle(task)} · ${task.targetName}`}</RowSubtitle>}
        onPress={() => navigation.navigate('TaskDetail', { campaignId: task.id, summary: task })}
      >
        <Badge
          label={`Slot saved for ${formatCount(remainingMinutes, 'minute')}`}
          tint="amber"
          style={{ alignSelf: 'flex-start' }}
        />
      </PlatformRow>
    </RowGroup>
  );
}
