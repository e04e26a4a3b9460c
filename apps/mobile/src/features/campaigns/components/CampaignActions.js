import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';

import { showErrorToast, useIsOnline } from '../../../api';
import { ActionSheet, Button, IconButton } from '../../../components/ui';
import { showToast } from '../../../stores/toast';
import { CAMPAIGN_ERROR_MESSAGES } from '../errorMessages';
import { isLiveCampaign } from '../labels';
import { usePauseMutation } from '../queries';
import { CancelSheet } from './CancelSheet';

function useCampaignActions(campaign) {
  const navigation = useNavigation();
  const pauseMutation = usePauseMutation(campaign.id);

  // Awaited, because the callbacks of `mutate` do not run once the Resume button has unmounted.
  async function setIsPaused(isPaused) {
    try {
      await pauseMutation.mutateAsync(isPaused);
      showToast({ message: isPaused ? 'Campaign paused.' : 'Your campaign is live again.' });
    } catch (error) {
      showErrorToast(error, CAMPAIGN_ERROR_MESSAGES);
    }
  }

  return {
    pauseCampaign: () => setIsPaused(true),
    resumeCampaign: () => setIsPaused(false),
    repeatCampaign: () => navigation.push('Advertise', { repeatedCampaign: campaign }),
    isPending: pauseMutation.isPending,
  };
}

/** The next step for a campaign that takes no new earners. */
export function InactiveCampaignButton({ campaign }) {
  const isOnline = useIsOnline();
  const { resumeCampaign, repeatCampaign, isPending } = useCampaignActions(campaign);
  if (campaign.status !== 'paused') return <Button label="Repeat campaign" icon={Repeat} onPress={repeatCampaign} />;
  return (
    <Button label="Resume campaign" icon={Play} isBusy={isPending} disabled={!isOnline} onPress={resumeCampaign} />
  );
}

export function CampaignMenu({ campaign }) {
  const { pauseCampaign, repeatCampaign } = useCampaignActions(campaign);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  const actions = [
    campaign.status === 'active' && {
      title: 'Pause campaign',
      subtitle: 'Nobody new can start. Those who have can finish.',
      icon: Pause,
      onPress: pauseCampaign,
    },
    {
      title: 'Repeat campaign',
      subtitle: 'People you have already paid won’t see it.',
      icon: Repeat,
      onPress: repeatCampaign,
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
