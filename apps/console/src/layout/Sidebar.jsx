import { ArrowLeftRight, BookCheck, LayoutDashboard, ScrollText, Users } from 'lucide-react';
import { NavLink } from 'react-router';

import { Brand } from '../components/ui';
import { QUEUES, useQueueSizesQuery } from '../queues';

const RECORD_LINKS = [
  { label: 'Members', path: '/members', icon: Users },
  { label: 'Transactions', path: '/transactions', icon: ArrowLeftRight },
  { label: 'Ledger audit', path: '/ledger-audit', icon: BookCheck },
  { label: 'Audit log', path: '/audit-log', icon: ScrollText },
];

export function Sidebar({ isOpen, onNavigate }) {
  const queueSizes = useQueueSizesQuery().data;
  return (
    <aside
      className={`fixed inset-y-0 left-0 z-20 w-62 flex-col border-r border-divider bg-card lg:flex ${isOpen ? 'flex' : 'hidden'}`}
    >
      <div className="flex h-14 shrink-0 items-center border-b border-divider px-5">
        <Brand />
      </div>
      <nav aria-label="Sections" className="space-y-0.5 overflow-y-auto p-3">
        <SidebarLink label="Overview" path="/" icon={LayoutDashboard} onClick={onNavigate} />
        <SidebarHeading>Queues</SidebarHeading>
        {Object.entries(QUEUES).map(([name, queue]) => (
          <SidebarLink key={name} {...queue} count={queueSizes?.[name].itemCount} onClick={onNavigate} />
        ))}
        <SidebarHeading>Records</SidebarHeading>
        {RECORD_LINKS.map((link) => (
          <SidebarLink key={link.path} {...link} onClick={onNavigate} />
        ))}
      </nav>
    </aside>
  );
}

function SidebarHeading({ children }) {
  return <p className="px-3 pt-4 pb-1 text-xs font-semibold tracking-wide text-muted uppercase">{children}</p>;
}

function SidebarLink({ label, path, icon: Icon, count, onClick }) {
  return (
    <NavLink
      to={path}
      onClick={onClick}
      className="group flex min-h-11 items-center gap-3 rounded-xl px-3 text-sm font-medium text-muted transition-colors hover:bg-page hover:text-body aria-[current]:bg-green-tint aria-[current]:font-semibold aria-[current]:text-green"
    >
      <Icon size={18} />
      {label}{' '}
      {count > 0 && (
        <span className="ml-auto min-w-6 rounded-full bg-neutral-tint px-1.5 py-0.5 text-center text-xs font-semibold text-neutral tabular-nums group-aria-[current]:bg-primary group-aria-[current]:text-on-primary">
          {count}
        </span>
      )}
    </NavLink>
  );
}
