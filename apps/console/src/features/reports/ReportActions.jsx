import { Ban, Check, Trash2 } from 'lucide-react';

import { ActionButton } from '../../components/ActionButton';
import { SUSPENSION_DESCRIPTION } from '../members/MemberActions';
import { decideReportCase } from './queries';

export function ReportActions({ reportCase: { targetId, targetType, owner } }) {
  const isListing = targetType !== 'user';
  const isOwnerActive = owner.status === 'active';
  const buildDecisionProps = (outcome) => ({
    performAction: (reason) => decideReportCase(targetId, { outcome, reason }),
    successPath: '/reports',
  });

  return (
    <>
      <ActionButton
        label="Dismiss"
        icon={Check}
        title="Dismiss these reports?"
        description="Nothing is wrong. If the reports hid this item, it becomes visible again, and any scam warning goes."
        successMessage="Reports dismissed."
        {...buildDecisionProps('dismiss')}
      />
      {isListing && (
        <ActionButton
          label="Remove"
          icon={Trash2}
          variant="dangerOutline"
          title="Remove this for good?"
          description={`It disappears from the app and can’t be restored.${targetType === 'campaign' ? ' The campaign is cancelled and its free slots are refunded.' : ''}`}
          reasonReader={owner.name}
          successMessage="Removed. The owner has been told."
          {...buildDecisionProps('remove')}
        />
      )}
      {isOwnerActive && (
        <ActionButton
          label={isListing ? 'Remove and suspend' : 'Suspend'}
          icon={Ban}
          variant="dangerOutline"
          title={`Suspend ${owner.name}?`}
          description={`${isListing ? 'This item is removed for good. ' : ''}${SUSPENSION_DESCRIPTION}`}
          reasonReader={owner.name}
          successMessage={`${owner.name} is suspended.`}
          {...buildDecisionProps('suspend')}
        />
      )}
      {!isListing && !isOwnerActive && (
        <ActionButton
          label="Uphold"
          title="Uphold these reports?"
          description="The account is already suspended or deleted. The reports are closed and stay on its record."
          successMessage="Reports upheld."
          {...buildDecisionProps('remove')}
        />
      )}
    </>
  );
}
