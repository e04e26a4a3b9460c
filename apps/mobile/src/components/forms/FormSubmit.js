import { useEffect, useEffectEvent } from 'react';
import { useFormContext } from 'react-hook-form';

import { getErrorMessage, useIsOnline } from '../../api';
import { Banner, Button, ErrorBanner, OfflineBanner, Stack } from '../ui';

/**
 * The submit button of the enclosing FormProvider, with the offline, checking and failure states of `mutation`.
 *
 * A server error on a request field appears beside the form field of the same name, or the one that `fieldNames` maps
 * it to. Any other error appears above the button, with `errorAction` as its link.
 */
export function FormSubmit({ label, onSubmit, mutation, errorMessages, errorAction, fieldNames = {}, variant }) {
  const form = useFormContext();
  const isOnline = useIsOnline();
  const error = mutation?.error;
  const fieldErrors = Object.entries(error?.fieldErrors ?? {})
    .map(([requestField, code]) => ({ name: fieldNames[requestField] ?? requestField, code }))
    .filter(({ name }) => name in form.getValues());

  const showFieldErrors = useEffectEvent(() => {
    fieldErrors.forEach(({ name, code }, index) =>
      form.setError(name, { message: getErrorMessage(code, errorMessages) }, { shouldFocus: index === 0 }),
    );
  });
  useEffect(() => showFieldErrors(), [error]);

  function renderStatus() {
    if (mutation?.isChecking) return <Banner tint="amber" message="We’re checking whether that went through…" />;
    if (!isOnline) return <OfflineBanner message="Reconnect to continue. Nothing you entered is lost." />;
    if (!error || fieldErrors.length > 0) return null;
    return <ErrorBanner message={getErrorMessage(error.code, errorMessages)} action={errorAction} />;
  }

  return (
    <Stack gap="sm">
      {renderStatus()}
      <Button
        label={label}
        variant={variant}
        isBusy={mutation?.isPending}
        disabled={!isOnline}
        onPress={() => form.handleSubmit((values) => onSubmit(values))()}
      />
    </Stack>
  );
}
