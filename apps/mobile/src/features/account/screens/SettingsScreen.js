import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';

import { ConfirmSheet, OptionSheet, ScrollScreen, Text } from '../../../components/ui';
import { useServices } from '../../../services/ServicesContext';
import { updatePreferences, usePreferencesStore } from '../../../stores/preferences';
import { MenuGroup } from '../components/MenuGroup';
import { useSignOutMutation } from '../queries';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Same as my phone', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];
const ACCOUNT_ITEMS = [
  { title: 'Edit profile', icon: UserRound, tint: 'green', routeName: 'EditProfile' },
  { title: 'Security', subtitle: 'Email, password and PIN', icon: Lock, tint: 'green', routeName: 'Security' },
  { title: 'Identity verification', icon: BadgeCheck, tint: 'blue', routeName: 'VerifyIdentity' },
];
const PRIVACY_ITEMS = [
  { title: 'Blocked members', icon: Ban, routeName: 'BlockedMembers' },
  { title: 'Download my data', icon: Download, routeName: 'DownloadData' },
];
const ABOUT_ITEMS = [
  { title: 'Help', icon: LifeBuoy, routeName: 'Help' },
  { title: 'Terms of use', icon: ScrollText, routeName: 'Legal', params: { document: 'terms' } },
  { title: 'Privacy notice', icon: Shield, routeName: 'Legal', params: { document: 'privacy' } },
];

export function SettingsScreen() {
  const { appVersion } = useServices();
  const appearance = usePreferencesStore((state) => state.appearance);
  const signOutMutation = useSignOutMutation();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  const { label: appearanceLabel, icon: appearanceIcon } = APPEARANCE_OPTIONS.find(({ value }) => value === appearance);
  const preferenceItems = [
    { title: 'Notifications', icon: Bell, tint: 'amber', routeName: 'NotificationSettings' },
    {
      title: 'Appearance',
      subtitle: appearanceLabel,
      icon: appearanceIcon,
      tint: 'violet',
      onPress: () => setOpenSheetName('appearance'),
    },
  ];
  const exitItems = [
    { title: 'Sign out', icon: LogOut, trailing: null, onPress: () => setOpenSheetName('signOut') },
    { title: 'Delete account', icon: Trash, isDestructive: true, routeName: 'DeleteAccount' },
  ];

  return (
    <ScrollScreen title="Settings">
      <MenuGroup label="Account" items={ACCOUNT_ITEMS} />
      <MenuGroup label="Preferences" items={preferenceItems} />
      <MenuGroup label="Privacy" items={PRIVACY_ITEMS} />
      <MenuGroup label="About" items={ABOUT_ITEMS} />
      <MenuGroup items={exitItems} />
      <Text variant="small" color="muted" align="center">
        {`Ojaiki version ${appVersion}`}
      </Text>
      <OptionSheet
        isOpen={openSheetName === 'appearance'}
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onSelect={(value) => updatePreferences({ appearance: value })}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheetName === 'signOut'}
        title="Sign out of this phone?"
        subtitle="Your wallet and listings stay as they are. Unsent drafts on this phone are removed."
        confirmLabel="Yes, sign out"
        mutation={signOutMutation}
        onConfirm={() => signOutMutation.mutate()}
        onClose={closeSheet}
      />
    </ScrollScreen>
  );
}
