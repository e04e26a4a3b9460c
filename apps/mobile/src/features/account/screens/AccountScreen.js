import BellRing from 'lucide-react-native/icons/bell-ring';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Crown from 'lucide-react-native/icons/crown';
import FileText from 'lucide-react-native/icons/file-text';
import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';

import { useAccountQuery } from '../../../api';
import { Banner, DetailScreen, ShortcutGrid } from '../../../components/ui';
import { MenuGroup } from '../components/MenuGroup';
import { ProfileCard } from '../components/ProfileCard';
import { SuspensionNotice } from '../components/SuspensionNotice';

const SHORTCUTS = [
  { label: 'My tasks', icon: CircleCheckBig, tint: 'green', routeName: 'MyTasks' },
  { label: 'My campaigns', icon: Megaphone, tint: 'amber', routeName: 'MyCampaigns' },
  { label: 'Wallet', icon: Wallet, tint: 'green', routeName: 'Wallet' },
  { label: 'My applications', icon: FileText, tint: 'blue', routeName: 'MyApplications' },
  { label: 'My posts', icon: BriefcaseBusiness, tint: 'blue', routeName: 'MyPosts' },
  { label: 'Job alerts', icon: BellRing, tint: 'blue', routeName: 'JobAlerts' },
  { label: 'My listings', icon: Wrench, tint: 'orange', routeName: 'MyListings' },
  { label: 'My products', icon: Store, tint: 'rose', routeName: 'MyProducts' },
  { label: 'Saved', icon: Heart, tint: 'rose', routeName: 'Saved' },
];
const MENU_ITEMS = [
  { title: 'Refer a friend', icon: Gift, tint: 'violet', routeName: 'Refer' },
  { title: 'Membership', icon: Crown, tint: 'amber', routeName: 'Membership' },
  { title: 'Settings', icon: Settings, routeName: 'Settings' },
  { title: 'Help', icon: LifeBuoy, routeName: 'Help' },
];

export function AccountScreen({ navigation }) {
  return (
    <DetailScreen title="Account" query={useAccountQuery()}>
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
          <ShortcutGrid items={SHORTCUTS} />
          <MenuGroup items={MENU_ITEMS} />
        </>
      )}
    </DetailScreen>
  );
}
