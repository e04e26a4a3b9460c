import { ArtisansScreen, HireScreen } from './screens/DirectoryScreen';
import { EditListingScreen } from './screens/EditListingScreen';
import { MyListingsScreen } from './screens/MyListingsScreen';
import { ServiceProfileScreen } from './screens/ServiceProfileScreen';

export { ProfileCard } from './components/ProfileCard';
export { useProfilesQuery } from './queries';

export const directoryScreens = [
  { name: 'Hire', component: HireScreen, path: 'hire' },
  { name: 'Artisans', component: ArtisansScreen, path: 'artisans' },
  { name: 'ServiceProfile', component: ServiceProfileScreen, path: 'profiles/:profileId' },
  { name: 'MyListings', component: MyListingsScreen, path: 'my-listings' },
  { name: 'EditListing', component: EditListingScreen },
];
