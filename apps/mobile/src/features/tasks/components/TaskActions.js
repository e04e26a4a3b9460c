import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';

import { getErrorMessage, useAccount, useIsOnline } from '../../../api';
import { Button, ErrorBanner, Row, Text } from '../../../components/ui';
import { useMembershipGate } from '../../membership';
import { TASK_ERROR_MESSAGES } from '../errorMessages';
import { useReserveMutation } from '../queries';
import { useOpenLink } from '../useOpenLink';

export function TaskActions({ task }) {
  const navigation = useNavigation();
  const { isMember } = useAccount();
  const isOnline = useIsOnline();
  const requireMembership = useMembershipGate();
  const openLink = useOpenLink();
  const reserveMutation = useReserveMutation(task.id);
  const openTarget = () => openLink(task.targetUrl);
  const openProofForm = () =>
    navigation.navigate('SubmitProof', { campaignId: task.id, previousSubmissionId: task.submission?.id });

  // The link opens only once the slot is saved, so that nobody starts a task that has just filled up.
  function startTask() {
    if (isMember && !task.refusal) reserveMutation.mutate(undefined, { onSuccess: openTarget });
    else openTarget();
  }

  return (
    <>
      {reserveMutation.error && !task.refusal && (
        <ErrorBanner
          message={getErrorMessage(reserveMutation.error.code, TASK_ERROR_MESSAGES)}
          action={{ label: 'Open anyway', onPress: openTarget }}
        />
      )}
      {!isOnline && (
        <Text variant="small" color="muted" align="center">
          Reconnect to do this task.
        </Text>
      )}
      <Row>
        <Button
          label="Open"
          variant="secondary"
          icon={ExternalLink}
          fill={2}
          isBusy={reserveMutation.isPending}
          disabled={!isOnline || !task.targetUrl}
          onPress={startTask}
        />
        <Button
          label="Submit proof"
          fill={3}
          disabled={!isOnline || Boolean(task.refusal)}
          onPress={() => requireMembership(openProofForm)}
        />
      </Row>
    </>
  );
}
