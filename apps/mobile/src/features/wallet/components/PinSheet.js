import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useReferenceData } from '../../../api';
import { Button, Sheet, Stack, Text, useAnnouncement } from '../../../components/ui';
import { spacing, useTheme } from '../../../theme';
import { PinDots, PinPad } from './PinPad';

const MISMATCH_MESSAGE = 'Those didn’t match. Choose your PIN again.';

/** Asks for a PIN, or twice for a new one, and submits it on the last digit. Mounting it opens it. */
export function PinSheet({ isNewPin, subtitle, errorMessage, isBusy, onSubmit, onForgotPin, onClose }) {
  const { pinLength } = useReferenceData().money;
  const { colors } = useTheme();
  const [digits, setDigits] = useState('');
  const [firstEntry, setFirstEntry] = useState(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const message = hasMismatch ? MISMATCH_MESSAGE : errorMessage;
  useAnnouncement(message);

  function completeEntry(pin) {
    setDigits('');
    if (isNewPin && firstEntry === null) {
      setFirstEntry(pin);
      setHasMismatch(false);
    } else if (isNewPin && pin !== firstEntry) {
      setFirstEntry(null);
      setHasMismatch(true);
    } else {
      onSubmit(pin);
    }
  }

  function addDigit(digit) {
    const pin = digits + digit;
    if (pin.length === pinLength) completeEntry(pin);
    else setDigits(pin);
  }

  const newPinTitle = firstEntry === null ? `Choose a ${pinLength}-digit PIN` : 'Enter it once more';
  return (
    <Sheet isOpen title={isNewPin ? newPinTitle : 'Enter your PIN'} subtitle={subtitle} onClose={onClose}>
      <Stack gap="md" style={{ paddingTop: spacing.sm }}>
        <PinDots length={pinLength} enteredCount={isBusy ? pinLength : digits.length} />
        <View style={{ minHeight: spacing.xl }}>
          {isBusy && <ActivityIndicator aria-label="Checking" color={colors.primary} />}
          {!isBusy && message ? (
            <Text role="alert" variant="small" weight="medium" color="danger" align="center">
              {message}
            </Text>
          ) : null}
        </View>
        <PinPad disabled={isBusy} onDigit={addDigit} onDelete={() => setDigits(digits.slice(0, -1))} />
        {!isNewPin && <Button variant="link" label="Forgot your PIN?" disabled={isBusy} onPress={onForgotPin} />}
      </Stack>
    </Sheet>
  );
}
