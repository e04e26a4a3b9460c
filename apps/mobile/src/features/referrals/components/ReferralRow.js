import { formatNaira } from '@ojaiki/shared';
import { memo } from 'react';

import { AmountText, Avatar, ListRow } from '../../../components/ui';
import { formatDate } from '../../../utils/dates';

const STATE_LABELS = {
  joined: 'Not a member yet',
  member_paid: 'Member, with no bonus due',
  bonus_paid: 'Bonus paid',
  bonus_reversed: 'Membership refunded',
};

export const ReferralRow = memo(function ReferralRow({ referral }) {
  const { inviteeName, state, bonusKobo, createdAt } = referral;
  return (
    <ListRow
      leading={<Avatar name={inviteeName} size={40} />}
      title={inviteeName}
      subtitle={`${STATE_LABELS[state]}\nJoined ${formatDate(createdAt)}`}
      trailing={state === 'bonus_paid' && <AmountText color="link">+{formatNaira(bonusKobo)}</AmountText>}
    />
  );
});
