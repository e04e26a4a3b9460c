import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { memo, useState } from 'react';

import { MessageState, QueryList, Screen } from '../../../components/ui';
import { openTab } from '../../../utils/openTab';
import { useOwnApplicationsQuery } from '../applicationQueries';
import { ApplicationCard } from '../components/ApplicationCards';
import { StatusFilter } from '../components/ApplicationStatus';

const ApplicationRow = memo(function ApplicationRow({ application }) {
  const navigation = useNavigation();
  const openApplication = () => navigation.navigate('ApplicationDetail', { applicationId: application.id });
  return <ApplicationCard application={application} onPress={openApplication} />;
});

export function MyApplicationsScreen({ navigation }) {
  const [status, setStatus] = useState(null);
  const applicationsQuery = useOwnApplicationsQuery(status);
  return (
    <Screen title="My applications">
      <QueryList
        query={applicationsQuery}
        layout="cards"
        header={<StatusFilter status={status} onChange={setStatus} />}
        renderItem={(application) => <ApplicationRow application={application} />}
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
