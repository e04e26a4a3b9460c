import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Badge, Row, Text } from '../../../components/ui';
import { formatTimeAgo } from '../../../utils/dates';
import { formatTaskTitle } from '../platforms';
import { describeSubmissionStatus } from '../submissionStatus';
import { PlatformRow, RowSubtitle } from './PlatformRow';

export const SubmissionRow = memo(function SubmissionRow({ submission }) {
  const navigation = useNavigation();
  const { label, tint, nextStep } = describeSubmissionStatus(submission);
  const isRejected = submission.status === 'rejected';
  return (
    <PlatformRow
      task={submission}
      title={formatTaskTitle(submission)}
      subtitle={<RowSubtitle>{submission.targetName}</RowSubtitle>}
      rewardColor={submission.status === 'approved' ? 'link' : 'muted'}
      onPress={() => navigation.navigate('SubmissionDetail', { submissionId: submission.id })}
    >
      {isRejected && (
        <Text variant="small" numberOfLines={2}>
          {`“${submission.rejectReason}”`}
        </Text>
      )}
      <Row wrap style={{ marginTop: 2 }}>
        <Badge label={label} tint={tint} />
        <Text variant="caption" color="muted">
          {nextStep ?? formatTimeAgo(submission.createdAt)}
        </Text>
      </Row>
    </PlatformRow>
  );
});
