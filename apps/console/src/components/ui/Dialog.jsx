import { X } from 'lucide-react';
import { useEffect, useId, useRef } from 'react';

import { IconButton } from './Button';

/** A modal dialog that is open while mounted. The browser traps focus in it and closes it on Escape. */
export function Dialog({ title, onClose, className = 'max-w-lg', children }) {
  const dialogRef = useRef(null);
  const titleId = useId();

  useEffect(() => {
    dialogRef.current.showModal();
    dialogRef.current.querySelector('input, textarea')?.focus();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      onClose={onClose}
      className={`m-auto w-[calc(100%-2rem)] rounded-[20px] border border-divider bg-card p-6 text-left whitespace-normal text-body shadow-2xl backdrop:bg-black/55 ${className}`}
    >
      <header className="-mt-2 -mr-3 mb-1 flex items-center justify-between gap-4">
        <h2 id={titleId} className="text-[17px] font-bold wrap-anywhere">
          {title}
        </h2>
        <IconButton label="Close" icon={X} onClick={() => dialogRef.current.close()} />
      </header>
      {children}
    </dialog>
  );
}
