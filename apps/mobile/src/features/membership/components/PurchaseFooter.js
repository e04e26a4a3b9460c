import { getErrorMessage, useIsOnline } from '../../../api';
import { Banner, Button, ErrorBanner, OfflineBanner } from '../../../components/ui';
import { PURCHASE_ERROR_MESSAGES, UNCONFIRMED_MESSAGE } from '../errorMessages';

export function PurchaseFooter({ offer, actions }) {
  const isOnline = useIsOnline();
  const { hasUnverifiedReceipt, isPending, error } = actions;

  if (!offer.product && !hasUnverifiedReceipt) {
    return (
      <Banner
        tint="neutral"
        title="Membership isn’t on sale right now"
        message="You can still apply for jobs, hire, buy, sell and advertise. Check again later."
      />
    );
  }
  // A stored receipt is already paid for, so no second purchase is offered.
  const mainAction = hasUnverifiedReceipt
    ? { label: 'Confirm my purchase', onPress: actions.resend }
    : {
        label: `Become a member for ${offer.product.localizedPrice}`,
        onPress: () => actions.purchase(offer.productSku),
      };

  function renderStatus() {
    if (!isOnline) return <OfflineBanner message="Reconnect to become a member." />;
    if (error) return <ErrorBanner message={getErrorMessage(error.code, PURCHASE_ERROR_MESSAGES)} />;
    return hasUnverifiedReceipt && !isPending && <Banner tint="amber" message={UNCONFIRMED_MESSAGE} />;
  }

  return (
    <>
      {renderStatus()}
      <Button {...mainAction} isBusy={isPending} disabled={!isOnline} />
      <Button variant="link" label="Restore purchase" onPress={actions.restore} disabled={!isOnline || isPending} />
    </>
  );
}
