import { BlockedMembersScreen } from './screens/BlockedMembersScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { DownloadDataScreen } from './screens/DownloadDataScreen';
import { VerifyIdentityScreen } from './screens/VerifyIdentityScreen';
import { VerifyListingScreen } from './screens/VerifyListingScreen';

export { HiddenNotice, ScamWarning } from './components/Notices';
export { SafetyMenu } from './components/SafetyMenu';
export { VerifiedBadge, VerifiedIcon } from './components/VerifiedBadge';

export const safetyScreens = [
  { name: 'BlockedMembers', component: BlockedMembersScreen, path: 'blocked-members' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'delete-account' },
  { name: 'DownloadData', component: DownloadDataScreen, path: 'download-data' },
  { name: 'VerifyIdentity', component: VerifyIdentityScreen, path: 'verify-identity' },
  { name: 'VerifyListing', component: VerifyListingScreen, path: 'verify-listing/:profileId' },
];
