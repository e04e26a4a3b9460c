import { useMutation } from '@tanstack/react-query';

import { EmailField, FormScreen, useAppForm } from '../../../components/forms';
import { FormIntro } from '../components/FormIntro';
import { forgotPasswordSchema } from '../formSchemas';
import { requestPasswordReset } from '../queries';

export function ForgotPasswordScreen({ navigation, route }) {
  const { form } = useAppForm({ schema: forgotPasswordSchema, defaultValues: { email: route.params?.email ?? '' } });
  const mutation = useMutation({
    mutationFn: requestPasswordReset,
    onSuccess: (_response, email) => navigation.navigate('ResetPassword', { email }),
  });
  return (
    <FormScreen
      title=""
      form={form}
      submitLabel="Email me a code"
      onSubmit={({ email }) => mutation.mutate(email)}
      mutation={mutation}
    >
      <FormIntro title="Reset your password" message="Enter the email you joined with, and we’ll send you a code." />
      <EmailField name="email" label="Email" />
    </FormScreen>
  );
}
