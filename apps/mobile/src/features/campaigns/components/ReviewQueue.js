import { formatNaira } from '@ojaiki/shared';
import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { getErrorMessage, showErrorToast, useIsOnline } from '../../../api';
import { Button, Card, ErrorBanner, ListRow, Row, RowGroup, Section, Skeleton } from '../../../components/ui';
import { showToast } from '../../../stores/toast';
import { playSuccessHaptic } from '../../../utils/haptics';
import { ProofPhotos } from '../../tasks';
import { CAMPAIGN_ERROR_MESSAGES } from '../errorMessages';
import { useApproveMutation, useRejectMutation } from '../queries';
import { ProofBadges, ProofDetails, ProofNote } from './ProofDetails';
import { RejectSheet } from './RejectSheet';

const MIN_WIDTH_FOR_SIDE_BADGES = 380;

function ReviewCard({ proof, isApproving, onApprove, onReject }) {
  const disabled = !useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const photoWidth = width / 3;
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_SIDE_BADGES;
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <ProofPhotos photos={proof.photos} width={photoWidth} height={photoWidth * 1.28} />
        <ProofDetails proof={proof}>{!isNarrow && <ProofBadges proof={proof} />}</ProofDetails>
      </Row>
      {isNarrow && <ProofBadges proof={proof} />}
      <ProofNote proof={proof} />
      <Row>
        <Button
          label="Reject"
          variant="dangerSecondary"
          fill
          isCompact
          disabled={disabled || isApproving}
          onPress={onReject}
        />
        <Button label="Approve" fill isCompact disabled={disabled} isBusy={isApproving} onPress={onApprove} />
      </Row>
    </Card>
  );
}

function EmptyQueue({ proofsQuery }) {
  if (proofsQuery.isError) {
    const action = { label: 'Retry', onPress: () => proofsQuery.refetch() };
    return <ErrorBanner message={getErrorMessage(proofsQuery.error.code)} action={action} />;
  }
  if (proofsQuery.isLoading) return <Skeleton layout="detail" />;
  const texts = proofsQuery.isPaused
    ? { title: 'Proofs need a connection', subtitle: 'Reconnect to review them.' }
    : { title: 'No proofs waiting', subtitle: 'We’ll tell you when one arrives.' };
  return (
    <RowGroup>
      <ListRow icon={Inbox} tint="green" {...texts} />
    </RowGroup>
  );
}

/** Shows the oldest pending proof, and the next one after each decision. */
export function ReviewQueue({ campaign, proofsQuery }) {
  const navigation = useNavigation();
  const approveMutation = useApproveMutation(campaign.id);
  const rejectMutation = useRejectMutation(campaign.id);
  // The sheet keeps its own proof, because the queue can advance while it is open.
  const [rejectedProofId, setRejectedProofId] = useState(null);
  const [proof] = proofsQuery.items;

  function approveProof() {
    const message = `Approved. ${proof.earner.name} was paid ${formatNaira(campaign.rewardKobo)}.`;
    approveMutation.mutate(
      { submissionIds: [proof.id] },
      {
        onSuccess: () => {
          playSuccessHaptic();
          showToast({ message });
        },
        onError: (error) => showErrorToast(error, CAMPAIGN_ERROR_MESSAGES),
      },
    );
  }

  function closeRejectSheet() {
    setRejectedProofId(null);
    rejectMutation.reset();
  }

  function rejectProof(reason) {
    const onSuccess = () => {
      closeRejectSheet();
      showToast({ message: 'Rejected. We’ve sent them your reason.' });
    };
    rejectMutation.mutate({ submissionIds: [rejectedProofId], reason }, { onSuccess });
  }

  const openSelection = () =>
    navigation.navigate('SelectProofs', { campaignId: campaign.id, rewardKobo: campaign.rewardKobo });
  return (
    <Section
      title={campaign.pendingCount > 0 ? `To review · ${campaign.pendingCount}` : 'To review'}
      action={proofsQuery.items.length > 1 && { label: 'Select', onPress: openSelection }}
    >
      {proof ? (
        <ReviewCard
          key={proof.id}
          proof={proof}
          isApproving={approveMutation.isPending}
          onApprove={approveProof}
          onReject={() => setRejectedProofId(proof.id)}
        />
      ) : (
        <EmptyQueue proofsQuery={proofsQuery} />
      )}
      {rejectedProofId && (
        <RejectSheet campaign={campaign} mutation={rejectMutation} onReject={rejectProof} onClose={closeRejectSheet} />
      )}
    </Section>
  );
}
