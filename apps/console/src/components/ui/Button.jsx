import { LoaderCircle } from 'lucide-react';

const VARIANT_CLASSES = {
  primary: 'bg-primary text-on-primary enabled:hover:opacity-90',
  secondary: 'border border-button-border bg-card text-body enabled:hover:bg-neutral-tint',
  danger: 'bg-danger text-on-danger enabled:hover:opacity-90',
  dangerOutline: 'border border-button-border bg-card text-danger enabled:hover:bg-rose-tint',
  ghost: 'text-link enabled:hover:bg-green-tint',
};

export function Button({ variant = 'secondary', icon: Icon, isBusy, disabled, className = '', children, ...props }) {
  return (
    <button
      type="button"
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      className={`inline-flex min-h-11 items-center justify-center gap-2 rounded-xl px-4 text-sm font-semibold whitespace-nowrap transition enabled:cursor-pointer enabled:active:scale-[0.98] disabled:opacity-50 ${VARIANT_CLASSES[variant]} ${className}`}
      {...props}
    >
      {isBusy ? <LoaderCircle size={16} className="animate-spin" /> : Icon && <Icon size={16} />}
      {children}
    </button>
  );
}

export function IconButton({ label, icon: Icon, className = '', ...props }) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={`grid size-11 shrink-0 cursor-pointer place-items-center rounded-xl text-muted transition hover:bg-neutral-tint hover:text-body ${className}`}
      {...props}
    >
      <Icon size={18} />
    </button>
  );
}
