import { MemberProfileScreen } from './screens/MemberProfileScreen';

export const memberProfileScreens = [
  { name: 'MemberProfile', component: MemberProfileScreen, path: 'members/:userId' },
];
