import { AccountScreen } from './screens/AccountScreen';
import { ChangeEmailScreen } from './screens/ChangeEmailScreen';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { ConfirmEmailScreen } from './screens/ConfirmEmailScreen';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { HelpScreen } from './screens/HelpScreen';
import { LegalScreen } from './screens/LegalScreen';
import { SecurityScreen } from './screens/SecurityScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const accountScreens = [
  { name: 'Account', component: AccountScreen, path: 'account' },
  { name: 'EditProfile', component: EditProfileScreen, path: 'account/profile' },
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  { name: 'Security', component: SecurityScreen, path: 'settings/security' },
  { name: 'ChangePassword', component: ChangePasswordScreen },
  { name: 'ChangeEmail', component: ChangeEmailScreen },
  { name: 'ConfirmEmail', component: ConfirmEmailScreen },
  { name: 'Help', component: HelpScreen, path: 'help' },
  { name: 'Legal', component: LegalScreen, isPublic: true },
];
export { usePendingSignOutDelivery } from './pendingSignOuts';
