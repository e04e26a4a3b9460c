import { formatNaira } from '@ojaiki/shared';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { Banner, Card, ConfirmSheet, Divider, SummaryRow } from '../../../components/ui';
import { formatCount } from '../../../utils/formatCount';
import { NAME_MISMATCH_MESSAGE } from './NewAccountFields';
import { PinSheet } from './PinSheet';

const SHOWN_ATTEMPT_COUNT = 3;

export function isPinError(error) {
  return ['wrong_pin', 'pin_locked'].includes(error?.code);
}

function describeWrongPin(remainingAttempts) {
  if (remainingAttempts > SHOWN_ATTEMPT_COUNT) return 'That PIN is wrong.';
  return `That PIN is wrong. ${formatCount(remainingAttempts, 'try', 'tries')} left.`;
}

/** The summary, then the PIN. `remainingPinAttempts` is null for a user who has no PIN yet. */
export function WithdrawalConfirmation({ withdrawal, remainingPinAttempts, mutation, onClose }) {
  const navigation = useNavigation();
  const [isSummaryAccepted, setIsSummaryAccepted] = useState(false);
  // Fixed on opening: sending the first withdrawal creates the PIN while this sheet is still open.
  const [isNewPin] = useState(remainingPinAttempts === null);
  const { amountKobo, bankCode, bankName, accountNumber, accountName, isNameMatch } = withdrawal;
  const amountText = formatNaira(amountKobo);

  function openPinReset() {
    onClose();
    navigation.navigate('ResetPin');
  }

  if (!isSummaryAccepted) {
    return (
      <ConfirmSheet
        isOpen
        title="Check the details"
        subtitle="A transfer can’t be undone once it is sent."
        confirmLabel={`Withdraw ${amountText}`}
        cancelLabel="Change details"
        onConfirm={() => setIsSummaryAccepted(true)}
        onClose={onClose}
      >
        <Card>
          <SummaryRow label="Name" value={accountName} />
          <SummaryRow label="Bank" value={bankName} />
          <SummaryRow label="Account" value={accountNumber} />
          <SummaryRow label="Fee" value="Free" />
          <Divider />
          <SummaryRow isTotal label="Amount sent" value={amountText} />
        </Card>
        {!isNameMatch && <Banner tint="amber" icon={TriangleAlert} message={NAME_MISMATCH_MESSAGE} />}
      </ConfirmSheet>
    );
  }

  if (remainingPinAttempts === 0 || mutation.error?.code === 'pin_locked') {
    return (
      <ConfirmSheet
        key="locked"
        isOpen
        title="Your PIN is locked"
        subtitle="A wrong PIN was entered too many times. Your money is safe. Reset the PIN with a code that we email you."
        confirmLabel="Reset PIN"
        onConfirm={openPinReset}
        onClose={onClose}
      />
    );
  }

  return (
    <PinSheet
      isNewPin={isNewPin}
      subtitle={
        isNewPin
          ? 'It confirms this withdrawal and each one after. Never share it.'
          : `To send ${amountText} to ${bankName}.`
      }
      errorMessage={isPinError(mutation.error) ? describeWrongPin(remainingPinAttempts) : null}
      isBusy={mutation.isPending}
      onSubmit={(pin) => mutation.mutate({ amountKobo, bankCode, accountNumber, pin })}
      onForgotPin={openPinReset}
      onClose={onClose}
    />
  );
}
