import { ArrowLeft } from 'lucide-react';
import { Link } from 'react-router';

export function Page({ title, description, leading, actions, children }) {
  return (
    <div className="space-y-5">
      <title>{`${title} · Ojaiki staff`}</title>
      <header className="flex flex-wrap items-center gap-4">
        {leading}
        <div className="min-w-0 flex-1 basis-52">
          <h1 className="text-2xl font-bold tracking-tight wrap-anywhere">{title}</h1>
          <div className="mt-1 flex flex-wrap items-center gap-2 text-sm text-muted">{description}</div>
        </div>
        {actions && <div className="flex flex-wrap gap-2">{actions}</div>}
      </header>
      {children}
    </div>
  );
}

export function BackLink({ to, children }) {
  return (
    <Link
      to={to}
      className="-mt-3 inline-flex min-h-11 items-center gap-1.5 text-sm font-medium text-muted hover:text-body"
    >
      <ArrowLeft size={16} />
      {children}
    </Link>
  );
}

/** The evidence of a case on the left, and the people that it concerns on the right. */
export function Columns({ sidebar, children }) {
  return (
    <div className="grid items-start gap-5 xl:grid-cols-[minmax(0,1fr)_22rem]">
      <div className="min-w-0 space-y-5">{children}</div>
      <div className="min-w-0 space-y-5">{sidebar}</div>
    </div>
  );
}
