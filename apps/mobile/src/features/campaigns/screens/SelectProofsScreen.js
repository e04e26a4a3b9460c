import { formatNaira } from '@ojaiki/shared';
import Inbox from 'lucide-react-native/icons/inbox';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';

import { getErrorMessage, useIsOnline, useReferenceData } from '../../../api';
import { Banner, Button, ErrorBanner, IconButton, MessageState, QueryList, Screen } from '../../../components/ui';
import { showToast } from '../../../stores/toast';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { playSuccessHaptic } from '../../../utils/haptics';
import { ProofRow } from '../components/ProofRow';
import { CAMPAIGN_ERROR_MESSAGES } from '../errorMessages';
import { useBatchApproveMutation, useProofsQuery } from '../queries';

function isFlagged(proof) {
  return proof.isImageReused || proof.isHandleReused;
}

export function SelectProofsScreen({ navigation, route }) {
  const { campaignId, rewardKobo } = route.params;
  const isOnline = useIsOnline();
  const { maxBatchApprovalCount } = useReferenceData().campaigns;
  const proofsQuery = useProofsQuery(campaignId, 'pending');
  const approveMutation = useBatchApproveMutation(campaignId);
  const [selectedIds, setSelectedIds] = useState([]);
  // A selected proof can leave the queue by approving automatically.
  const submissionIds = selectedIds.filter((id) => proofsQuery.items.some((proof) => proof.id === id));
  const selectedCount = submissionIds.length;
  const unflaggedProofs = proofsQuery.items.filter((proof) => !isFlagged(proof));

  function selectUnflaggedProofs() {
    setSelectedIds(unflaggedProofs.slice(0, maxBatchApprovalCount).map((proof) => proof.id));
  }

  function confirmApproval({ approvedCount }) {
    playSuccessHaptic();
    showToast({ message: `${formatCount(approvedCount, 'proof')} approved and paid.` });
    navigation.goBack();
  }

  function renderProof(proof) {
    const isSelected = submissionIds.includes(proof.id);
    const checkbox = (
      <IconButton
        role="checkbox"
        label={`Select ${proof.earner.name}`}
        aria-checked={isSelected}
        icon={isSelected ? SquareCheck : Square}
        color={isSelected ? 'link' : 'fieldBorder'}
        disabled={!isSelected && selectedCount >= maxBatchApprovalCount}
        style={{ margin: -10 }}
        onPress={() =>
          setSelectedIds(isSelected ? submissionIds.filter((id) => id !== proof.id) : [...submissionIds, proof.id])
        }
      />
    );
    return <ProofRow proof={proof} trailing={checkbox} />;
  }

  return (
    <Screen
      title="Approve several"
      actions={
        <Button
          label={selectedCount > 0 ? 'Clear' : 'Select all'}
          variant="link"
          style={{ marginRight: spacing.md }}
          disabled={selectedCount === 0 && unflaggedProofs.length === 0}
          onPress={selectedCount > 0 ? () => setSelectedIds([]) : selectUnflaggedProofs}
        />
      }
      footer={
        <>
          {approveMutation.error && (
            <ErrorBanner message={getErrorMessage(approveMutation.error.code, CAMPAIGN_ERROR_MESSAGES)} />
          )}
          <Button
            label={
              selectedCount > 0
                ? `Approve ${selectedCount} and pay ${formatNaira(selectedCount * rewardKobo)}`
                : 'Select proofs to approve'
            }
            disabled={selectedCount === 0 || !isOnline}
            isBusy={approveMutation.isPending}
            onPress={() => approveMutation.mutate({ submissionIds }, { onSuccess: confirmApproval })}
          />
        </>
      }
    >
      <QueryList
        query={proofsQuery}
        renderItem={renderProof}
        header={
          proofsQuery.items.some(isFlagged) && (
            <Banner message="Select all skips flagged proofs. Check those yourself." />
          )
        }
        emptyState={
          <MessageState
            icon={Inbox}
            title="No proofs waiting"
            message="We’ll tell you when one arrives."
            action={{ label: 'Back to campaign', onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
