import BellRing from 'lucide-react-native/icons/bell-ring';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Crown from 'lucide-react-native/icons/crown';
import FileText from 'lucide-react-native/icons/file-text';
import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import Mail from 'lucide-react-native/icons/mail';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';

import { useAccountQuery } from '../../../api';
import { Banner, DetailScreen, IconButton } from '../../../components/ui';
import { MenuGroup } from '../components/MenuGroup';
import { ProfileCard } from '../components/ProfileCard';
import { SuspensionNotice } from '../components/SuspensionNotice';

const MENU_GROUPS = [
  {
    label: 'Money',
    items: [
      { title: 'Wallet', icon: Wallet, tint: 'green', routeName: 'Wallet' },
      { title: 'My tasks', icon: CircleCheckBig, tint: 'green', routeName: 'MyTasks' },
      { title: 'My campaigns', icon: Megaphone, tint: 'amber', routeName: 'MyCampaigns' },
      { title: 'Refer friends', icon: Gift, tint: 'violet', routeName: 'Refer' },
      { title: 'Membership', icon: Crown, tint: 'amber', routeName: 'Membership' },
    ],
  },
  {
    label: 'Work',
    items: [
      { title: 'My applications', icon: FileText, tint: 'blue', routeName: 'MyApplications' },
      { title: 'Job alerts', icon: BellRing, tint: 'blue', routeName: 'JobAlerts' },
      { title: 'My posts', icon: BriefcaseBusiness, tint: 'blue', routeName: 'MyPosts' },
      { title: 'My listings', icon: Wrench, tint: 'orange', routeName: 'MyListings' },
    ],
  },
  {
    label: 'Market',
    items: [
      { title: 'My products', icon: Store, tint: 'rose', routeName: 'MyProducts' },
      { title: 'Saved', icon: Heart, tint: 'rose', routeName: 'Saved' },
    ],
  },
];

export function AccountScreen({ navigation }) {
  const renderActions = () => (
    <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
  );
  return (
    <DetailScreen title="Account" query={useAccountQuery()} renderActions={renderActions}>
      {(account) => (
        <>
          {account.status === 'suspended' && <SuspensionNotice reason={account.suspensionReason} />}
          <ProfileCard account={account} />
          {!account.emailConfirmedAt && (
            <Banner
              tint="amber"
              icon={Mail}
              message="Confirm your email so you can always get back to your money."
              action={{ label: 'Confirm', onPress: () => navigation.navigate('ConfirmEmail') }}
            />
          )}
          {MENU_GROUPS.map((group) => (
            <MenuGroup key={group.label} {...group} />
          ))}
        </>
      )}
    </DetailScreen>
  );
}
