import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Banner, Chip, DetailScreen, IconButton, Row, Section, Text } from '../../../components/ui';
import { useUserId } from '../../../stores/session';
import { MemberCard, useShareListing } from '../../members';
import { HiddenNotice, SafetyMenu, ScamWarning } from '../../safety';
import { JobFooter, PosterMenu } from '../components/JobActions';
import { JobOverview } from '../components/JobOverview';
import { PendingDetails } from '../components/PendingDetails';
import { useJobQuery } from '../queries';

const APPLICATION_NOTICES = {
  pending: { tint: 'blue', message: 'You’ve applied. We’ll tell you when they reply.' },
  accepted: { tint: 'green', message: 'Your application was accepted.' },
  rejected: { tint: 'neutral', message: 'Your application wasn’t successful this time.' },
};

export function JobDetailScreen({ route }) {
  const jobQuery = useJobQuery(route.params.jobId);
  const shareListing = useShareListing();
  const isOwnJob = useUserId() === jobQuery.data?.posterId;

  function renderActions(job) {
    const owner = { id: job.posterId, name: job.posterName };
    return (
      <>
        <IconButton
          icon={Share2}
          label="Share"
          onPress={() => shareListing({ path: `jobs/${job.id}`, title: job.title })}
        />
        {isOwnJob ? (
          !jobQuery.isPlaceholderData && <PosterMenu job={job} />
        ) : (
          <SafetyMenu targetType="job" targetId={job.id} owner={owner} />
        )}
      </>
    );
  }

  return (
    <DetailScreen
      title={jobQuery.data?.kind === 'gig' ? 'Gig' : 'Job'}
      query={jobQuery}
      renderActions={renderActions}
      renderFooter={(job) => <JobFooter job={job} isOwnJob={isOwnJob} />}
    >
      {(job) => (
        <>
          {job.hiddenAt && <HiddenNotice reason={job.hiddenReason} hiddenAt={job.hiddenAt} />}
          {job.isScamFlagged && <ScamWarning />}
          {job.applicationStatus && <Banner {...APPLICATION_NOTICES[job.applicationStatus]} />}
          <JobOverview job={job} />
          {job.skills.length > 0 && (
            <Section title="Skills">
              <Row wrap>
                {job.skills.map((skill) => (
                  <Chip key={skill} label={skill} />
                ))}
              </Row>
            </Section>
          )}
          <Section title={`About this ${job.kind}`}>
            {jobQuery.isPlaceholderData ? (
              <>
                <Text numberOfLines={3}>{job.descriptionExcerpt}</Text>
                <PendingDetails query={jobQuery} />
              </>
            ) : (
              <Text selectable>{job.description}</Text>
            )}
          </Section>
          {job.poster && !isOwnJob && (
            <Section title="Posted by">
              <MemberCard member={job.poster} />
              <Banner icon={ShieldCheck} message="Never pay anyone to get a job." />
            </Section>
          )}
        </>
      )}
    </DetailScreen>
  );
}
