import { formatNaira } from '@ojaiki/shared';
import { Ban, HandCoins, LockKeyholeOpen, RotateCcw } from 'lucide-react';

import { ActionButton } from '../../components/ActionButton';
import { clearWithdrawalSuspension, restoreMember, returnRemainder, suspendMember } from './queries';

export const SUSPENSION_DESCRIPTION =
  'Their listings are hidden, their campaigns pause, and they can’t post, submit or withdraw. You can restore them later.';

export function MemberActions({ member }) {
  return (
    <>
      {member.shortfallKobo > 0 && (
        <ActionButton
          label="Allow withdrawals"
          icon={LockKeyholeOpen}
          title={`Let ${member.name} withdraw again?`}
          description={`The shortfall of ${formatNaira(member.shortfallKobo)} is closed. Nothing is taken from their wallet.`}
          performAction={(reason) => clearWithdrawalSuspension(member.id, reason)}
          successMessage={`${member.name} can withdraw again.`}
        />
      )}
      {member.status === 'active' && (
        <ActionButton
          label="Suspend"
          icon={Ban}
          variant="dangerOutline"
          title={`Suspend ${member.name}?`}
          description={SUSPENSION_DESCRIPTION}
          reasonReader={member.name}
          performAction={(reason) => suspendMember(member.id, reason)}
          successMessage={`${member.name} is suspended.`}
        />
      )}
      {member.status === 'suspended' && (
        <ActionButton
          label="Restore"
          icon={RotateCcw}
          variant="primary"
          title={`Restore ${member.name}?`}
          description="Their listings return and they can use the app again. Their campaigns stay paused until they resume them."
          performAction={(reason) => restoreMember(member.id, reason)}
          successMessage={`${member.name} is restored.`}
        />
      )}
      {member.status === 'deleted' && member.balanceKobo > 0 && (
        <ActionButton
          label="Return balance"
          icon={HandCoins}
          variant="primary"
          title={`Return ${formatNaira(member.balanceKobo)}?`}
          description="The money moves to the live account that has confirmed this account’s email. It can go nowhere else."
          performAction={(reason) => returnRemainder(member.id, reason)}
          successMessage={({ amountKobo, recipient }) => `${formatNaira(amountKobo)} moved to ${recipient.name}.`}
        />
      )}
    </>
  );
}
