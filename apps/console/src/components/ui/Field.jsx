import { useId } from 'react';

export const CONTROL_CLASSES =
  'min-h-11 rounded-xl border border-field-border bg-card px-3 text-sm placeholder:text-muted aria-invalid:border-danger';

export function Field({ label, hint, error, as: Control = 'input', className = '', ...controlProps }) {
  const controlId = useId();
  const descriptionId = useId();
  return (
    <div className="space-y-1.5">
      <label htmlFor={controlId} className="block text-sm font-semibold">
        {label}
      </label>
      <Control
        id={controlId}
        aria-invalid={Boolean(error)}
        aria-describedby={descriptionId}
        className={`block w-full py-2.5 ${CONTROL_CLASSES} ${className}`}
        {...controlProps}
      />
      <p id={descriptionId} aria-live="polite" className={`text-[13px] ${error ? 'text-danger' : 'text-muted'}`}>
        {error ?? hint}
      </p>
    </div>
  );
}
