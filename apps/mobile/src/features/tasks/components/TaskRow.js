import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Badge, ProgressBar, Row, Text } from '../../../components/ui';
import { formatCount } from '../../../utils/formatCount';
import { formatTaskTitle } from '../platforms';
import { PlatformRow, RowSubtitle } from './PlatformRow';

export const TaskRow = memo(function TaskRow({ task }) {
  const navigation = useNavigation();
  const record = task.approvalPercent === null ? 'New advertiser' : `${task.approvalPercent}% approved`;
  return (
    <PlatformRow
      task={task}
      title={formatTaskTitle(task)}
      subtitle={
        <Row gap="xs">
          <RowSubtitle>{task.targetName}</RowSubtitle>
          <RowSubtitle style={{ flexShrink: 0 }}>{`· ${record}`}</RowSubtitle>
        </Row>
      }
      onPress={() => navigation.navigate('TaskDetail', { campaignId: task.id, summary: task })}
    >
      <Row gap="md" style={{ marginTop: 3 }}>
        <ProgressBar label="Slots taken" progress={1 - task.slotsLeft / task.quantity} style={{ flex: 1 }} />
        <Text variant="caption" color="muted">
          {`${formatCount(task.slotsLeft, 'slot')} left`}
        </Text>
      </Row>
      {task.isScamFlagged && <Badge label="Take care: possible scam" tint="rose" style={{ alignSelf: 'flex-start' }} />}
    </PlatformRow>
  );
});
