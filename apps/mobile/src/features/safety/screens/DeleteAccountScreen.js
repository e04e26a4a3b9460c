import { formatNaira } from '@ojaiki/shared';
import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';

import { useIsOnline } from '../../../api';
import { Banner, Button, ConfirmSheet, DetailScreen, OfflineBanner, Stack, Text } from '../../../components/ui';
import { DeletionConsequences, RemainingBalanceCard } from '../components/DeletionSummary';
import { useDeleteAccountMutation, useDeletionSummaryQuery } from '../queries';

const ERROR_MESSAGES = {
  pending_withdrawal: 'A withdrawal is on its way to your bank. Try again when it has finished.',
};

export function DeleteAccountScreen({ navigation }) {
  const isOnline = useIsOnline();
  const query = useDeletionSummaryQuery();
  const mutation = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function renderFooter({ pendingWithdrawalKobo }) {
    return (
      <>
        {!isOnline && <OfflineBanner message="Reconnect to delete your account." />}
        {pendingWithdrawalKobo > 0 && (
          <Banner
            tint="amber"
            icon={Hourglass}
            message={`${formatNaira(pendingWithdrawalKobo)} is on its way to your bank. You can delete your account once that has finished.`}
          />
        )}
        <Button
          label="Delete my account"
          variant="danger"
          disabled={!isOnline || pendingWithdrawalKobo > 0}
          onPress={() => setIsConfirming(true)}
        />
      </>
    );
  }

  return (
    <DetailScreen title="Delete account" query={query} renderFooter={renderFooter}>
      {(summary) => (
        <>
          <Stack gap="xs">
            <Text variant="heading">Before you go</Text>
            <Text color="muted">Deleting your account can’t be undone.</Text>
          </Stack>
          {summary.balanceKobo > 0 && <RemainingBalanceCard balanceKobo={summary.balanceKobo} />}
          <DeletionConsequences summary={summary} />
          <Button
            label="Download my data first"
            variant="secondary"
            icon={Download}
            onPress={() => navigation.navigate('DownloadData')}
          />
          <ConfirmSheet
            isOpen={isConfirming}
            title="Delete your account for good?"
            subtitle={
              summary.balanceKobo > 0
                ? `You still have ${formatNaira(summary.balanceKobo)} in your wallet. You’ll be signed out everywhere.`
                : 'You’ll be signed out everywhere.'
            }
            confirmLabel="Yes, delete it"
            cancelLabel="Keep my account"
            isDestructive
            mutation={mutation}
            errorMessages={ERROR_MESSAGES}
            onConfirm={() => mutation.mutate()}
            onClose={() => setIsConfirming(false)}
          />
        </>
      )}
    </DetailScreen>
  );
}
