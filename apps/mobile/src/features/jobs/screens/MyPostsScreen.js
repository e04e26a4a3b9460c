import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';

import { Badge, Card, Divider, IconButton, MessageState, QueryList, Row, Screen, Text } from '../../../components/ui';
import { formatCount } from '../../../utils/formatCount';
import { useMembershipGate } from '../../membership';
import { JobHeading } from '../components/JobCard';
import { formatDeadline } from '../labels';
import { usePostedJobsQuery } from '../queries';

function getStatusBadge(job) {
  if (job.hiddenAt) return { label: 'Hidden', tint: 'rose' };
  return job.isOpen ? { label: formatDeadline(job), tint: 'green' } : { label: 'Closed', tint: 'neutral' };
}

const PostedJobCard = memo(function PostedJobCard({ job }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate(job.hiddenAt ? 'JobDetail' : 'Applicants', { jobId: job.id })}>
      <JobHeading job={job} />
      <Divider />
      <Row wrap justify="space-between">
        <Row>
          <Text weight="semibold">{formatCount(job.applicantCount, 'applicant')}</Text>
          {job.newApplicantCount > 0 && <Badge label={`${job.newApplicantCount} new`} tint="blue" />}
        </Row>
        <Badge {...getStatusBadge(job)} />
      </Row>
    </Card>
  );
});

export function MyPostsScreen({ navigation }) {
  const postedJobsQuery = usePostedJobsQuery();
  const requireMembership = useMembershipGate();
  const startPost = () => requireMembership(() => navigation.navigate('PostJob'));
  return (
    <Screen title="My posts" actions={<IconButton icon={Plus} label="New post" onPress={startPost} />}>
      <QueryList
        query={postedJobsQuery}
        layout="cards"
        renderItem={(job) => <PostedJobCard job={job} />}
        emptyState={
          <MessageState
            icon={Briefcase}
            tint="blue"
            title="Nothing posted yet"
            message="Describe the work, and get applications with a letter and a CV."
            action={{ label: 'Post a job or gig', onPress: startPost }}
          />
        }
      />
    </Screen>
  );
}
