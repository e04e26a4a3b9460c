import { useReferenceData } from '../../../api';
import { CodeField, FormScreen, useAppForm } from '../../../components/forms';
import { Stack } from '../../../components/ui';
import { showToast } from '../../../stores/toast';
import { NewPasswordField, SendCodeButton } from '../components/CredentialFields';
import { FormIntro } from '../components/FormIntro';
import { ReferenceDataGate } from '../components/ReferenceDataGate';
import { AUTH_ERROR_MESSAGES } from '../errorMessages';
import { buildResetPasswordSchema } from '../formSchemas';
import { requestPasswordReset, resetPassword, useSessionMutation } from '../queries';

export function ResetPasswordScreen({ route }) {
  return (
    <ReferenceDataGate>
      <ResetPasswordForm email={route.params.email} />
    </ReferenceDataGate>
  );
}

function ResetPasswordForm({ email }) {
  const { form } = useAppForm({
    schema: buildResetPasswordSchema(useReferenceData().accounts),
    defaultValues: { code: '', newPassword: '' },
  });
  const mutation = useSessionMutation(async (body) => {
    const grant = await resetPassword({ ...body, email });
    showToast({ message: 'Password changed. Your other phones are signed out.' });
    return grant;
  });
  return (
    <FormScreen
      title=""
      form={form}
      submitLabel="Save and sign in"
      onSubmit={mutation.mutate}
      mutation={mutation}
      errorMessages={AUTH_ERROR_MESSAGES}
    >
      <FormIntro title="Check your email" message={`If ${email} has an account, we’ve sent a code to it.`} />
      <Stack>
        <CodeField name="code" label="Code" hint="Not there? Look in your spam folder." />
        <SendCodeButton sendCode={() => requestPasswordReset(email)} />
      </Stack>
      <NewPasswordField />
    </FormScreen>
  );
}
