import { useId } from 'react';

/** `isFlush` omits the padding, for a table that reaches the card's edges. */
export function Card({ title, aside, isFlush, className = '', children }) {
  const titleId = useId();
  return (
    <section
      aria-labelledby={title && titleId}
      className={`min-w-0 overflow-hidden rounded-2xl border border-divider bg-card ${className}`}
    >
      {title && (
        <header className={`flex flex-wrap items-center justify-between gap-2 px-5 pt-4 ${isFlush ? 'pb-4' : ''}`}>
          <h2 id={titleId} className="text-[15px] font-semibold">
            {title}
          </h2>
          {aside}
        </header>
      )}
      {isFlush ? children : <div className={`space-y-4 px-5 pb-5 ${title ? 'pt-3' : 'pt-5'}`}>{children}</div>}
    </section>
  );
}
