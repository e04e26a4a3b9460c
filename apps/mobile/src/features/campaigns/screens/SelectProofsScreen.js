import { formatNaira } from '@ojaiki/shared';
import Inbox from 'lucide-react-native/icons/inbox';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';

import { getErrorMessage, useIsOnline, useReferenceData } from '../../../api';
import { Button, ErrorBanner, IconButton, MessageState, QueryList, Screen } from '../../../components/ui';
import { showToast } from '../../../stores/toast';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { playSuccessHaptic } from '../../../utils/haptics';
import { ProofRow } from '../components/ProofRow';
import { useBatchApproveMutation, useProofsQuery } from '../queries';

export function SelectProofsScreen({ navigation, route }) {
  const { campaignId, rewardKobo } = route.params;
  const isOnline = useIsOnline();
  const { maxBatchApprovalCount } = useReferenceData().campaigns;
  const proofsQuery = useProofsQuery(campaignId, 'pending');
  const approveMutation = useBatchApproveMutation(campaignId);
  const [selectedIds, setSelectedIds] = useState([]);
  // A selected proof can leave the queue by approving automatically.
  const submissionIds = selectedIds.filter((id) => proofsQuery.items.some((proof) => proof.id === id));
  const count = submissionIds.length;

  // A flagged proof deserves a look, so it is selected only by hand.
  function selectUnflaggedProofs() {
    const proofs = proofsQuery.items.filter((proof) => !proof.isImageReused && !proof.isHandleReused);
    setSelectedIds(proofs.slice(0, maxBatchApprovalCount).map((proof) => proof.id));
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
        disabled={!isSelected && count >= maxBatchApprovalCount}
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
          label={count > 0 ? 'Clear' : 'Select all'}
          variant="link"
          style={{ marginRight: spacing.md }}
          onPress={count > 0 ? () => setSelectedIds([]) : selectUnflaggedProofs}
        />
      }
      footer={
        <>
          {approveMutation.error && <ErrorBanner message={getErrorMessage(approveMutation.error.code)} />}
          <Button
            label={
              count > 0 ? `Approve ${count} and pay ${formatNaira(count * rewardKobo)}` : 'Select proofs to approve'
            }
            disabled={count === 0 || !isOnline}
            isBusy={approveMutation.isPending}
            onPress={() => approveMutation.mutate({ submissionIds }, { onSuccess: confirmApproval })}
          />
        </>
      }
    >
      <QueryList
        query={proofsQuery}
        renderItem={renderProof}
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
