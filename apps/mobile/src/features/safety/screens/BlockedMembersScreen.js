import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Avatar, Button, ListRow, MessageState, QueryList, Screen, Text } from '../../../components/ui';
import { formatMonth } from '../../../utils/dates';
import { openTab } from '../../../utils/openTab';
import { useBlockedMembersQuery, useUnblockMutation } from '../queries';

function BlockedMemberRow({ member }) {
  const mutation = useUnblockMutation();
  return (
    <ListRow
      title={member.name}
      subtitle={`Joined ${formatMonth(member.createdAt)}`}
      leading={<Avatar name={member.name} />}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${member.name}`}
          variant="link"
          isBusy={mutation.isPending}
          onPress={() => mutation.mutate(member)}
        />
      }
    />
  );
}

export function BlockedMembersScreen({ navigation }) {
  const query = useBlockedMembersQuery();
  return (
    <Screen title="Blocked members">
      <QueryList
        query={query}
        // The key stops a recycled row from showing another member's pending request.
        renderItem={(member) => <BlockedMemberRow key={member.id} member={member} />}
        header={
          query.items.length > 0 && (
            <Text color="muted">You don’t see each other’s listings, profiles or applications. They aren’t told.</Text>
          )
        }
        emptyState={
          <MessageState
            icon={ShieldCheck}
            title="You haven’t blocked anyone"
            message="To block someone, tap the three dots on their listing or profile."
            action={{ label: 'Browse the market', onPress: () => openTab(navigation, 'Market') }}
          />
        }
      />
    </Screen>
  );
}
