import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useNavigate } from 'react-router';

import { getErrorMessage, getFieldErrorMessage } from '../api/errors';
import { Button, Dialog, Field, Notice, useShowToast } from './ui';

/**
 * A staff action: a button that opens a confirmation, which asks for the reason that the audit log records.
 *
 * `performAction` receives the reason. `successMessage` is a string, or a function of the response body.
 * `successPath` is opened afterwards.
 */
export function ActionButton({ label, icon, variant, ...dialogProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon={icon} variant={variant} onClick={() => setIsOpen(true)}>
        {label}
      </Button>
      {isOpen && (
        <ActionDialog
          label={label}
          isDestructive={variant === 'dangerOutline'}
          onClose={() => setIsOpen(false)}
          {...dialogProps}
        />
      )}
    </>
  );
}

function ActionDialog({
  label,
  title,
  description,
  reasonReader,
  isDestructive,
  performAction,
  successMessage,
  successPath,
  onClose,
}) {
  const queryClient = useQueryClient();
  const navigate = useNavigate();
  const showToast = useShowToast();
  const mutation = useMutation({
    mutationFn: (reason) => performAction(reason),
    onSuccess: async (body) => {
      if (successPath) await navigate(successPath);
      // An action changes its queue, the counts, the member's page and the audit log.
      await queryClient.invalidateQueries();
      showToast(typeof successMessage === 'function' ? successMessage(body) : successMessage);
      onClose();
    },
  });
  const reasonError = getFieldErrorMessage(mutation.error, 'reason');

  function submitForm(event) {
    event.preventDefault();
    mutation.mutate(new FormData(event.currentTarget).get('reason'));
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <form onSubmit={submitForm} className="space-y-4">
        <p className="text-sm text-muted">{description}</p>
        <Field
          as="textarea"
          name="reason"
          rows={3}
          label="Reason"
          hint={
            reasonReader
              ? `${reasonReader} will read this. It also goes in the audit log.`
              : 'This goes in the audit log.'
          }
          error={reasonError}
        />
        {mutation.isError && !reasonError && (
          <Notice role="alert" tone="rose">
            {getErrorMessage(mutation.error)}
          </Notice>
        )}
        <div className="flex flex-wrap justify-end gap-2">
          <Button onClick={onClose}>Cancel</Button>
          <Button type="submit" variant={isDestructive ? 'danger' : 'primary'} isBusy={mutation.isPending}>
            {label}
          </Button>
        </div>
      </form>
    </Dialog>
  );
}
