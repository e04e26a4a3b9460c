import BellRing from 'lucide-react-native/icons/bell-ring';

import { useReferenceData } from '../../../api';
import { Button, ListRow, MessageState, QueryList, Screen, Text } from '../../../components/ui';
import { useAlertsQuery } from '../alertQueries';
import { describeAlert } from '../filters';

export function JobAlertsScreen({ navigation }) {
  const { categories } = useReferenceData().jobs;
  const alertsQuery = useAlertsQuery();
  const hasAlerts = alertsQuery.items.length > 0;
  const createAction = { label: 'Create an alert', onPress: () => navigation.navigate('EditJobAlert') };
  return (
    <Screen title="Job alerts" footer={hasAlerts && <Button {...createAction} />}>
      <QueryList
        query={alertsQuery}
        header={
          hasAlerts && (
            <Text variant="small" color="muted">
              Every match reaches your inbox. Each alert notifies your phone at most once an hour.
            </Text>
          )
        }
        renderItem={(alert) => (
          <ListRow
            icon={BellRing}
            tint="blue"
            {...describeAlert(alert, categories)}
            onPress={() => navigation.navigate('EditJobAlert', { alert })}
          />
        )}
        emptyState={
          <MessageState
            icon={BellRing}
            tint="blue"
            title="Be the first to apply"
            message="Tell us what work you want, and we’ll notify you when it’s posted."
            action={createAction}
          />
        }
      />
    </Screen>
  );
}
