import { View } from 'react-native';

import { Card, IconTile, Row, Stack, Text } from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';
import { formatDateTime } from '../../../utils/dates';
import { listTimelineEvents } from '../timeline';
import { ProofPhotos } from './ProofPhotos';

function TimelineEvent({ event: { icon, tint, title, time, detail, photos = [] }, isLast }) {
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch">
      <Stack align="center">
        <IconTile icon={icon} tint={tint} size={32} />
        {!isLast && <View style={styles.connector} />}
      </Stack>
      <Row align="flex-start" style={[styles.content, !isLast && styles.spaced]}>
        <Stack fill>
          <Text weight="semibold">{title}</Text>
          {time && (
            <Text variant="caption" color="muted">
              {formatDateTime(time)}
            </Text>
          )}
          {detail ? (
            <Text variant="small" color={time ? 'text' : 'muted'} style={styles.detail}>
              {detail}
            </Text>
          ) : null}
        </Stack>
        <ProofPhotos photos={photos} width={56} />
      </Row>
    </Row>
  );
}

export function SubmissionTimeline({ submission }) {
  const events = listTimelineEvents(submission);
  return (
    <Card style={{ gap: 0 }}>
      {events.map((event, index) => (
        <TimelineEvent key={index} event={event} isLast={index === events.length - 1} />
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, borderRadius: 1, backgroundColor: colors.divider },
  content: { flex: 1 },
  spaced: { paddingBottom: spacing.xl },
  detail: { marginTop: spacing.xs },
}));
