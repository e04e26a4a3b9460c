import { Row, Stack, Text } from '../../../components/ui';
import { formatTargetUrl, formatTaskTitle } from '../platforms';
import { PlatformTile } from './PlatformTile';

export function TaskHeading({ task }) {
  return (
    <Row gap="md">
      <PlatformTile platform={task.platform} size={56} />
      <Stack fill>
        <Text variant="section" weight="bold">
          {formatTaskTitle(task)}
        </Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {formatTargetUrl(task.targetUrl) || task.targetName}
        </Text>
      </Stack>
    </Row>
  );
}
