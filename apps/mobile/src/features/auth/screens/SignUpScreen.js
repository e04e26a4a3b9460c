import { useEffect } from 'react';

import { useReferenceData } from '../../../api';
import { EmailField, FormScreen, useAppForm } from '../../../components/forms';
import { NewPasswordField } from '../components/CredentialFields';
import { FormIntro } from '../components/FormIntro';
import { GoogleButton } from '../components/GoogleButton';
import { OrDivider } from '../components/OrDivider';
import { PromptLink } from '../components/PromptLink';
import { ReferenceDataGate } from '../components/ReferenceDataGate';
import { REGISTRATION_DEFAULTS, RegistrationFields } from '../components/RegistrationFields';
import { AUTH_ERROR_MESSAGES } from '../errorMessages';
import { buildSignUpSchema } from '../formSchemas';
import { signUp, useRegistrationMutation } from '../queries';

export function SignUpScreen({ navigation, route }) {
  const referralCode = route.params?.referralCode ?? '';
  return (
    <ReferenceDataGate>
      <SignUpForm navigation={navigation} referralCode={referralCode} />
    </ReferenceDataGate>
  );
}

function SignUpForm({ navigation, referralCode }) {
  const mutation = useRegistrationMutation(signUp);
  const { form } = useAppForm({
    schema: buildSignUpSchema(useReferenceData().accounts),
    defaultValues: { ...REGISTRATION_DEFAULTS, referralCode, email: '', password: '' },
  });
  const { setValue } = form;
  // An invite link can arrive while the form is open.
  useEffect(() => setValue('referralCode', referralCode), [setValue, referralCode]);

  const signInLink = (
    <PromptLink
      prompt="Have an account?"
      label="Sign in"
      onPress={() => navigation.navigate('SignIn', { email: form.getValues('email') })}
    />
  );
  return (
    <FormScreen
      title=""
      form={form}
      submitLabel="Create account"
      onSubmit={mutation.mutate}
      mutation={mutation}
      errorMessages={AUTH_ERROR_MESSAGES}
      footerNote={mutation.error?.code === 'email_taken' && signInLink}
      confirmDiscard
    >
      <FormIntro
        title="Create your account"
        message={
          referralCode ? 'A friend invited you. Their code is filled in below.' : 'It’s free and takes a minute.'
        }
      />
      <GoogleButton getReferralCode={() => form.getValues('referralCode')} />
      <OrDivider />
      <RegistrationFields>
        <EmailField name="email" label="Email" returnKeyType="next" onSubmitEditing={() => form.setFocus('password')} />
        <NewPasswordField name="password" label="Password" />
      </RegistrationFields>
    </FormScreen>
  );
}
