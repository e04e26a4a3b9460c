import { useState } from 'react';

import { getErrorMessage, getFieldErrorMessage } from '../../api/errors';
import { Brand, Button, Field, Notice, RingPattern, useShowToast } from '../../components/ui';
import { useSendCodeMutation, useSignInMutation } from './queries';

export function SignInPage() {
  const [credentials, setCredentials] = useState(null);
  return (
    <div className="grid min-h-screen grid-rows-[auto_1fr] lg:grid-cols-[5fr_6fr] lg:grid-rows-1">
      <title>Sign in · Ojaiki staff</title>
      <aside className="relative flex flex-col justify-between overflow-hidden bg-linear-to-br from-gradient-start to-gradient-end p-6 text-white lg:p-12">
        <RingPattern className="absolute -top-32 -right-40 size-136 opacity-15" />
        <RingPattern className="absolute bottom-44 -left-44 hidden size-96 opacity-10 lg:block" />
        <Brand />
        <div className="relative hidden max-w-md lg:block">
          <p className="text-4xl leading-tight font-bold tracking-tight">Keep Ojaiki safe and fair.</p>
          <p className="mt-3 opacity-85">Reports, verifications, disputes and payments, oldest first.</p>
        </div>
      </aside>
      <main className="grid justify-items-center p-6 lg:items-center">
        {credentials ? (
          <CodeForm credentials={credentials} onBack={() => setCredentials(null)} />
        ) : (
          <PasswordForm onCodeSent={setCredentials} />
        )}
      </main>
    </div>
  );
}

function PasswordForm({ onCodeSent }) {
  const mutation = useSendCodeMutation();
  return (
    <SignInForm
      title="Staff sign-in"
      description="Enter your password and we’ll email you a code."
      error={mutation.error}
      onSubmit={(credentials) => mutation.mutate(credentials, { onSuccess: () => onCodeSent(credentials) })}
    >
      <Field
        label="Email"
        name="email"
        type="email"
        autoComplete="username"
        autoFocus
        error={getFieldErrorMessage(mutation.error, 'email')}
      />
      <Field
        label="Password"
        name="password"
        type="password"
        autoComplete="current-password"
        error={getFieldErrorMessage(mutation.error, 'password')}
      />
      <Button type="submit" variant="primary" isBusy={mutation.isPending} className="w-full">
        Continue
      </Button>
    </SignInForm>
  );
}

function CodeForm({ credentials, onBack }) {
  const showToast = useShowToast();
  const signInMutation = useSignInMutation();
  const sendCodeMutation = useSendCodeMutation();

  function resendCode() {
    signInMutation.reset();
    sendCodeMutation.mutate(credentials, { onSuccess: () => showToast('We sent a new code.') });
  }

  return (
    <SignInForm
      title="Check your email"
      description={`We sent a 6-digit code to ${credentials.email}.`}
      error={signInMutation.error ?? sendCodeMutation.error}
      onSubmit={({ code }) => signInMutation.mutate({ ...credentials, code })}
    >
      <Field
        label="Code"
        name="code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        className="font-semibold tracking-[0.3em]"
        error={getFieldErrorMessage(signInMutation.error, 'code')}
      />
      <Button type="submit" variant="primary" isBusy={signInMutation.isPending} className="w-full">
        Sign in
      </Button>
      <div className="flex flex-wrap justify-between">
        <Button variant="ghost" onClick={onBack}>
          Back
        </Button>
        <Button variant="ghost" isBusy={sendCodeMutation.isPending} onClick={resendCode}>
          Send a new code
        </Button>
      </div>
    </SignInForm>
  );
}

function SignInForm({ title, description, error, onSubmit, children }) {
  const hasFieldErrors = error?.response?.status === 422 && Object.keys(error.response.data.fieldErrors).length > 0;
  return (
    <form
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit(Object.fromEntries(new FormData(event.currentTarget)));
      }}
      className="w-full max-w-sm space-y-4"
    >
      <header className="pb-2">
        <h1 className="text-[28px] font-bold tracking-tight">{title}</h1>
        <p className="mt-1 text-[15px] wrap-anywhere text-muted">{description}</p>
      </header>
      {error && !hasFieldErrors && (
        <Notice role="alert" tone="rose">
          {getErrorMessage(error)}
        </Notice>
      )}
      {children}
    </form>
  );
}
