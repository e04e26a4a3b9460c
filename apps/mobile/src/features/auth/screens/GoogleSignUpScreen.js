import { useReferenceData } from '../../../api';
import { FormScreen, useAppForm } from '../../../components/forms';
import { FormIntro } from '../components/FormIntro';
import { ReferenceDataGate } from '../components/ReferenceDataGate';
import { REGISTRATION_DEFAULTS, RegistrationFields } from '../components/RegistrationFields';
import { AUTH_ERROR_MESSAGES } from '../errorMessages';
import { buildRegistrationSchema } from '../formSchemas';
import { signUpWithGoogle, useRegistrationMutation } from '../queries';

export function GoogleSignUpScreen({ route }) {
  return (
    <ReferenceDataGate>
      <GoogleSignUpForm {...route.params} />
    </ReferenceDataGate>
  );
}

function GoogleSignUpForm({ idToken, name, email, referralCode = '' }) {
  const mutation = useRegistrationMutation(signUpWithGoogle);
  const { form } = useAppForm({
    schema: buildRegistrationSchema(useReferenceData().accounts),
    defaultValues: { ...REGISTRATION_DEFAULTS, name, referralCode },
  });
  return (
    <FormScreen
      title=""
      form={form}
      submitLabel="Create account"
      onSubmit={(values) => mutation.mutate({ ...values, idToken })}
      mutation={mutation}
      errorMessages={AUTH_ERROR_MESSAGES}
    >
      <FormIntro title="Almost there" message={`You’re joining as ${email}.`} />
      <RegistrationFields />
    </FormScreen>
  );
}
