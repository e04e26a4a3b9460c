import { ReferScreen } from './screens/ReferScreen';

export const referralsScreens = [
  { name: 'Refer', component: ReferScreen, path: 'refer' },
  // While signed out, this path opens sign-up.
  { name: 'Invite', component: ReferScreen, path: 'invite/:referralCode' },
];
