import { formatNaira } from '@ojaiki/shared';

import {
  Badge,
  Banner,
  Button,
  Card,
  DetailScreen,
  Divider,
  Row,
  Section,
  Skeleton,
  Statistic,
} from '../../../components/ui';
import { openTab } from '../../../utils/openTab';
import { RejectionActions } from '../components/RejectionActions';
import { SubmissionTimeline } from '../components/SubmissionTimeline';
import { TaskHeading } from '../components/TaskHeading';
import { useSubmissionQuery } from '../queries';
import { describeSubmissionStatus } from '../submissionStatus';

function SubmissionCard({ submission }) {
  const { label, tint } = describeSubmissionStatus(submission);
  const rewardColor = submission.status === 'approved' ? 'link' : 'text';
  return (
    <Card gap="lg">
      <TaskHeading task={submission} />
      <Divider />
      <Row justify="space-between">
        <Statistic label="Reward" value={formatNaira(submission.rewardKobo)} color={rewardColor} />
        <Badge label={label} tint={tint} />
      </Row>
    </Card>
  );
}

export function SubmissionDetailScreen({ navigation, route }) {
  const submissionQuery = useSubmissionQuery(route.params.submissionId);

  function renderFooter(submission) {
    if (submissionQuery.isPlaceholderData) return null;
    if (submission.canResubmit || submission.canAccept)
      return <RejectionActions key={submission.id} submission={submission} />;
    return <Button label="Find another task" onPress={() => openTab(navigation, 'Tasks')} />;
  }

  function renderTimeline(submission) {
    if (submissionQuery.isPlaceholderData) {
      if (!submissionQuery.isPaused) return <Skeleton layout="detail" />;
      return (
        submission.status === 'rejected' && <Banner tint="rose" title="Reason" message={submission.rejectReason} />
      );
    }
    const openTask = () => navigation.navigate('TaskDetail', { campaignId: submission.campaignId }, { pop: true });
    return (
      <Section title="Timeline" action={{ label: 'View task', onPress: openTask }}>
        <SubmissionTimeline submission={submission} />
      </Section>
    );
  }

  return (
    <DetailScreen title="Your proof" query={submissionQuery} renderFooter={renderFooter}>
      {(submission) => (
        <>
          <SubmissionCard submission={submission} />
          {renderTimeline(submission)}
        </>
      )}
    </DetailScreen>
  );
}
