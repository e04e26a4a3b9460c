import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

import { useAccount } from '../../api';

// Route parameters must be serialisable, so the function is held here.
const useGatedActionStore = create(() => ({ action: null }));

/** Returns a function that runs `action` for a member. Anyone else sees Membership, which offers it after a purchase. */
export function useMembershipGate() {
  const navigation = useNavigation();
  const { isMember } = useAccount();
  return function requireMembership(action) {
    if (isMember) {
      action();
    } else {
      useGatedActionStore.setState({ action });
      navigation.navigate('Membership');
    }
  };
}

/** Returns the action that led to Membership, if any, and discards it when the screen closes. */
export function useGatedAction() {
  useEffect(() => () => useGatedActionStore.setState({ action: null }), []);
  return useGatedActionStore((state) => state.action);
}
