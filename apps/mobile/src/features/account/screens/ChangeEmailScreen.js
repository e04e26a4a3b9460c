import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';

import { useAccount } from '../../../api';
import { CodeField, EmailField, FormScreen, PasswordField, useAppForm } from '../../../components/forms';
import {
  Banner,
  Button,
  hasQueryContent,
  MessageState,
  QueryFallbackScreen,
  ScrollScreen,
  Stack,
  Text,
} from '../../../components/ui';
import { AUTH_ERROR_MESSAGES, FormIntro, SendCodeButton } from '../../auth';
import { buildEmailChangeCodesSchema, newEmailSchema } from '../formSchemas';
import { changeEmail, sendEmailChangeCodes, useAccountMutation, useSecurityStatusQuery } from '../queries';

const TITLE = 'Change email';

export function ChangeEmailScreen({ navigation }) {
  const query = useSecurityStatusQuery();
  if (!hasQueryContent(query)) return <QueryFallbackScreen title={TITLE} query={query} />;
  if (query.data.hasPassword) return <NewEmailForm isGoogleLinked={query.data.isGoogleLinked} />;
  return (
    <ScrollScreen title={TITLE}>
      <MessageState
        icon={KeyRound}
        tint="violet"
        title="Create a password first"
        message="We ask for your password before changing your email, so nobody holding your phone can do it."
        action={{ label: 'Create a password', onPress: () => navigation.navigate('ChangePassword') }}
      />
    </ScrollScreen>
  );
}

function NewEmailForm({ isGoogleLinked }) {
  const { email } = useAccount();
  const mutation = useMutation({ mutationFn: sendEmailChangeCodes });
  const { form } = useAppForm({ schema: newEmailSchema, defaultValues: { newEmail: '', password: '' } });
  if (mutation.isSuccess) return <CodesForm request={mutation.variables} onEditEmail={mutation.reset} />;
  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Continue"
      onSubmit={mutation.mutate}
      mutation={mutation}
      errorMessages={AUTH_ERROR_MESSAGES}
    >
      <Text color="muted">{`You sign in with ${email}.`}</Text>
      <EmailField name="newEmail" label="New email" />
      <PasswordField name="password" label="Password" />
      <Banner
        message={`To protect your money, this signs out your other phones${isGoogleLinked ? ' and disconnects Google' : ''}. Your withdrawal PIN can’t be reset for 24 hours afterwards.`}
      />
    </FormScreen>
  );
}

/** `request` holds the new email and the password, which the server checks again with the codes. */
function CodesForm({ request, onEditEmail }) {
  const { email, emailConfirmedAt } = useAccount();
  const isCurrentEmailConfirmed = emailConfirmedAt !== null;
  const mutation = useAccountMutation(changeEmail, `You now sign in with ${request.newEmail}.`);
  const { form } = useAppForm({
    schema: buildEmailChangeCodesSchema({ isCurrentEmailConfirmed }),
    defaultValues: { currentEmailCode: '', newEmailCode: '' },
  });
  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Save new email"
      onSubmit={(codes) => mutation.mutate({ ...request, ...codes })}
      mutation={mutation}
      errorMessages={AUTH_ERROR_MESSAGES}
    >
      <FormIntro
        title="Check your email"
        message={isCurrentEmailConfirmed ? 'We sent a different code to each address.' : 'We sent you a code.'}
      />
      {isCurrentEmailConfirmed && (
        <CodeField name="currentEmailCode" label="Code from your current email" hint={email} />
      )}
      <CodeField name="newEmailCode" label="Code from your new email" hint={request.newEmail} />
      <Stack>
        <SendCodeButton
          label={isCurrentEmailConfirmed ? 'Send new codes' : undefined}
          sendCode={() => sendEmailChangeCodes(request)}
        />
        <Button variant="link" label="Use another email" onPress={onEditEmail} style={{ alignSelf: 'flex-start' }} />
      </Stack>
    </FormScreen>
  );
}
