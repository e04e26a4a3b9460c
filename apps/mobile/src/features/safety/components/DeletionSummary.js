import { formatNaira } from '@ojaiki/shared';
import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Clock from 'lucide-react-native/icons/clock';
import Eraser from 'lucide-react-native/icons/eraser';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Wallet from 'lucide-react-native/icons/wallet';

import { useAccount, useReferenceData } from '../../../api';
import { AmountText, Button, Card, IconTile, Row, RowGroup, Stack, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';

export function RemainingBalanceCard({ balanceKobo }) {
  const navigation = useNavigation();
  const { minWithdrawalKobo } = useReferenceData().money;
  return (
    <Card>
      <Stack>
        <Text variant="small" color="muted">
          Still in your wallet
        </Text>
        <AmountText variant="title">{formatNaira(balanceKobo)}</AmountText>
      </Stack>
      {balanceKobo >= minWithdrawalKobo ? (
        <Button label="Withdraw first" icon={ArrowUpRight} onPress={() => navigation.navigate('Withdraw')} />
      ) : (
        <Text variant="small" color="muted">
          {`That’s below the ${formatNaira(minWithdrawalKobo)} minimum for a withdrawal.`}
        </Text>
      )}
    </Card>
  );
}

// A ListRow would truncate these texts, which the user must be able to read in full.
function ConsequenceRow({ icon, tint, title, action, children }) {
  return (
    <Row gap="md" align="flex-start" style={{ padding: spacing.lg }}>
      <IconTile icon={icon} tint={tint} />
      <Stack fill>
        <Text weight="semibold">{title}</Text>
        <Text variant="small" color="muted">
          {children}
        </Text>
        {action && <Button variant="link" style={{ alignSelf: 'flex-start' }} {...action} />}
      </Stack>
    </Row>
  );
}

export function DeletionConsequences({ summary: { liveCampaignCount, pendingProofCount } }) {
  const navigation = useNavigation();
  const { email } = useAccount();
  const { supportEmail } = useReferenceData().accounts;
  return (
    <RowGroup>
      <ConsequenceRow icon={Eraser} tint="rose" title="Your details are erased">
        Your profile, listings, applications, CV and photos. We keep payment records, without your name.
      </ConsequenceRow>
      {liveCampaignCount > 0 && (
        <ConsequenceRow
          icon={Megaphone}
          tint="amber"
          title={`${formatCount(liveCampaignCount, 'live campaign')} will end`}
          action={{ label: 'Open my campaigns', onPress: () => navigation.navigate('MyCampaigns') }}
        >
          People who already sent proof still get paid. Cancel first to withdraw the unused budget.
        </ConsequenceRow>
      )}
      {pendingProofCount > 0 && (
        <ConsequenceRow
          icon={Clock}
          tint="blue"
          title={`${formatCount(pendingProofCount, 'proof')} waiting for review`}
        >
          We keep each one until it’s decided. Any reward goes to the wallet you leave behind.
        </ConsequenceRow>
      )}
      <ConsequenceRow icon={Wallet} tint="green" title="Money left behind is kept for you">
        {`To claim it, sign up again with ${email}, confirm that address and write to ${supportEmail}.`}
      </ConsequenceRow>
    </RowGroup>
  );
}
