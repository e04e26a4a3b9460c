import { useNavigation } from '@react-navigation/native';

import { useMembershipGate } from '../membership';

/** Returns a function that opens the form for the user's listing of `kind`, or Membership for a non-member. */
export function useOpenListingForm() {
  const navigation = useNavigation();
  const requireMembership = useMembershipGate();
  return (kind) => requireMembership(() => navigation.navigate('EditListing', { kind }));
}
