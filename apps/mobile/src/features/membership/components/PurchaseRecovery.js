import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '../../../api';
import { showToast } from '../../../stores/toast';
import { useUnverifiedReceipt, useVerifyReceiptMutation } from '../queries';

/** Resends a purchase that the store completed but the server has not verified, at launch and on reconnection. */
export function PurchaseRecovery() {
  const isOnline = useIsOnline();
  const receipt = useUnverifiedReceipt();
  const { mutate } = useVerifyReceiptMutation();

  const resendReceipt = useEffectEvent(() => {
    if (receipt) mutate(() => receipt, { onSuccess: () => showToast({ message: 'Your membership is confirmed.' }) });
  });
  useEffect(() => {
    if (isOnline) resendReceipt();
  }, [isOnline]);

  return null;
}
