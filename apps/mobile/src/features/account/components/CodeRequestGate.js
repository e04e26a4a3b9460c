import { useMutation } from '@tanstack/react-query';

import { getErrorMessage, useIsOnline } from '../../../api';
import { ErrorBanner, MessageState, OfflineBanner, ScrollScreen } from '../../../components/ui';

/** Explains why a code is needed and sends it on request, then renders `children`. */
export function CodeRequestGate({ screenTitle, sendCode, children, ...messageProps }) {
  const isOnline = useIsOnline();
  const mutation = useMutation({ mutationFn: sendCode });
  if (mutation.isSuccess) return children;
  const action = {
    label: 'Email me a code',
    isBusy: mutation.isPending,
    disabled: !isOnline,
    onPress: () => mutation.mutate(),
  };
  return (
    <ScrollScreen title={screenTitle}>
      {!isOnline && <OfflineBanner message="Reconnect to get a code." />}
      {mutation.error && <ErrorBanner message={getErrorMessage(mutation.error.code)} />}
      <MessageState action={action} {...messageProps} />
    </ScrollScreen>
  );
}
