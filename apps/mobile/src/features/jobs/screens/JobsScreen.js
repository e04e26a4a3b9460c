import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';

import { useIsOnline, useReferenceData } from '../../../api';
import { ErrorBanner, IconButton, MessageState, QueryList, Stack, TabScreen, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { JobCard } from '../components/JobCard';
import { JobSearchBar } from '../components/JobSearchBar';
import { SaveSearchBanner } from '../components/SaveSearchBanner';
import { changeFilters, pickFilters } from '../filters';
import { useJobsQuery } from '../queries';

export function JobsScreen() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { maxQueryLength } = useReferenceData().jobs;
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState({});
  const query = useDebouncedValue(searchText).trim();
  const isQueryTooLong = query.length > maxQueryLength;
  const search = pickFilters({ ...filters, query: isQueryTooLong ? '' : query });
  const jobsQuery = useJobsQuery(search);
  const correctedQuery = jobsQuery.data?.pages[0].correctedQuery;
  const isFiltered = Object.keys(search).length > 0;

  function clearFilters() {
    setSearchText('');
    setFilters({});
  }

  const header = (
    <Stack gap="sm" style={{ paddingTop: 1, marginBottom: isFiltered ? 0 : -spacing.xs }}>
      <JobSearchBar
        searchText={searchText}
        onChangeText={setSearchText}
        filters={filters}
        onChange={(changes) => setFilters(changeFilters(filters, changes))}
      />
      {isQueryTooLong && <ErrorBanner message="That search is too long. Try a few words." />}
      {correctedQuery ? <Text variant="small" color="muted">{`Showing results for “${correctedQuery}”`}</Text> : null}
      {isFiltered && isOnline && (
        <SaveSearchBanner key={JSON.stringify(search)} filters={{ ...search, query: correctedQuery ?? search.query }} />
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
        onClearFilters={isFiltered ? clearFilters : undefined}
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
