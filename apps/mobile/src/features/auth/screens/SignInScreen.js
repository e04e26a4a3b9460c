import { EmailField, FormScreen, PasswordField, useAppForm } from '../../../components/forms';
import { Button, Stack } from '../../../components/ui';
import { FormIntro } from '../components/FormIntro';
import { GoogleButton } from '../components/GoogleButton';
import { OrDivider } from '../components/OrDivider';
import { AUTH_ERROR_MESSAGES } from '../errorMessages';
import { signInSchema } from '../formSchemas';
import { signIn, useSessionMutation } from '../queries';

const ERROR_MESSAGES = {
  ...AUTH_ERROR_MESSAGES,
  rate_limited: 'That’s too many tries. Wait 15 minutes, or reset your password now.',
};

export function SignInScreen({ navigation, route }) {
  const mutation = useSessionMutation(signIn);
  const { form } = useAppForm({
    schema: signInSchema,
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  return (
    <FormScreen
      title=""
      form={form}
      submitLabel="Sign in"
      onSubmit={mutation.mutate}
      mutation={mutation}
      errorMessages={ERROR_MESSAGES}
    >
      <FormIntro title="Welcome back" message="Sign in to your wallet, tasks and listings." />
      <GoogleButton />
      <OrDivider />
      <EmailField name="email" label="Email" returnKeyType="next" onSubmitEditing={() => form.setFocus('password')} />
      <Stack>
        <PasswordField
          name="password"
          label="Password"
          returnKeyType="go"
          onSubmitEditing={() => form.handleSubmit((values) => mutation.mutate(values))()}
        />
        <Button
          variant="link"
          label="Forgot your password?"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
          style={{ alignSelf: 'flex-start' }}
        />
      </Stack>
    </FormScreen>
  );
}
