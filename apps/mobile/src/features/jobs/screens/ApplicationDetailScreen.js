import { useEffect } from 'react';

import { useIsOnline } from '../../../api';
import { Banner, Card, DetailScreen, Row, RowGroup, Section, Text } from '../../../components/ui';
import { useUserId } from '../../../stores/session';
import { ContactBar, MemberCard } from '../../members';
import { SafetyMenu } from '../../safety';
import { useApplicationQuery, useMarkViewedMutation } from '../applicationQueries';
import { ApplicationCard } from '../components/ApplicationCards';
import { ApplicantBadge } from '../components/ApplicationStatus';
import { CvRow, OpenCvButton } from '../components/CvRows';
import { DecisionButtons } from '../components/DecisionButtons';
import { PendingDetails } from '../components/PendingDetails';

function hasContactMethod({ contact }) {
  return Object.values(contact ?? {}).some(Boolean);
}

function ApplicationContents({ application }) {
  const { cv } = application;
  return (
    <>
      <Section title="Cover letter">
        <Card>
          <Text selectable>{application.coverLetter}</Text>
        </Card>
      </Section>
      <Section title="CV">
        <RowGroup>
          <CvRow cv={cv} trailing={<OpenCvButton cv={cv} applicationId={application.id} />} />
        </RowGroup>
      </Section>
    </>
  );
}

function ReceivedApplication({ query }) {
  const application = query.data;
  const { id, applicant, contact, jobTitle, viewedAt } = application;
  const isOnline = useIsOnline();
  const { mutate: markViewed } = useMarkViewedMutation();
  useEffect(() => {
    if (isOnline && !viewedAt) markViewed(id);
  }, [id, isOnline, viewedAt, markViewed]);

  const contactBar = hasContactMethod(application) && (
    <ContactBar
      contact={contact}
      listingTitle={jobTitle}
      message={`Hello, this is about your application for “${jobTitle}” on Ojaiki.`}
    />
  );
  const decisionButtons = <DecisionButtons application={application} />;
  const isContactPrimary = application.status === 'accepted' && contactBar;
  return (
    <DetailScreen
      title="Applicant"
      query={query}
      renderActions={() => <SafetyMenu targetType="user" targetId={applicant.id} owner={applicant} />}
      renderFooter={() => (isContactPrimary ? contactBar : decisionButtons)}
    >
      {() => (
        <>
          <MemberCard member={applicant} />
          <Row justify="space-between">
            <Text variant="small" color="muted" style={{ flex: 1 }}>{`Applied for ${jobTitle}`}</Text>
            <ApplicantBadge application={application} />
          </Row>
          <ApplicationContents application={application} />
          {isContactPrimary ? decisionButtons : contactBar && <Section title="Contact">{contactBar}</Section>}
          {contact && !contactBar && <Banner message="They gave no contact details. Look for a number in their CV." />}
        </>
      )}
    </DetailScreen>
  );
}

function OwnApplication({ query, onOpenJob }) {
  function renderFooter(application) {
    const { contact, jobTitle } = application;
    const message = `Hello, thank you for accepting my application for “${jobTitle}” on Ojaiki.`;
    return hasContactMethod(application) && <ContactBar contact={contact} listingTitle={jobTitle} message={message} />;
  }

  return (
    <DetailScreen title="Application" query={query} renderFooter={renderFooter}>
      {(application) => (
        <>
          <ApplicationCard application={application} onPress={() => onOpenJob(application.jobId)} />
          {application.status === 'accepted' && (
            <Banner
              tint="green"
              title="You’ve been accepted"
              message={`${hasContactMethod(application) ? 'Contact them below.' : 'Expect them to contact you.'} Never pay a fee to start work.`}
            />
          )}
          {application.cv ? <ApplicationContents application={application} /> : <PendingDetails query={query} />}
        </>
      )}
    </DetailScreen>
  );
}

export function ApplicationDetailScreen({ navigation, route }) {
  const query = useApplicationQuery(route.params.applicationId);
  const userId = useUserId();
  const applicant = query.data?.applicant;
  return applicant && applicant.id !== userId ? (
    <ReceivedApplication query={query} />
  ) : (
    <OwnApplication query={query} onOpenJob={(jobId) => navigation.push('JobDetail', { jobId })} />
  );
}
