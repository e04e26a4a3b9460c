import BellOff from 'lucide-react-native/icons/bell-off';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import FileText from 'lucide-react-native/icons/file-text';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';

import { useIsOnline } from '../../../api';
import { Banner, DetailScreen, RowGroup, SwitchRow, Text } from '../../../components/ui';
import { useServices } from '../../../services/ServicesContext';
import { usePushPermission, usePushPermissionRequest } from '../push';
import { usePushPreferenceMutation, usePushPreferencesQuery } from '../queries';

const CATEGORY_ROWS = [
  {
    category: 'tasks',
    title: 'Tasks',
    subtitle: 'Approvals, rejections and disputes',
    icon: CircleCheckBig,
    tint: 'green',
  },
  { category: 'wallet', title: 'Wallet', subtitle: 'Money in and money out', icon: Wallet, tint: 'green' },
  {
    category: 'campaigns',
    title: 'Campaigns',
    subtitle: 'Proofs to review and results',
    icon: Megaphone,
    tint: 'amber',
  },
  {
    category: 'job_alerts',
    title: 'Job alerts',
    subtitle: 'New jobs that match your alerts',
    icon: Briefcase,
    tint: 'blue',
  },
  {
    category: 'applications',
    title: 'Applications',
    subtitle: 'Replies, applicants and deadlines',
    icon: FileText,
    tint: 'blue',
  },
  {
    category: 'account',
    title: 'Account',
    subtitle: 'Verification and your listings',
    icon: UserRound,
    tint: 'neutral',
  },
];

export function NotificationSettingsScreen() {
  const preferencesQuery = usePushPreferencesQuery();
  const preferenceMutation = usePushPreferenceMutation();
  const isOnline = useIsOnline();

  return (
    <DetailScreen title="Notification settings" query={preferencesQuery}>
      {(preferences) => (
        <>
          <PermissionBanner />
          <RowGroup>
            {CATEGORY_ROWS.map(({ category, ...rowProps }) => (
              <SwitchRow
                key={category}
                {...rowProps}
                value={preferences.some((preference) => preference.category === category && preference.isEnabled)}
                onValueChange={(isEnabled) => preferenceMutation.mutate({ category, isEnabled })}
                disabled={!isOnline}
              />
            ))}
          </RowGroup>
          <Text variant="small" color="muted">
            These only silence alerts on your phone. Everything still reaches your inbox, and security alerts can’t be
            turned off.
          </Text>
        </>
      )}
    </DetailScreen>
  );
}

function PermissionBanner() {
  const { links } = useServices();
  const permission = usePushPermission();
  const requestPushPermission = usePushPermissionRequest();
  const action = {
    requestable: { label: 'Turn on', onPress: requestPushPermission },
    blocked: { label: 'Open settings', onPress: () => links.openSettings() },
  }[permission];

  if (!action) return null;
  return <Banner tint="amber" icon={BellOff} message="Alerts are off on this phone." action={action} />;
}
