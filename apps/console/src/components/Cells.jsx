import { formatNaira } from '@ojaiki/shared';
import { Link } from 'react-router';

/** A table row's main text. With `to`, its link covers the whole row. */
export function TitleCell({ to, title, subtitle, leading, trailing }) {
  return (
    <div className="flex min-w-44 items-center gap-3">
      {leading}
      <div className="min-w-0 wrap-anywhere">
        <div className="flex items-center gap-1.5 font-semibold">
          {to ? (
            <Link to={to} className="after:absolute after:inset-0">
              {title}
            </Link>
          ) : (
            title
          )}
          {trailing}
        </div>
        <div className="text-[13px] text-muted">{subtitle}</div>
      </div>
    </div>
  );
}

export function MemberLink({ id, name }) {
  return (
    <Link to={`/members/${id}`} className="font-medium text-link hover:underline">
      {name}
    </Link>
  );
}

export function Amount({ amountKobo, isSigned }) {
  const isCredit = isSigned && amountKobo > 0;
  return (
    <span className={`font-bold whitespace-nowrap tabular-nums ${isCredit ? 'text-link' : ''}`}>
      {isCredit && '+'}
      {formatNaira(amountKobo)}
    </span>
  );
}

/** One click selects the whole reference, for copying into Paystack's dashboard. */
export function Reference({ children }) {
  return <code className="block max-w-64 min-w-36 text-xs break-all text-muted select-all">{children}</code>;
}
