import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';

import { showErrorToast } from '../../../api';
import { IconButton, MessageState, QueryList, Screen } from '../../../components/ui';
import { formatDay } from '../../../utils/dates';
import { openTab } from '../../../utils/openTab';
import { NotificationRow } from '../components/NotificationRow';
import { useInboxQuery, useMarkReadMutation } from '../queries';

const renderNotification = (notification) => <NotificationRow notification={notification} />;
const getDayTitle = (notification) => formatDay(notification.createdAt);

export function NotificationsScreen({ navigation }) {
  const inboxQuery = useInboxQuery();
  const markReadMutation = useMarkReadMutation();
  // A page that is not loaded yet can hold unread notifications.
  const canHaveUnread = inboxQuery.hasNextPage || inboxQuery.items.some((notification) => !notification.readAt);

  const actions = (
    <>
      {canHaveUnread && (
        <IconButton
          icon={CheckCheck}
          label="Mark all as read"
          disabled={markReadMutation.isPending}
          onPress={() => markReadMutation.mutate(null, { onError: (error) => showErrorToast(error) })}
        />
      )}
      <IconButton
        icon={Settings}
        label="Notification settings"
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </>
  );

  return (
    <Screen title="Notifications" actions={actions}>
      <QueryList
        query={inboxQuery}
        renderItem={renderNotification}
        getGroupTitle={getDayTitle}
        emptyState={
          <MessageState
            icon={Bell}
            title="Nothing here yet"
            message="Approvals, payments and job news will appear here."
            action={{ label: 'Find a task', onPress: () => openTab(navigation, 'Tasks') }}
          />
        }
      />
    </Screen>
  );
}
