import { MembershipScreen } from './screens/MembershipScreen';

export { PurchaseRecovery } from './components/PurchaseRecovery';
export { useMembershipGate } from './gate';

export const membershipScreens = [{ name: 'Membership', component: MembershipScreen, path: 'membership' }];
