import { formatNaira } from '@ojaiki/shared';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useReferenceData } from '../../../api';
import { AmountField, FormScreen, TextField, useAppForm } from '../../../components/forms';
import { Card, IconButton, SummaryRow, Text } from '../../../components/ui';
import { showToast } from '../../../stores/toast';
import { playSuccessHaptic } from '../../../utils/haptics';
import { usePushPermissionPrompt } from '../../notifications';
import { isOpinionTask } from '../../tasks';
import { useBalancesQuery } from '../../wallet';
import { CostSummary } from '../components/CostSummary';
import { PaymentSheet } from '../components/PaymentSheet';
import { TargetFields } from '../components/TargetFields';
import { CAMPAIGN_ERROR_MESSAGES } from '../errorMessages';
import { buildCampaignSchema, buildCampaignValues, computeCost } from '../formSchemas';
import { buildTargetQueryOptions, useCreateCampaignMutation } from '../queries';

const INSTRUCTIONS_HINT = 'Never ask for a password, a code or a payment.';
const OPINION_HINT = `People give their own opinion and say that they were paid. You can’t set a rating or the words. ${INSTRUCTIONS_HINT}`;

/** `route.params.repeatedCampaign` fills the form from an earlier campaign. */
export function AdvertiseScreen({ navigation, route }) {
  // A link can set the parameter to any string.
  const repeatedCampaign = route.params?.repeatedCampaign?.id ? route.params.repeatedCampaign : null;
  const draftName = `campaign:${repeatedCampaign?.id ?? 'new'}`;
  const queryClient = useQueryClient();
  const limits = useReferenceData().campaigns;
  const balanceKobo = useBalancesQuery().data?.balanceKobo;
  const promptForPush = usePushPermissionPrompt();
  const [order, setOrder] = useState(null);

  const { form, deleteFormDraft } = useAppForm({
    schema: buildCampaignSchema(limits),
    defaultValues: buildCampaignValues(repeatedCampaign),
    draftName,
  });
  const [action, rewardText, quantityText] = useWatch({
    control: form.control,
    name: ['action', 'rewardKobo', 'quantity'],
  });
  const cost = computeCost({ rewardText, quantityText }, limits);

  const checkMutation = useMutation({
    mutationFn: (values) => queryClient.fetchQuery(buildTargetQueryOptions(values.targetUrl)),
    // After a mismatch the form switches its platform and says so, and the user continues again.
    onSuccess: (target, values) =>
      target.platform === values.platform && setOrder({ ...values, targetUrl: target.url }),
  });
  const createMutation = useCreateCampaignMutation({
    name: draftName,
    onCreated: (campaignId) => {
      deleteFormDraft();
      playSuccessHaptic();
      showToast({ message: 'Your campaign is live. We’ll tell you when proofs arrive.' });
      navigation.replace('CampaignDetail', { campaignId });
      promptForPush();
    },
  });

  function startCampaign() {
    setOrder(null);
    createMutation.mutate(order);
  }

  return (
    <FormScreen
      title="Advertise"
      actions={<IconButton icon={ListChecks} label="My campaigns" onPress={() => navigation.navigate('MyCampaigns')} />}
      form={form}
      footerNote={cost && <SummaryRow label="Total with fee" value={formatNaira(cost.totalKobo)} isTotal />}
      submitLabel="Continue"
      onSubmit={checkMutation.mutate}
      mutation={checkMutation.isPending || checkMutation.isError ? checkMutation : createMutation}
      errorMessages={CAMPAIGN_ERROR_MESSAGES}
    >
      <TargetFields />
      <AmountField name="rewardKobo" label="Reward per person" hint={`At least ${formatNaira(limits.minRewardKobo)}`} />
      <TextField name="quantity" label="Number of people" hint={`At least ${limits.minQuantity}`} inputMode="numeric" />
      <TextField
        name="targetName"
        label="Page or business name"
        hint="Shown on the task instead of the link."
        isOptional
      />
      <TextField
        name="instructions"
        label="Instructions"
        hint={isOpinionTask({ action }) ? OPINION_HINT : INSTRUCTIONS_HINT}
        isOptional
        multiline
        characterLimit={limits.maxInstructionsLength}
      />
      {cost && (
        <Card>
          <CostSummary cost={cost} balanceKobo={balanceKobo} />
          <Text variant="small" color="muted">
            Cancel at any time, and unused slots come back to your wallet with their fee.
          </Text>
        </Card>
      )}
      {order && cost && (
        <PaymentSheet {...{ order, cost, balanceKobo }} onConfirm={startCampaign} onClose={() => setOrder(null)} />
      )}
    </FormScreen>
  );
}
