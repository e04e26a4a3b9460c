import { LogOut, Menu, SunMoon } from 'lucide-react';

import { Avatar, IconButton } from '../components/ui';
import { useSignOutMutation, useStaffAccountQuery } from '../features/signIn/queries';
import { toggleColorScheme } from '../theme/theme';

export function TopBar({ onOpenMenu }) {
  const account = useStaffAccountQuery().data;
  const signOutMutation = useSignOutMutation();
  return (
    <header className="sticky top-0 z-10 flex h-14 items-center gap-1 border-b border-divider bg-card px-2 lg:px-6">
      <IconButton label="Open menu" icon={Menu} onClick={onOpenMenu} className="lg:hidden" />
      <IconButton
        label="Switch between light and dark"
        icon={SunMoon}
        onClick={toggleColorScheme}
        className="ml-auto"
      />
      {account && (
        <div className="flex min-w-0 items-center gap-2.5 px-2">
          <Avatar name={account.name} />
          <span className="truncate text-sm font-semibold">{account.name}</span>
        </div>
      )}
      <IconButton label="Sign out" icon={LogOut} onClick={() => signOutMutation.mutate()} />
    </header>
  );
}
