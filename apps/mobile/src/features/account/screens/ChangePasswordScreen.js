import KeyRound from 'lucide-react-native/icons/key-round';

import { useAccount, useReferenceData } from '../../../api';
import { FormScreen, useAppForm } from '../../../components/forms';
import { hasQueryContent, QueryFallbackScreen, Text } from '../../../components/ui';
import { AUTH_ERROR_MESSAGES, NewPasswordField, PasswordOrCodeField } from '../../auth';
import { CodeRequestGate } from '../components/CodeRequestGate';
import { buildChangePasswordSchema } from '../formSchemas';
import { changePassword, sendPasswordChangeCode, useAccountMutation, useSecurityStatusQuery } from '../queries';

export function ChangePasswordScreen() {
  const { email } = useAccount();
  const query = useSecurityStatusQuery();
  if (!hasQueryContent(query)) return <QueryFallbackScreen title="Password" query={query} />;
  if (query.data.hasPassword) return <PasswordForm title="Change password" initialMethod="password" />;
  return (
    <CodeRequestGate
      screenTitle="Password"
      icon={KeyRound}
      tint="violet"
      title="Create a password"
      message={`You sign in with Google. A password gives you a second way in. We’ll send a code to ${email} first.`}
      sendCode={sendPasswordChangeCode}
    >
      <PasswordForm title="Create a password" initialMethod="code" />
    </CodeRequestGate>
  );
}

function PasswordForm({ title, initialMethod }) {
  const { email } = useAccount();
  const mutation = useAccountMutation(changePassword, 'Password saved. Your other phones are signed out.');
  const { form } = useAppForm({
    schema: buildChangePasswordSchema(useReferenceData().accounts),
    defaultValues: { method: initialMethod, password: '', code: '', newPassword: '' },
  });
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel="Save password"
      onSubmit={mutation.mutate}
      mutation={mutation}
      errorMessages={AUTH_ERROR_MESSAGES}
    >
      <Text color="muted">You’ll stay signed in here. Every other phone will be signed out.</Text>
      <PasswordOrCodeField passwordLabel="Current password" email={email} sendCode={sendPasswordChangeCode} />
      <NewPasswordField />
    </FormScreen>
  );
}
