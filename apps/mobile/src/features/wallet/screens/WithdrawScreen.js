import { formatNaira } from '@ojaiki/shared';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useAccount, useReferenceData } from '../../../api';
import { FormScreen, useAppForm } from '../../../components/forms';
import { hasQueryContent, MessageState, QueryFallbackScreen, ScrollScreen } from '../../../components/ui';
import { useContactSupport } from '../../../services/useContactSupport';
import { showToast } from '../../../stores/toast';
import { parseAccountNumber } from '../banks';
import { NewAccountFields } from '../components/NewAccountFields';
import { PaymentAmountField } from '../components/PaymentAmountField';
import { NEW_ACCOUNT_ID, SavedAccounts } from '../components/SavedAccounts';
import { isPinError, WithdrawalConfirmation } from '../components/WithdrawalConfirmation';
import { WithdrawalLimits } from '../components/WithdrawalLimits';
import { WITHDRAWAL_ERROR_MESSAGES } from '../errorMessages';
import { buildWithdrawalSchema } from '../formSchemas';
import { useAccountHolderQuery, useBanksQuery, useWithdrawalMutation, useWithdrawalOptionsQuery } from '../queries';

const TITLE = 'Withdraw';
const PRESET_AMOUNTS_KOBO = [100_000, 500_000, 1_000_000];

export function WithdrawScreen({ navigation }) {
  const account = useAccount();
  const { contactSupport } = useContactSupport();
  const optionsQuery = useWithdrawalOptionsQuery();
  const banksQuery = useBanksQuery();
  const mutation = useWithdrawalMutation((transactionId, receipt) => {
    if (!receipt) showToast({ message: 'We received your withdrawal. Here is where it stands.' });
    navigation.replace('Receipt', { transactionId });
  });

  if (!hasQueryContent(optionsQuery)) return <QueryFallbackScreen title={TITLE} query={optionsQuery} />;
  if (account.status === 'active' && !optionsQuery.data.isSuspended) {
    return <WithdrawalForm options={optionsQuery.data} banksQuery={banksQuery} mutation={mutation} />;
  }
  const cause = optionsQuery.data.isSuspended
    ? 'A payment into your wallet was reversed after the money was spent.'
    : 'Your account is suspended.';
  return (
    <ScrollScreen title={TITLE}>
      <MessageState
        icon={CirclePause}
        tint="amber"
        title="Withdrawals are paused"
        message={`${cause} Contact us and we’ll sort it out with you.`}
        action={{ label: 'Contact support', onPress: () => contactSupport('My withdrawals are paused') }}
      />
    </ScrollScreen>
  );
}

function listPresets({ balanceKobo, remainingDailyLimitKobo }, { minWithdrawalKobo }) {
  const maximumKobo = Math.min(balanceKobo, remainingDailyLimitKobo);
  if (maximumKobo < minWithdrawalKobo) return [];
  return [
    ...PRESET_AMOUNTS_KOBO.filter((value) => value < maximumKobo).map((value) => ({
      value,
      label: formatNaira(value),
    })),
    { value: maximumKobo, label: maximumKobo === balanceKobo ? 'All' : 'Max' },
  ];
}

function WithdrawalForm({ options, banksQuery, mutation }) {
  const limits = useReferenceData().money;
  const { savedAccounts } = options;
  const banks = banksQuery.data;
  const [selectedId, setSelectedId] = useState(savedAccounts[0]?.id);
  const [withdrawal, setWithdrawal] = useState(null);
  const [isResolvingAccount, setIsResolvingAccount] = useState(false);
  const savedAccount = savedAccounts.find(({ id }) => id === selectedId);

  const { form } = useAppForm({
    schema: buildWithdrawalSchema({ limits, options, banks, isNewAccount: !savedAccount }),
    defaultValues: { amount: '', bankCode: '', accountNumber: '' },
  });
  const [bankCode, accountNumberText] = useWatch({ control: form.control, name: ['bankCode', 'accountNumber'] });
  const bank = banks?.find(({ code }) => code === bankCode);
  const accountNumber = parseAccountNumber(accountNumberText, { bank, length: limits.accountNumberLength }).value;
  const holderQuery = useAccountHolderQuery({ bank, accountNumber });

  async function resolveAccount() {
    setIsResolvingAccount(true);
    const { data: holder } = await holderQuery.refetch({ cancelRefetch: false });
    setIsResolvingAccount(false);
    return holder;
  }

  async function reviewWithdrawal({ amount }) {
    const destination = savedAccount ?? holderQuery.data ?? (await resolveAccount());
    if (!destination) return;
    mutation.reset();
    setWithdrawal({ amountKobo: amount, ...destination });
  }

  // The PIN sheet shows its own errors. It closes for any other result, which the form shows.
  const formError = isPinError(mutation.error) ? null : mutation.error;
  if (withdrawal && (formError || mutation.isChecking || mutation.isSuccess)) setWithdrawal(null);

  return (
    <FormScreen
      title={TITLE}
      form={form}
      confirmDiscard={!withdrawal}
      submitLabel="Continue"
      onSubmit={reviewWithdrawal}
      mutation={{ ...mutation, error: formError, isPending: mutation.isPending || isResolvingAccount }}
      errorMessages={WITHDRAWAL_ERROR_MESSAGES}
      fieldNames={{ amountKobo: 'amount' }}
    >
      <WithdrawalLimits options={options} limits={limits} />
      <PaymentAmountField
        hint={`${formatNaira(options.balanceKobo)} available`}
        presets={listPresets(options, limits)}
      />
      {savedAccounts.length > 0 && (
        <SavedAccounts
          accounts={savedAccounts}
          selectedId={savedAccount?.id ?? NEW_ACCOUNT_ID}
          onSelect={setSelectedId}
        />
      )}
      {!savedAccount && <NewAccountFields {...{ banksQuery, bank, holderQuery }} />}
      {withdrawal && (
        <WithdrawalConfirmation
          withdrawal={withdrawal}
          remainingPinAttempts={options.remainingPinAttempts}
          mutation={mutation}
          onClose={() => setWithdrawal(null)}
        />
      )}
    </FormScreen>
  );
}
