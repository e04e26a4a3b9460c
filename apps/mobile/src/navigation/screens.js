import { accountScreens } from '../features/account';
import { authScreens } from '../features/auth';
import { campaignsScreens } from '../features/campaigns';
import { directoryScreens } from '../features/directory';
import { jobsScreens } from '../features/jobs';
import { marketScreens } from '../features/market';
import { memberProfileScreens } from '../features/memberProfile';
import { membershipScreens } from '../features/membership';
import { notificationsScreens } from '../features/notifications';
import { referralsScreens } from '../features/referrals';
import { safetyScreens } from '../features/safety';
import { tasksScreens } from '../features/tasks';
import { walletScreens } from '../features/wallet';
import { MainTabs } from './MainTabs';

/**
 * Each screen is `{ name, component }`, with a `path` if a link can open it, and `isPublic` if it also opens while
 * signed out. The first screen of each list is the initial one.
 */
export const signedInScreens = [
  { name: 'Tabs', component: MainTabs },
  ...accountScreens,
  ...campaignsScreens,
  ...directoryScreens,
  ...jobsScreens,
  ...marketScreens,
  ...memberProfileScreens,
  ...membershipScreens,
  ...notificationsScreens,
  ...referralsScreens,
  ...safetyScreens,
  ...tasksScreens,
  ...walletScreens,
];

export const signedOutScreens = [...authScreens, ...signedInScreens.filter((screen) => screen.isPublic)];
