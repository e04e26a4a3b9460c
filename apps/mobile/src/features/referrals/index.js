import { ReferScreen } from './screens/ReferScreen';

export const referralsScreens = [{ name: 'Refer', component: ReferScreen, path: 'refer' }];
