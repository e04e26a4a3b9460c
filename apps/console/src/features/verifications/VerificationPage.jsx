import { BadgeCheck, Check, X } from 'lucide-react';
import { useParams } from 'react-router';

import { ActionButton } from '../../components/ActionButton';
import { MemberCard } from '../../components/MemberCard';
import { QueryView } from '../../components/QueryView';
import { Quotation, SnapshotCard } from '../../components/SnapshotCard';
import { formatDate, formatDateTime } from '../../components/Time';
import { BackLink, Card, Columns, ImageGallery, Notice, Page } from '../../components/ui';
import { QUEUES } from '../../queues';
import { VERIFICATION_KINDS } from './kinds';
import { decideVerification, useVerificationCaseQuery } from './queries';

export function VerificationPage({ kind }) {
  const query = useVerificationCaseQuery(useParams().requestId);
  const queue = QUEUES[VERIFICATION_KINDS[kind].queueName];
  return (
    <>
      <BackLink to={queue.path}>All {queue.label.toLowerCase()}</BackLink>
      <QueryView query={query}>{(request) => <VerificationCase request={request} queuePath={queue.path} />}</QueryView>
    </>
  );
}

function VerificationCase({ request, queuePath }) {
  const { member, listing, subjectFingerprint } = request;
  const { approvalDescription, checklist, getImageLabel } = VERIFICATION_KINDS[request.kind];
  const buildDecisionProps = (isApproved) => ({
    performAction: (reason) => decideVerification(request.id, { isApproved, reason, subjectFingerprint }),
    successPath: queuePath,
  });

  return (
    <Page
      title={listing?.title ?? member.name}
      description={`Requested ${formatDateTime(request.createdAt)}`}
      actions={
        <>
          <ActionButton
            label="Reject"
            icon={X}
            variant="dangerOutline"
            title="Reject this request?"
            description="Say what to fix. They can send a new request straight away."
            reasonReader={member.name}
            successMessage={`Rejected. ${member.name} has been told.`}
            {...buildDecisionProps(false)}
          />
          <ActionButton
            label="Verify"
            icon={BadgeCheck}
            variant="primary"
            title={`Verify ${listing?.title ?? member.name}?`}
            description={`${approvalDescription} Do not write a document number in the reason.`}
            successMessage={`Verified. ${member.name} has been told.`}
            {...buildDecisionProps(true)}
          />
        </>
      }
    >
      <Columns
        sidebar={
          <>
            <MemberCard
              title="Account"
              member={member}
              entries={{
                'Date of birth': member.dateOfBirth && formatDate(member.dateOfBirth),
                'Upheld reports': member.actionedReportCount,
              }}
            />
            <Checklist items={checklist} />
          </>
        }
      >
        {request.previousRejectionReasons.map((reason, index) => (
          <Notice key={index}>
            Attempt {index + 1} was rejected: {reason}
          </Notice>
        ))}
        <Card title={request.documentLabel ?? 'Evidence'}>
          <ImageGallery
            isLarge
            images={request.imageUrls.map((url, index) => ({ url, label: getImageLabel(index) }))}
          />
          {request.note && <Quotation>{request.note}</Quotation>}
        </Card>
        {listing && <SnapshotCard title="Listing" snapshot={listing} />}
      </Columns>
    </Page>
  );
}

function Checklist({ items }) {
  return (
    <Card title="What to check">
      <ul className="space-y-2.5 text-sm">
        {items.map((item) => (
          <li key={item} className="flex gap-2.5">
            <Check size={16} className="mt-0.5 shrink-0 text-link" />
            {item}
          </li>
        ))}
      </ul>
    </Card>
  );
}
