import { useMutation } from '@tanstack/react-query';
import { useFormContext, useWatch } from 'react-hook-form';

import { getErrorMessage, useReferenceData } from '../../../api';
import { CodeField, PasswordField } from '../../../components/forms';
import { Button, ErrorBanner, Stack } from '../../../components/ui';
import { showToast } from '../../../stores/toast';
import { AUTH_ERROR_MESSAGES } from '../errorMessages';

export function NewPasswordField({ name = 'newPassword', label = 'New password' }) {
  const { minPasswordLength } = useReferenceData().accounts;
  return <PasswordField isNew name={name} label={label} hint={`At least ${minPasswordLength} characters.`} />;
}

export function SendCodeButton({ label = 'Send a new code', sendCode, onSent }) {
  const mutation = useMutation({
    mutationFn: sendCode,
    onSuccess: () => {
      showToast({ message: 'Check your email. Only the newest code works.' });
      onSent?.();
    },
  });
  return (
    <Stack gap="xs">
      <Button
        variant="link"
        label={label}
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate()}
        style={{ alignSelf: 'flex-start' }}
      />
      {mutation.error && <ErrorBanner message={getErrorMessage(mutation.error.code, AUTH_ERROR_MESSAGES)} />}
    </Stack>
  );
}

/** The account's password, or a code sent to `email`. The form's `method` says which: 'password' or 'code'. */
export function PasswordOrCodeField({ passwordLabel, email, sendCode }) {
  const { setValue } = useFormContext();
  const isCodeMethod = useWatch({ name: 'method' }) === 'code';
  return (
    <Stack>
      {isCodeMethod ? (
        <CodeField name="code" label="Code" hint={`We sent it to ${email}.`} />
      ) : (
        <PasswordField name="password" label={passwordLabel} />
      )}
      <SendCodeButton
        label={isCodeMethod ? undefined : 'Email me a code instead'}
        sendCode={sendCode}
        onSent={() => setValue('method', 'code')}
      />
    </Stack>
  );
}
