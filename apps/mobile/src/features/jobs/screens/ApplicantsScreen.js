import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { Card, MessageState, QueryFallbackScreen, QueryList, Screen } from '../../../components/ui';
import { useShareListing } from '../../members';
import { useApplicantsQuery } from '../applicationQueries';
import { ApplicantCard } from '../components/ApplicationCards';
import { StatusFilter } from '../components/ApplicationStatus';
import { PosterMenu } from '../components/JobActions';
import { JobHeading } from '../components/JobCard';
import { useJobQuery } from '../queries';

export function ApplicantsScreen({ navigation, route }) {
  const { jobId } = route.params;
  const [status, setStatus] = useState(null);
  const applicantsQuery = useApplicantsQuery(jobId, status);
  const { data: job, isPlaceholderData } = useJobQuery(jobId);
  const shareListing = useShareListing();
  if (applicantsQuery.error?.status === 404) return <QueryFallbackScreen title="Applicants" query={applicantsQuery} />;

  const header = (
    <>
      {job && (
        <Card onPress={() => navigation.navigate('JobDetail', { jobId }, { pop: true })}>
          <JobHeading job={job} />
        </Card>
      )}
      <StatusFilter status={status} onChange={setStatus} />
    </>
  );
  const emptyContent = job?.isOpen
    ? {
        message: 'We’ll tell you when someone applies. Sharing your post on WhatsApp helps.',
        action: { label: 'Share this post', onPress: () => shareListing({ path: `jobs/${jobId}`, title: job.title }) },
      }
    : {
        message: 'Nobody has applied to this post.',
        action: { label: 'See my posts', onPress: () => navigation.navigate('MyPosts', undefined, { pop: true }) },
      };
  return (
    <Screen title="Applicants" actions={job && !isPlaceholderData && <PosterMenu job={job} />}>
      <QueryList
        query={applicantsQuery}
        layout="cards"
        header={header}
        renderItem={(application) => <ApplicantCard application={application} />}
        onClearFilters={status ? () => setStatus(null) : undefined}
        emptyState={<MessageState icon={Users} tint="blue" title="No applicants yet" {...emptyContent} />}
      />
    </Screen>
  );
}
