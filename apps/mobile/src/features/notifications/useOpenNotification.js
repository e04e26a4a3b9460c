import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { useMarkReadMutation } from './queries';
import { markQueriesStale } from './refresh';

/** The route of each target type, and the name of the parameter that takes the target's id. */
export const TARGET_ROUTES = {
  submission: { name: 'SubmissionDetail', idParam: 'submissionId' },
  campaign: { name: 'CampaignDetail', idParam: 'campaignId' },
  transaction: { name: 'Receipt', idParam: 'transactionId' },
  job: { name: 'JobDetail', idParam: 'jobId' },
  job_applicants: { name: 'Applicants', idParam: 'jobId' },
  product: { name: 'ProductDetail', idParam: 'productId' },
  service_profile: { name: 'ServiceProfile', idParam: 'profileId' },
  wallet: { name: 'Wallet' },
  my_applications: { name: 'MyApplications' },
  my_listings: { name: 'MyListings' },
  referrals: { name: 'Refer' },
  membership: { name: 'Membership' },
  identity_verification: { name: 'VerifyIdentity' },
  account: { name: 'Account' },
  security: { name: 'Security' },
};

// A newer server can send a target type that this version of the app lacks.
const FALLBACK_ROUTE = { name: 'Notifications' };

/** Returns a function that opens the target of an inbox item or a push, and marks the notification as read. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMarkReadMutation();

  return function openNotification({ id, targetType, targetId, readAt }) {
    if (!readAt) {
      markRead(id);
      markQueriesStale(queryClient);
    }
    const { name, idParam } = TARGET_ROUTES[targetType] ?? FALLBACK_ROUTE;
    navigation.navigate(name, idParam && { [idParam]: targetId });
  };
}
