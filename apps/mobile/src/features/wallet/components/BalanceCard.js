import { formatNaira } from '@ojaiki/shared';
import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { AdireRings, AmountText, BrandGradient, Button, Row, Stack, Text, Touchable } from '../../../components/ui';
import { updatePreferences, usePreferencesStore } from '../../../stores/preferences';
import { radii, sizes, spacing, useTheme } from '../../../theme';

const HIDDEN_AMOUNT = '₦ ••••';
// From ₦1,000,000 the largest type overflows a narrow phone.
const LONG_BALANCE_KOBO = 100_000_000;

/**
 * `balanceKobo` is undefined while it loads. `bankName` is the destination of `heldKobo`, if known. With `onPress`, the
 * amounts open the wallet.
 */
export function BalanceCard({ balanceKobo, heldKobo, bankName, awaitingReviewKobo, onPress }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isHidden = usePreferencesStore((state) => state.isBalanceHidden);
  const VisibilityIcon = isHidden ? EyeOff : Eye;
  const Amounts = onPress ? Touchable : View;
  const formatAmount = (amountKobo) => (isHidden ? HIDDEN_AMOUNT : formatNaira(amountKobo));
  const notes = [
    heldKobo > 0 && `${formatAmount(heldKobo)} on its way to ${bankName ?? 'your bank'}`,
    awaitingReviewKobo > 0 && `${formatAmount(awaitingReviewKobo)} awaiting review`,
  ].filter(Boolean);

  return (
    <BrandGradient style={styles.card}>
      <AdireRings size={260} style={styles.rings} />
      <Touchable
        label={isHidden ? 'Show balance' : 'Hide balance'}
        onPress={() => updatePreferences({ isBalanceHidden: !isHidden })}
        style={styles.visibilityToggle}
      >
        <Text variant="small" weight="medium" color="onGradientMuted">
          Available balance
        </Text>
        <VisibilityIcon size={16} color={colors.onGradientMuted} />
      </Touchable>
      <Amounts style={styles.amounts} {...(onPress && { onPress, accessibilityHint: 'Opens your wallet' })}>
        <Stack fill>
          <BalanceText balanceKobo={balanceKobo} isHidden={isHidden} />
          {notes.map((note) => (
            <Text key={note} variant="small" color="onGradientMuted">
              {note}
            </Text>
          ))}
        </Stack>
        {onPress && <ChevronRight size={20} color={colors.onGradientMuted} />}
      </Amounts>
      <Row>
        <Button
          fill
          isCompact
          style={styles.button}
          variant="onGradient"
          icon={Plus}
          label="Fund"
          onPress={() => navigation.navigate('Fund')}
        />
        <Button
          fill
          isCompact
          style={styles.button}
          variant="onGradientSecondary"
          icon={ArrowUpRight}
          label="Withdraw"
          onPress={() => navigation.navigate('Withdraw')}
        />
      </Row>
    </BrandGradient>
  );
}

function BalanceText({ balanceKobo, isHidden }) {
  if (isHidden || balanceKobo === undefined) {
    return (
      <AmountText variant="balance" color="onGradient" aria-label={isHidden ? 'Balance hidden' : 'Balance not loaded'}>
        {isHidden ? HIDDEN_AMOUNT : '₦ –'}
      </AmountText>
    );
  }
  const [nairaText, koboText = '00'] = formatNaira(balanceKobo).split('.');
  return (
    <AmountText
      variant={balanceKobo < LONG_BALANCE_KOBO ? 'balance' : 'title'}
      color="onGradient"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {nairaText}
      <AmountText variant="heading" color="onGradientMuted">{`.${koboText}`}</AmountText>
    </AmountText>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.xl, borderRadius: radii.card },
  button: { paddingHorizontal: spacing.xs },
  rings: { top: -90, right: -70 },
  visibilityToggle: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  amounts: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.sm, paddingBottom: spacing.md },
});
