import { formatNaira } from '@ojaiki/shared';

import { useReferenceData } from '../../../api';
import { Avatar, Card, DetailScreen, Divider, Row, Section, Stack, Statistic, Text } from '../../../components/ui';
import { formatDuration } from '../../../utils/dates';
import { MemberName } from '../../members';
import { SafetyMenu, ScamWarning } from '../../safety';
import { TaskActions } from '../components/TaskActions';
import { TaskHeading } from '../components/TaskHeading';
import { TaskNotices } from '../components/TaskNotices';
import { TaskSteps } from '../components/TaskSteps';
import { useTaskQuery } from '../queries';

function TaskCard({ task }) {
  const { autoApprovalHours } = useReferenceData().campaigns;
  return (
    <Card gap="lg">
      <TaskHeading task={task} />
      <Divider />
      <Row gap="md" justify="space-between" wrap>
        <Statistic label="Reward" value={formatNaira(task.rewardKobo)} color="link" />
        <Statistic label="Slots left" value={task.slotsLeft.toLocaleString('en-US')} />
        {task.usualReviewSeconds === null ? (
          <Statistic label="Review within" value={`${autoApprovalHours} hours`} />
        ) : (
          <Statistic label="Usual review" value={formatDuration(task.usualReviewSeconds * 1000)} />
        )}
      </Row>
    </Card>
  );
}

function AdvertiserCard({ task: { advertiser, approvalPercent } }) {
  const { name, isIdentityVerified, approvalCount, decisionCount } = advertiser;
  const counts = [approvalCount, decisionCount].map((count) => count.toLocaleString('en-US')).join(' of ');
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} />
        <Stack fill>
          <MemberName name={name} isVerified={isIdentityVerified} weight="semibold" numberOfLines={1} />
          <Text variant="small" color="muted">
            {approvalPercent === null ? 'New advertiser' : `Approved ${counts} proofs`}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

export function TaskDetailScreen({ route }) {
  const taskQuery = useTaskQuery(route.params.campaignId, route.params.summary);
  const isLoaded = !taskQuery.isPlaceholderData;
  return (
    <DetailScreen
      title="Task"
      query={taskQuery}
      renderActions={(task) =>
        isLoaded && <SafetyMenu targetType="campaign" targetId={task.id} owner={task.advertiser} />
      }
      renderFooter={(task) => <TaskActions task={task} />}
    >
      {(task) => (
        <>
          {task.isScamFlagged && <ScamWarning />}
          <TaskCard task={task} />
          {isLoaded && <TaskNotices task={task} />}
          <TaskSteps task={task} />
          {task.instructions ? (
            <Section title="From the advertiser">
              <Text>{task.instructions}</Text>
            </Section>
          ) : null}
          {isLoaded && (
            <Section title="Posted by">
              <AdvertiserCard task={task} />
            </Section>
          )}
        </>
      )}
    </DetailScreen>
  );
}
