import { formatNaira, parseNairaAmount } from '@ojaiki/shared';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useWatch } from 'react-hook-form';

import { useReferenceData } from '../../../api';
import { FormScreen, toAmountText, useAppForm } from '../../../components/forms';
import { Card, Divider, ListRow, RowGroup, SummaryRow } from '../../../components/ui';
import { PaymentAmountField } from '../components/PaymentAmountField';
import { FUNDING_ERROR_MESSAGES } from '../errorMessages';
import { buildFundingSchema } from '../formSchemas';
import { useBalancesQuery, useFundingMutation } from '../queries';

const PRESETS = [100_000, 200_000, 500_000, 1_000_000].map((value) => ({ value, label: formatNaira(value) }));

/** With the `amountKobo` parameter, it suggests that amount and returns to the caller once it is paid. */
export function FundScreen({ navigation, route }) {
  const requiredKobo = route.params?.amountKobo;
  const limits = useReferenceData().money;
  const balanceKobo = useBalancesQuery().data?.balanceKobo;
  const { form } = useAppForm({
    schema: buildFundingSchema(limits),
    defaultValues: { amount: requiredKobo ? toAmountText(Math.max(requiredKobo, limits.minFundingKobo)) : '' },
  });
  const { amountKobo = 0 } = parseNairaAmount(useWatch({ control: form.control, name: 'amount' }));
  const mutation = useFundingMutation((transactionId, receipt) =>
    navigation.replace('Receipt', {
      transactionId,
      opensCheckout: Boolean(receipt),
      closesOnSuccess: Boolean(receipt && requiredKobo),
    }),
  );

  return (
    <FormScreen
      title="Fund wallet"
      form={form}
      submitLabel="Continue to Paystack"
      onSubmit={({ amount }) => mutation.mutate({ amountKobo: amount })}
      mutation={mutation}
      errorMessages={FUNDING_ERROR_MESSAGES}
      fieldNames={{ amountKobo: 'amount' }}
    >
      <PaymentAmountField hint={`Minimum ${formatNaira(limits.minFundingKobo)}`} presets={PRESETS} />
      {balanceKobo !== undefined && (
        <Card>
          <SummaryRow label="Balance now" value={formatNaira(balanceKobo)} />
          <SummaryRow label="You add" value={formatNaira(amountKobo)} />
          <Divider />
          <SummaryRow isTotal label="New balance" value={formatNaira(balanceKobo + amountKobo)} />
        </Card>
      )}
      <RowGroup>
        <ListRow
          icon={CreditCard}
          tint="blue"
          title="Card, transfer or USSD"
          subtitle="Choose how to pay on the next page."
        />
        <ListRow
          icon={ShieldCheck}
          tint="green"
          title="Secured by Paystack"
          subtitle="Ojaiki never sees your card details."
        />
      </RowGroup>
    </FormScreen>
  );
}
