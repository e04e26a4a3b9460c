import { formatNaira } from '@ojaiki/shared';
import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';

import { getErrorMessage } from '../../../api';
import { ActionSheet, ConfirmSheet, IconButton, SummaryRow, Text } from '../../../components/ui';
import { showToast } from '../../../stores/toast';
import { formatCount } from '../../../utils/formatCount';
import { playSuccessHaptic } from '../../../utils/haptics';
import { CAMPAIGN_ERROR_MESSAGES } from '../errorMessages';
import { isLiveCampaign } from '../labels';
import { useCancelMutation, usePauseMutation } from '../queries';

function CancelSheet({ campaign: { id, budget, slotsLeft, heldCount }, onClose }) {
  const cancelMutation = useCancelMutation(id);

  function confirmRefund(cancelledCampaign) {
    onClose();
    playSuccessHaptic();
    showToast({ message: `Cancelled. ${formatNaira(cancelledCampaign.budget.refundedKobo)} is back in your wallet.` });
  }

  return (
    <ConfirmSheet
      isOpen
      title="Cancel this campaign?"
      subtitle={`You get back ${formatCount(slotsLeft, 'unused slot')} with the fee. This can’t be undone.`}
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

export function CampaignMenu({ campaign }) {
  const navigation = useNavigation();
  const pauseMutation = usePauseMutation(campaign.id);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  function setIsPaused(isPaused) {
    pauseMutation.mutate(isPaused, {
      onSuccess: () => showToast({ message: isPaused ? 'Campaign paused.' : 'Your campaign is live again.' }),
      onError: (error) => showToast({ message: getErrorMessage(error.code, CAMPAIGN_ERROR_MESSAGES), isError: true }),
    });
  }

  const actions = [
    campaign.status === 'active' && {
      title: 'Pause',
      subtitle: 'Nobody new can start. Those who have can finish.',
      icon: Pause,
      onPress: () => setIsPaused(true),
    },
    campaign.status === 'paused' && { title: 'Resume', icon: Play, tint: 'green', onPress: () => setIsPaused(false) },
    {
      title: 'Repeat campaign',
      subtitle: 'People you have already paid won’t see it.',
      icon: Repeat,
      onPress: () => navigation.push('Advertise', { repeatedCampaign: campaign }),
    },
    isLiveCampaign(campaign) && {
      title: 'Cancel campaign',
      icon: CircleX,
      isDestructive: true,
      onPress: () => setSheetName('cancel'),
    },
  ];
  return (
    <>
      <IconButton icon={Ellipsis} label="Campaign options" onPress={() => setSheetName('menu')} />
      <ActionSheet
        isOpen={sheetName === 'menu'}
        title="Campaign"
        actions={actions.filter(Boolean)}
        onClose={closeSheet}
      />
      {sheetName === 'cancel' && <CancelSheet campaign={campaign} onClose={closeSheet} />}
    </>
  );
}
