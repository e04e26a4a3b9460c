import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { FieldFrame } from '../../../components/forms';
import { ConfirmSheet, IconButton, ListRow, Row, RowGroup } from '../../../components/ui';
import { spacing, useTheme } from '../../../theme';
import { formatBankAccount } from '../banks';
import { useDeleteBankAccountMutation } from '../queries';

export const NEW_ACCOUNT_ID = 'new';

export function SavedAccounts({ accounts, selectedId, onSelect }) {
  const [accountToRemove, setAccountToRemove] = useState(null);
  const deleteMutation = useDeleteBankAccountMutation();

  function closeSheet() {
    setAccountToRemove(null);
    deleteMutation.reset();
  }

  return (
    <FieldFrame label="Send to">
      <RowGroup>
        {accounts.map((account) => (
          <Row key={account.id} gap="xs" style={{ paddingRight: spacing.xs }}>
            <AccountOption
              title={formatBankAccount(account)}
              subtitle={account.accountName}
              isSelected={account.id === selectedId}
              onPress={() => onSelect(account.id)}
              style={{ flex: 1, paddingRight: 0 }}
            />
            <IconButton
              icon={Trash2}
              color="muted"
              label={`Remove ${formatBankAccount(account)}`}
              onPress={() => setAccountToRemove(account)}
            />
          </Row>
        ))}
        <AccountOption
          title="Another account"
          isSelected={selectedId === NEW_ACCOUNT_ID}
          onPress={() => onSelect(NEW_ACCOUNT_ID)}
        />
      </RowGroup>
      {accountToRemove && (
        <ConfirmSheet
          isOpen
          isDestructive
          title={`Remove ${formatBankAccount(accountToRemove)}?`}
          subtitle="You can add it again when you next withdraw."
          confirmLabel="Remove"
          mutation={deleteMutation}
          onConfirm={() => deleteMutation.mutate(accountToRemove.id, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </FieldFrame>
  );
}

function AccountOption({ isSelected, ...rowProps }) {
  const { colors } = useTheme();
  const indicator = isSelected ? (
    <CircleCheck size={22} color={colors.link} />
  ) : (
    <Circle size={22} color={colors.fieldBorder} />
  );
  return <ListRow role="radio" aria-checked={isSelected} leading={indicator} trailing={null} {...rowProps} />;
}
