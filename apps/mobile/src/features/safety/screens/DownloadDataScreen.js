import Briefcase from 'lucide-react-native/icons/briefcase-business';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';

import { getErrorMessage, useIsOnline } from '../../../api';
import {
  Banner,
  Button,
  ErrorBanner,
  ListRow,
  OfflineBanner,
  RowGroup,
  ScrollScreen,
  Stack,
  Text,
} from '../../../components/ui';
import { useServices } from '../../../services/ServicesContext';
import { useExportMutation } from '../queries';

const SECTIONS = [
  { icon: User, tint: 'violet', title: 'Account', subtitle: 'Profile, referrals and notifications' },
  { icon: Wallet, tint: 'green', title: 'Wallet', subtitle: 'Transactions and bank accounts' },
  { icon: CircleCheckBig, tint: 'amber', title: 'Tasks', subtitle: 'Proofs, disputes and campaigns' },
  { icon: Briefcase, tint: 'blue', title: 'Jobs', subtitle: 'Applications, posts and alerts' },
  { icon: Store, tint: 'rose', title: 'Listings', subtitle: 'Products, skills and saved items' },
];

export function DownloadDataScreen() {
  const isOnline = useIsOnline();
  const mutation = useExportMutation(useServices().files);
  const footer = (
    <>
      {!isOnline && <OfflineBanner message="Reconnect to download your data." />}
      {isOnline && mutation.error && <ErrorBanner message={getErrorMessage(mutation.error.code)} />}
      <Button
        label={mutation.isSuccess ? 'Download again' : 'Download my data'}
        icon={Download}
        disabled={!isOnline}
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate()}
      />
    </>
  );
  return (
    <ScrollScreen title="Your data" footer={footer}>
      <Stack gap="xs">
        <Text variant="heading">Get a copy of your data</Text>
        <Text color="muted">It comes as one JSON file, which lists your photos and CVs but doesn’t contain them.</Text>
      </Stack>
      <RowGroup>
        {SECTIONS.map((section) => (
          <ListRow key={section.title} {...section} />
        ))}
      </RowGroup>
      <Banner tint="neutral" icon={Lock} message="The file has your personal details. Keep it somewhere private." />
    </ScrollScreen>
  );
}
