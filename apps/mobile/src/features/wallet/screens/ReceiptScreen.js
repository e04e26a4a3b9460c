import { formatNaira } from '@ojaiki/shared';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useIsOnline } from '../../../api';
import {
  Button,
  Card,
  DetailScreen,
  Divider,
  ErrorBanner,
  IconButton,
  Row,
  Stack,
  SummaryRow,
  Text,
} from '../../../components/ui';
import { useServices } from '../../../services/ServicesContext';
import { useContactSupport } from '../../../services/useContactSupport';
import { showToast } from '../../../stores/toast';
import { spacing } from '../../../theme';
import { playSuccessHaptic } from '../../../utils/haptics';
import { ReceiptStatus } from '../components/ReceiptStatus';
import { useReceiptQuery } from '../queries';
import { formatReceiptText, listReceiptDetails } from '../transactionLabels';

/** Calls `onSuccess` when `status` becomes 'success' while the screen is open. */
function useSuccessEffect(status, onSuccess) {
  const previousStatusRef = useRef(status);
  const handleSuccess = useEffectEvent(onSuccess);
  useEffect(() => {
    if (status === 'success' && ['pending', 'failed'].includes(previousStatusRef.current)) handleSuccess();
    previousStatusRef.current = status;
  }, [status]);
}

export function ReceiptScreen({ navigation, route }) {
  const { transactionId, opensCheckout, closesOnSuccess } = route.params;
  const { checkout, shareText } = useServices();
  const isOnline = useIsOnline();
  const { contactSupport } = useContactSupport();
  const query = useReceiptQuery(transactionId);
  // The payment is verified however the browser closes.
  const checkoutMutation = useMutation({ mutationFn: (url) => checkout.open(url), onSettled: () => query.refetch() });

  const initialCheckoutUrl = opensCheckout && query.data?.checkoutUrl;
  const openCheckout = checkoutMutation.mutate;
  useEffect(() => {
    if (initialCheckoutUrl) openCheckout(initialCheckoutUrl);
  }, [initialCheckoutUrl, openCheckout]);

  useSuccessEffect(query.data?.status, () => {
    playSuccessHaptic();
    if (!closesOnSuccess || !navigation.isFocused()) return;
    showToast({ message: `${formatNaira(query.data.amountKobo)} added to your wallet.` });
    navigation.goBack();
  });

  function renderFooter({ status, checkoutUrl }) {
    // A list row has no checkout URL, and Done would turn into another button under the user's finger.
    if (query.isPlaceholderData && query.isFetching) return null;
    if (!checkoutUrl) return <Button label="Done" onPress={() => navigation.goBack()} />;
    return (
      <>
        {checkoutMutation.isError && <ErrorBanner message="We couldn’t open the payment page. Try again." />}
        <Button
          label={status === 'failed' ? 'Try paying again' : 'Continue payment'}
          disabled={!isOnline}
          onPress={() => openCheckout(checkoutUrl)}
        />
      </>
    );
  }

  return (
    <DetailScreen
      title="Receipt"
      query={query}
      renderActions={(receipt) => (
        <IconButton icon={Share2} label="Share receipt" onPress={() => shareText(formatReceiptText(receipt))} />
      )}
      renderFooter={renderFooter}
    >
      {(receipt) => (
        <>
          <ReceiptStatus receipt={receipt} />
          <ReceiptDetails receipt={receipt} />
          <Button
            variant="link"
            label="Get help with this"
            onPress={() => contactSupport(`Help with ${receipt.reference}`)}
          />
        </>
      )}
    </DetailScreen>
  );
}

function ReceiptDetails({ receipt }) {
  async function copyReference() {
    await setStringAsync(receipt.reference);
    showToast({ message: 'Reference copied.' });
  }

  return (
    <Card>
      {listReceiptDetails(receipt).map((detail) => (
        <SummaryRow key={detail.label} {...detail} />
      ))}
      <Divider />
      <Row>
        <Stack fill>
          <Text color="muted">Reference</Text>
          <Text variant="small" weight="medium" selectable>
            {receipt.reference}
          </Text>
        </Stack>
        <IconButton
          icon={Copy}
          label="Copy reference"
          color="link"
          onPress={copyReference}
          style={{ marginRight: -spacing.sm }}
        />
      </Row>
    </Card>
  );
}
