import { formatNaira } from '@ojaiki/shared';
import { HandCoins, X } from 'lucide-react';
import { useParams } from 'react-router';

import { ActionButton } from '../../components/ActionButton';
import { MemberCard } from '../../components/MemberCard';
import { QueryView } from '../../components/QueryView';
import { Quotation } from '../../components/SnapshotCard';
import { DateTime, formatDateTime } from '../../components/Time';
import { BackLink, Card, Columns, DescriptionList, ImageGallery, Notice, Page } from '../../components/ui';
import { decideDispute, useDisputeQuery } from './queries';

const OPINION_ACTIONS = ['comment', 'review'];

export function DisputePage() {
  const query = useDisputeQuery(useParams().disputeId);
  return (
    <>
      <BackLink to="/disputes">All disputes</BackLink>
      <QueryView query={query}>{(dispute) => <Dispute dispute={dispute} />}</QueryView>
    </>
  );
}

function formatRecord({ approvalCount, decisionCount }) {
  return decisionCount === 0 ? 'None decided yet' : `${approvalCount} of ${decisionCount}`;
}

function Dispute({ dispute }) {
  const { campaign, earner, advertiser } = dispute;
  const isOpen = dispute.status === 'open';
  return (
    <Page
      title={dispute.taskTitle}
      description={`${formatNaira(campaign.rewardKobo)} reward · disputed ${formatDateTime(dispute.createdAt)}`}
      actions={isOpen && <DisputeActions dispute={dispute} />}
    >
      <Columns
        sidebar={
          <>
            <MemberCard title="Earner" member={earner} entries={{ 'Proofs approved': formatRecord(earner) }} />
            <MemberCard
              title="Advertiser"
              member={advertiser}
              entries={{ 'Proofs approved': formatRecord(advertiser) }}
            />
          </>
        }
      >
        {!isOpen && (
          <Notice tone="blue">
            {dispute.status === 'upheld' ? 'The earner was paid' : 'The rejection was kept'}: {dispute.decisionReason}
          </Notice>
        )}
        {isOpen && OPINION_ACTIONS.includes(campaign.action) && (
          <Notice tone="blue">
            An unfavourable opinion is no reason to reject a proof. If that is why, pay the earner.
          </Notice>
        )}
        <Card title="What the earner says">
          <Quotation>{dispute.note}</Quotation>
        </Card>
        <Card title="What the task asked for">
          <DescriptionList
            entries={{
              Link: campaign.targetUrl && (
                <a href={campaign.targetUrl} target="_blank" rel="noreferrer" className="text-link hover:underline">
                  {campaign.targetUrl}
                </a>
              ),
              Instructions: campaign.instructions || 'No extra instructions',
            }}
          />
        </Card>
        {dispute.attempts.map((attempt) => (
          <AttemptCard key={attempt.id} attempt={attempt} />
        ))}
      </Columns>
    </Page>
  );
}

function AttemptCard({ attempt }) {
  return (
    <Card title={`Attempt ${attempt.attempt}`} aside={<DateTime value={attempt.createdAt} />}>
      {attempt.isImageReused && <Notice>The same screenshot was sent for another proof.</Notice>}
      {attempt.isHandleReused && <Notice>Another account has used this handle.</Notice>}
      <ImageGallery
        isLarge
        images={attempt.photos.map(({ url }, index) => ({ url, label: `Screenshot ${index + 1}` }))}
      />
      <DescriptionList
        entries={{ Handle: attempt.handle, Note: attempt.proofText, 'Rejected because': attempt.rejectReason }}
      />
    </Card>
  );
}

function DisputeActions({ dispute: { id, campaign, earner } }) {
  const reward = formatNaira(campaign.rewardKobo);
  const buildDecisionProps = (isUpheld) => ({
    reasonReader: 'The earner and the advertiser',
    performAction: (reason) => decideDispute(id, { isUpheld, reason }),
    successPath: '/disputes',
  });
  return (
    <>
      <ActionButton
        label="Keep the rejection"
        icon={X}
        variant="dangerOutline"
        title="Keep the rejection?"
        description={`${earner.name} is not paid and the slot is released. This is final.`}
        successMessage="Rejection kept. Both sides have been told."
        {...buildDecisionProps(false)}
      />
      <ActionButton
        label="Pay the earner"
        icon={HandCoins}
        variant="primary"
        title={`Pay ${earner.name} ${reward}?`}
        description="The reward comes from the campaign’s escrow. This is final."
        successMessage={`${reward} paid to ${earner.name}.`}
        {...buildDecisionProps(true)}
      />
    </>
  );
}
