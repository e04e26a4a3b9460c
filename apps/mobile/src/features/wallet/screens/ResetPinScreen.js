import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';

import { getErrorMessage, useAccount } from '../../../api';
import { CodeField, FormScreen, useAppForm } from '../../../components/forms';
import { Button, ErrorBanner, MessageState, ScrollScreen, Text } from '../../../components/ui';
import { showToast } from '../../../stores/toast';
import { PinSheet } from '../components/PinSheet';
import { PIN_RESET_ERROR_MESSAGES } from '../errorMessages';
import { pinResetSchema } from '../formSchemas';
import { usePinResetCodeMutation, useResetPinMutation } from '../queries';

const TITLE = 'Withdrawal PIN';

export function ResetPinScreen({ navigation }) {
  const { email } = useAccount();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [code, setCode] = useState(null);
  const codeMutation = usePinResetCodeMutation();
  const resetMutation = useResetPinMutation();
  const { form } = useAppForm({ schema: pinResetSchema, defaultValues: { code: '' } });
  const codeError = codeMutation.error && (
    <ErrorBanner message={getErrorMessage(codeMutation.error.code, PIN_RESET_ERROR_MESSAGES)} />
  );

  function sendCode() {
    codeMutation.mutate(undefined, {
      onSuccess: () => (isCodeSent ? showToast({ message: 'We sent you a new code.' }) : setIsCodeSent(true)),
    });
  }

  function savePin(pin) {
    resetMutation.mutate(
      { code, pin },
      {
        onSettled: () => setCode(null),
        onSuccess: () => {
          showToast({ message: 'Your new PIN is ready to use.' });
          navigation.goBack();
        },
      },
    );
  }

  if (!isCodeSent) {
    return (
      <ScrollScreen title={TITLE}>
        {codeError}
        <MessageState
          icon={KeyRound}
          title="Choose a new PIN"
          message={`To check that it’s you, we’ll send a code to ${email}.`}
          action={{ label: 'Email me a code', isBusy: codeMutation.isPending, onPress: sendCode }}
        />
      </ScrollScreen>
    );
  }

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Choose a new PIN"
      onSubmit={(values) => setCode(values.code)}
      mutation={resetMutation}
      errorMessages={PIN_RESET_ERROR_MESSAGES}
    >
      <Text color="muted">{`We sent a code to ${email}. Check your spam folder if you can’t see it.`}</Text>
      <CodeField name="code" label="Code" />
      {codeError}
      <Button variant="link" label="Send a new code" isBusy={codeMutation.isPending} onPress={sendCode} />
      {code && (
        <PinSheet
          isNewPin
          subtitle="It confirms each withdrawal. Never share it."
          isBusy={resetMutation.isPending}
          onSubmit={savePin}
          onClose={() => setCode(null)}
        />
      )}
    </FormScreen>
  );
}
