import { useWatch } from 'react-hook-form';

import { FormScreen, useAppForm } from '../../../components/forms';
import { Banner } from '../../../components/ui';
import { PasswordOrCodeField } from '../components/CredentialFields';
import { FormIntro } from '../components/FormIntro';
import { AUTH_ERROR_MESSAGES } from '../errorMessages';
import { buildPasswordOrCodeSchema } from '../formSchemas';
import { linkGoogle, sendGoogleLinkCode, useSessionMutation } from '../queries';

export function GoogleLinkScreen({ route }) {
  const { idToken, email } = route.params;
  const mutation = useSessionMutation(linkGoogle);
  const { form } = useAppForm({
    schema: buildPasswordOrCodeSchema(),
    defaultValues: { method: 'password', password: '', code: '' },
  });
  const isCodeMethod = useWatch({ control: form.control, name: 'method' }) === 'code';
  return (
    <FormScreen
      title=""
      form={form}
      submitLabel="Connect Google"
      onSubmit={(values) => mutation.mutate({ ...values, idToken })}
      mutation={mutation}
      errorMessages={AUTH_ERROR_MESSAGES}
    >
      <FormIntro
        title="Is this your account?"
        message={`${email} is already on Ojaiki. Show that it’s yours once, and Google will sign you in from now on.`}
      />
      <PasswordOrCodeField passwordLabel="Ojaiki password" email={email} sendCode={() => sendGoogleLinkCode(idToken)} />
      {isCodeMethod && (
        <Banner message="If this email was never confirmed, we’ll remove its old password, withdrawal PIN and saved bank accounts to keep you safe. Your balance stays." />
      )}
    </FormScreen>
  );
}
