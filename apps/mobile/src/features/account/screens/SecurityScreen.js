import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { useAccount } from '../../../api';
import { Badge, Banner, ConfirmSheet, DetailScreen } from '../../../components/ui';
import { formatCount } from '../../../utils/formatCount';
import { MenuGroup } from '../components/MenuGroup';
import { useSecurityStatusQuery, useSignOutEverywhereMutation } from '../queries';

const PIN_ITEM = { title: 'Reset withdrawal PIN', icon: Grid3x3, tint: 'green', routeName: 'ResetPin' };

function buildSignInItems({ email, emailConfirmedAt }, { hasPassword, isGoogleLinked }) {
  return [
    !emailConfirmedAt && {
      title: 'Confirm email',
      subtitle: 'Not confirmed yet',
      icon: MailCheck,
      tint: 'amber',
      routeName: 'ConfirmEmail',
    },
    { title: 'Change email', subtitle: email, icon: Mail, tint: 'blue', routeName: 'ChangeEmail' },
    {
      title: hasPassword ? 'Change password' : 'Create a password',
      icon: KeyRound,
      tint: 'violet',
      routeName: 'ChangePassword',
    },
    isGoogleLinked && { title: 'Google', icon: Link, trailing: <Badge label="Connected" tint="green" /> },
  ];
}

export function SecurityScreen() {
  const account = useAccount();
  const signOutMutation = useSignOutEverywhereMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const buildSignOutItem = ({ sessionCount }) => ({
    title: 'Sign out everywhere',
    subtitle: `Signed in on ${formatCount(sessionCount, 'device')}`,
    icon: LogOut,
    isDestructive: true,
    trailing: null,
    onPress: () => setIsConfirming(true),
  });

  return (
    <DetailScreen title="Security" query={useSecurityStatusQuery()}>
      {(securityStatus) => (
        <>
          <Banner tint="green" icon={ShieldCheck} message="Our staff will never ask for your password, PIN or codes." />
          <MenuGroup label="Signing in" items={buildSignInItems(account, securityStatus)} />
          <MenuGroup label="Wallet" items={[PIN_ITEM]} />
          <MenuGroup label="Devices" items={[buildSignOutItem(securityStatus)]} />
          <ConfirmSheet
            isOpen={isConfirming}
            title="Sign out everywhere?"
            subtitle="This signs out every device, including this one. If someone knows your password, change it too."
            confirmLabel="Yes, sign out everywhere"
            isDestructive
            mutation={signOutMutation}
            onConfirm={() => signOutMutation.mutate()}
            onClose={() => setIsConfirming(false)}
          />
        </>
      )}
    </DetailScreen>
  );
}
