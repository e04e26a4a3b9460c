import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { use, useEffect, useRef } from 'react';

import { getErrorMessage } from '../../../api';
import { SelectField, TextField } from '../../../components/forms';
import { Banner, ErrorBanner, ScrollToViewContext, Stack, useAnnouncement } from '../../../components/ui';
import { searchBanks } from '../banks';
import { ACCOUNT_LOOKUP_ERROR_MESSAGES } from '../errorMessages';

export const NAME_MISMATCH_MESSAGE = 'This name is different from yours. Send only to someone you know and trust.';

export function NewAccountFields({ banksQuery, bank, holderQuery }) {
  const banks = banksQuery.data;
  if (!banks) {
    if (!banksQuery.isError) return <Banner tint="neutral" message="Loading the list of banks…" />;
    const action = { label: 'Retry', onPress: () => banksQuery.refetch() };
    return <ErrorBanner message="We couldn’t load the list of banks." action={action} />;
  }
  return (
    <>
      <SelectField
        name="bankCode"
        label="Bank"
        placeholder="Choose a bank"
        searchPlaceholder={`Search all ${banks.length} banks`}
        searchOptions={(text) => searchBanks(banks, text).map(({ code, name }) => ({ value: code, label: name }))}
        getLabel={() => bank?.name}
      />
      <AccountNumberField bank={bank} holderQuery={holderQuery} />
    </>
  );
}

function AccountNumberField({ bank, holderQuery }) {
  const viewRef = useRef(null);
  const scrollToView = use(ScrollToViewContext);
  const resultTime = Math.max(holderQuery.dataUpdatedAt, holderQuery.errorUpdatedAt);

  // The result appears below the field, where the keyboard or the footer would cover it.
  useEffect(() => {
    if (resultTime > 0) scrollToView(viewRef.current);
  }, [resultTime, scrollToView]);

  return (
    <Stack ref={viewRef} collapsable={false} gap="lg">
      <TextField
        name="accountNumber"
        label="Account number"
        placeholder="10 digits"
        hint={bank?.acceptsPhoneNumber ? `Your ${bank.name} phone number works too.` : undefined}
        inputMode="numeric"
        autoComplete="off"
      />
      <AccountHolderStatus query={holderQuery} />
    </Stack>
  );
}

function AccountHolderStatus({ query }) {
  const { data: holder, error } = query;
  useAnnouncement(holder?.accountName);
  if (query.isFetching) return <Banner tint="neutral" icon={Search} message="Checking this account…" />;
  if (holder?.isNameMatch) return <Banner tint="green" icon={CircleCheck} message={holder.accountName} />;
  if (holder)
    return <Banner tint="amber" icon={TriangleAlert} title={holder.accountName} message={NAME_MISMATCH_MESSAGE} />;
  if (!error) return null;
  const message = getErrorMessage(error.code, ACCOUNT_LOOKUP_ERROR_MESSAGES);
  // Only a 422 says that the details are wrong.
  if (error.status === 422) return <ErrorBanner message={message} />;
  return <Banner tint="amber" message={message} action={{ label: 'Retry', onPress: () => query.refetch() }} />;
}
