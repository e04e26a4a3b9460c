import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';

import { MessageState, QueryList, Screen } from '../../../components/ui';
import { openTab } from '../../../utils/openTab';
import { useOwnApplicationsQuery } from '../applicationQueries';
import { ApplicationCard } from '../components/ApplicationCards';
import { StatusFilter } from '../components/ApplicationStatus';

export function MyApplicationsScreen({ navigation }) {
  const [status, setStatus] = useState(null);
  const applicationsQuery = useOwnApplicationsQuery(status);
  return (
    <Screen title="My applications">
      <QueryList
        query={applicationsQuery}
        layout="cards"
        header={<StatusFilter status={status} onChange={setStatus} />}
        renderItem={(application) => (
          <ApplicationCard
            application={application}
            onPress={() => navigation.navigate('ApplicationDetail', { applicationId: application.id })}
          />
        )}
        onClearFilters={status ? () => setStatus(null) : undefined}
        emptyState={
          <MessageState
            icon={FileText}
            tint="blue"
            title="No applications yet"
            message="Applying is free. Follow each application here, from sent to accepted."
            action={{ label: 'Find a job', onPress: () => openTab(navigation, 'Jobs') }}
          />
        }
      />
    </Screen>
  );
}
