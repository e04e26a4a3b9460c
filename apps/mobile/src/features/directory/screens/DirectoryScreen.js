import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import { IconButton, MessageState, QueryList, Screen, SearchInput } from '../../../components/ui';
import { CorrectedQueryNote, useListingSearch } from '../../listingSearch';
import { DirectoryFilterChips } from '../components/DirectoryFilterChips';
import { ProfileCard } from '../components/ProfileCard';
import { PROFILE_KINDS } from '../profileKinds';
import { useProfilesQuery } from '../queries';

export function HireScreen() {
  return <DirectoryScreen kind="professional" />;
}

export function ArtisansScreen() {
  return <DirectoryScreen kind="artisan" />;
}

function renderProfile(profile) {
  return <ProfileCard profile={profile} />;
}

function DirectoryScreen({ kind }) {
  const navigation = useNavigation();
  const { searchText, setSearchText, params, updateFilters, clear } = useListingSearch();
  const profilesQuery = useProfilesQuery({ ...params, kind });
  const { directoryTitle, searchPlaceholder, createLabel, pitch, icon, tint } = PROFILE_KINDS[kind];
  const createAction = { label: createLabel, onPress: () => navigation.navigate('MyListings') };
  return (
    <Screen title={directoryTitle} actions={<IconButton icon={Plus} {...createAction} />}>
      <QueryList
        query={profilesQuery}
        layout="cards"
        renderItem={renderProfile}
        header={
          <>
            <SearchInput placeholder={searchPlaceholder} value={searchText} onChangeText={setSearchText} />
            <DirectoryFilterChips kind={kind} filters={params} onChange={updateFilters} />
            <CorrectedQueryNote query={profilesQuery} />
          </>
        }
        onClearFilters={clear}
        emptyState={
          <MessageState {...{ icon, tint }} title="Be the first here" message={pitch} action={createAction} />
        }
      />
    </Screen>
  );
}
