import { CircleAlert } from 'lucide-react';

import { TONE_CLASSES } from './tones';

export function Notice({ tone = 'amber', icon: Icon = CircleAlert, role, children }) {
  return (
    <div role={role} className={`flex gap-2.5 rounded-xl px-4 py-3 text-sm font-medium ${TONE_CLASSES[tone]}`}>
      <Icon size={18} className="mt-px shrink-0" />
      <div className="min-w-0 wrap-anywhere">{children}</div>
    </div>
  );
}
