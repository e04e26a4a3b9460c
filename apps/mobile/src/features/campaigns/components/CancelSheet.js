import { formatNaira } from '@ojaiki/shared';

import { ConfirmSheet, SummaryRow, Text } from '../../../components/ui';
import { showToast } from '../../../stores/toast';
import { formatCount } from '../../../utils/formatCount';
import { playSuccessHaptic } from '../../../utils/haptics';
import { CAMPAIGN_ERROR_MESSAGES } from '../errorMessages';
import { useCancelMutation } from '../queries';

export function CancelSheet({ campaign: { id, budget, slotsLeft, heldCount }, onClose }) {
  const cancelMutation = useCancelMutation(id);
  const refundText =
    slotsLeft > 0
      ? `You get back ${formatCount(slotsLeft, 'unused slot')} with the fee.`
      : 'Every slot is taken, so nothing is refunded yet.';

  function confirmRefund(cancelledCampaign) {
    onClose();
    playSuccessHaptic();
    const { refundedKobo } = cancelledCampaign.budget;
    showToast({
      message:
        refundedKobo > 0 ? `Cancelled. ${formatNaira(refundedKobo)} is back in your wallet.` : 'Campaign cancelled.',
    });
  }

  return (
    <ConfirmSheet
      isOpen
      title="Cancel this campaign?"
      subtitle={`${refundText} This can’t be undone.`}
      confirmLabel="Cancel and refund"
      cancelLabel="Keep campaign"
      isDestructive
      mutation={cancelMutation}
      errorMessages={CAMPAIGN_ERROR_MESSAGES}
      onConfirm={() => cancelMutation.mutate(budget.refundableKobo, { onSuccess: confirmRefund })}
      onClose={onClose}
    >
      <SummaryRow label="Refund now" value={formatNaira(budget.refundableKobo)} isTotal />
      {heldCount > 0 && (
        <Text variant="small" color="muted">
          {`${formatNaira(budget.heldKobo)} stays held for ${formatCount(heldCount, 'person', 'people')} who already started. Each is paid if their proof is approved, and refunded to you if not.`}
        </Text>
      )}
    </ConfirmSheet>
  );
}
