import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { getErrorMessage } from '../../../api';
import { SelectField, TextField } from '../../../components/forms';
import { Banner, ErrorBanner, useAnnouncement } from '../../../components/ui';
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
      <TextField
        name="accountNumber"
        label="Account number"
        placeholder="10 digits"
        hint={bank?.acceptsPhoneNumber ? `Your ${bank.name} phone number works too.` : undefined}
        inputMode="numeric"
        autoComplete="off"
      />
      <AccountHolderStatus query={holderQuery} />
    </>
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
