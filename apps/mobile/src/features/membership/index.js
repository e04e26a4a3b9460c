export const membershipScreens = [];
export function PurchaseRecovery() {
  return null;
}

export function useMembershipGate() {
  return (action) => action();
}
