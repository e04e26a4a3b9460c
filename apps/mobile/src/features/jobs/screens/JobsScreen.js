import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import FileText from 'lucide-react-native/icons/file-text';

import { useIsOnline } from '../../../api';
import { IconButton, MessageState, QueryList, Stack, TabScreen } from '../../../components/ui';
import { spacing } from '../../../theme';
import { CorrectedQueryNote, useListingSearch } from '../../listingSearch';
import { JobCard } from '../components/JobCard';
import { JobSearchBar } from '../components/JobSearchBar';
import { SaveSearchBanner } from '../components/SaveSearchBanner';
import { completeFilterChanges } from '../filters';
import { useJobsQuery } from '../queries';

export function JobsScreen() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { searchText, setSearchText, params, updateFilters, clear } = useListingSearch();
  const jobsQuery = useJobsQuery(params);
  const correctedQuery = jobsQuery.data?.pages[0].correctedQuery;
  const isFiltered = Object.keys(params).length > 0;

  const header = (
    <Stack gap="sm" style={{ paddingTop: 1, marginBottom: isFiltered ? 0 : -spacing.xs }}>
      <JobSearchBar
        searchText={searchText}
        onChangeText={setSearchText}
        filters={params}
        onChange={(changes) => updateFilters(completeFilterChanges(params, changes))}
      />
      <CorrectedQueryNote query={jobsQuery} />
      {isFiltered && isOnline && (
        <SaveSearchBanner key={JSON.stringify(params)} filters={{ ...params, query: correctedQuery ?? params.query }} />
      )}
    </Stack>
  );
  const actions = (
    <>
      <IconButton icon={BellPlus} label="Job alerts" isOutlined onPress={() => navigation.navigate('JobAlerts')} />
      <IconButton
        icon={FileText}
        label="My applications"
        isOutlined
        onPress={() => navigation.navigate('MyApplications')}
      />
    </>
  );
  return (
    <TabScreen title="Jobs" subtitle="Jobs and freelance gigs" actions={actions}>
      <QueryList
        query={jobsQuery}
        layout="cards"
        header={header}
        renderItem={(job) => <JobCard job={job} />}
        onClearFilters={clear}
        emptyState={
          <MessageState
            icon={Briefcase}
            tint="blue"
            title="No open jobs right now"
            message="Set an alert and we’ll tell you as soon as one is posted."
            action={{ label: 'Create an alert', onPress: () => navigation.navigate('EditJobAlert') }}
          />
        }
      />
    </TabScreen>
  );
}
