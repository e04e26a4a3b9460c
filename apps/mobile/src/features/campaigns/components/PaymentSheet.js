import { formatNaira } from '@ojaiki/shared';
import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { useReferenceData } from '../../../api';
import { Banner, ConfirmSheet, ErrorBanner } from '../../../components/ui';
import { formatTargetUrl, getActionTerms, PLATFORMS } from '../../tasks';
import { CostSummary } from './CostSummary';

/** The summary before paying. With a short balance it leads to Fund instead. */
export function PaymentSheet({ order, cost, balanceKobo, onConfirm, onClose }) {
  const navigation = useNavigation();
  const { money, campaigns } = useReferenceData();
  const shortfallKobo = cost.totalKobo - (balanceKobo ?? cost.totalKobo);
  const sheetProps = {
    isOpen: true,
    subtitle: `${getActionTerms(order).resultName} for ${formatTargetUrl(order.targetUrl)}`,
    cancelLabel: 'Keep editing',
    onClose,
  };

  if (shortfallKobo > 0) {
    const amountKobo = Math.min(Math.max(shortfallKobo, money.minFundingKobo), money.maxFundingKobo);
    const limitText = amountKobo < shortfallKobo ? `, up to ${formatNaira(amountKobo)} at a time` : '';
    const openFund = () => {
      onClose();
      navigation.navigate('Fund', { amountKobo });
    };
    return (
      <ConfirmSheet
        {...sheetProps}
        title="Your balance is too low"
        confirmLabel={`Add ${formatNaira(amountKobo)}`}
        onConfirm={openFund}
      >
        <CostSummary cost={cost} balanceKobo={balanceKobo} />
        <ErrorBanner
          message={`Add ${formatNaira(shortfallKobo)} to start this campaign${limitText}. We’ll keep what you entered.`}
        />
      </ConfirmSheet>
    );
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Start this campaign?"
      confirmLabel={`Pay ${formatNaira(cost.totalKobo)}`}
      onConfirm={onConfirm}
    >
      <CostSummary cost={cost} balanceKobo={balanceKobo} />
      <Banner
        icon={ShieldAlert}
        message={`${PLATFORMS[order.platform].name} and other social platforms restrict paid engagement, and may limit or close your account for it. Proofs that you don’t review in ${campaigns.autoApprovalHours} hours are paid automatically.`}
      />
    </ConfirmSheet>
  );
}
