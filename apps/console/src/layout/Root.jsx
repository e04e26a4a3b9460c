import { useState } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';

import { useIsSignedIn } from '../api/session';
import { ToastProvider } from '../components/ui';
import { SignInPage } from '../features/signIn/SignInPage';
import { Sidebar } from './Sidebar';
import { TopBar } from './TopBar';

/** Sign-in has no route of its own, so a link to a case opens that case once its reader has signed in. */
export function Root() {
  return <ToastProvider>{useIsSignedIn() ? <Layout /> : <SignInPage />}</ToastProvider>;
}

function Layout() {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = () => setIsMenuOpen(false);
  return (
    <div className="lg:pl-62">
      {isMenuOpen && (
        <button
          type="button"
          aria-label="Close menu"
          onClick={closeMenu}
          className="fixed inset-0 z-20 bg-black/55 lg:hidden"
        />
      )}
      <Sidebar isOpen={isMenuOpen} onNavigate={closeMenu} />
      <TopBar onOpenMenu={() => setIsMenuOpen(true)} />
      <main className="mx-auto max-w-7xl px-4 pt-6 pb-20 lg:px-8">
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
