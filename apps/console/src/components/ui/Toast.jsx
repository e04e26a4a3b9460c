import { CircleCheck } from 'lucide-react';
import { createContext, use, useEffect, useState } from 'react';

const TOAST_DURATION_MS = 6000;
const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={(message) => setToast({ message })}>
      {children}
      <div role="status" className="pointer-events-none fixed inset-x-4 bottom-6 z-30 flex justify-center">
        {toast && (
          <p className="flex items-center gap-2.5 rounded-xl bg-body px-4 py-3 text-sm font-medium text-card shadow-xl">
            <CircleCheck size={18} className="shrink-0" />
            {toast.message}
          </p>
        )}
      </div>
    </ToastContext>
  );
}

export function useShowToast() {
  return use(ToastContext);
}
