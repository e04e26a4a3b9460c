import MailCheck from 'lucide-react-native/icons/mail-check';

import { useAccount } from '../../../api';
import { CodeField, FormScreen, useAppForm } from '../../../components/forms';
import { Stack } from '../../../components/ui';
import { AUTH_ERROR_MESSAGES, FormIntro, SendCodeButton } from '../../auth';
import { CodeRequestGate } from '../components/CodeRequestGate';
import { confirmEmailSchema } from '../formSchemas';
import { confirmEmail, sendEmailConfirmationCode, useAccountMutation } from '../queries';

const TITLE = 'Confirm email';

export function ConfirmEmailScreen({ navigation }) {
  const { email } = useAccount();
  const mutation = useAccountMutation(confirmEmail, 'Your email is confirmed.');
  const { form } = useAppForm({ schema: confirmEmailSchema, defaultValues: { code: '' } });
  return (
    <CodeRequestGate
      screenTitle={TITLE}
      icon={MailCheck}
      title="Is this your email?"
      message={`If you forget your password or PIN, we’ll help you through ${email}.`}
      sendCode={sendEmailConfirmationCode}
      secondaryAction={{ label: 'Use another email', onPress: () => navigation.replace('ChangeEmail') }}
    >
      <FormScreen
        title={TITLE}
        form={form}
        submitLabel="Confirm email"
        onSubmit={mutation.mutate}
        mutation={mutation}
        errorMessages={AUTH_ERROR_MESSAGES}
      >
        <FormIntro title="Check your email" message={`We sent a code to ${email}.`} />
        <Stack>
          <CodeField name="code" label="Code" hint="Not there? Look in your spam folder." />
          <SendCodeButton sendCode={sendEmailConfirmationCode} />
        </Stack>
      </FormScreen>
    </CodeRequestGate>
  );
}
