import { AdvertiseScreen } from './screens/AdvertiseScreen';
import { CampaignDetailScreen } from './screens/CampaignDetailScreen';
import { MyCampaignsScreen } from './screens/MyCampaignsScreen';
import { ReviewedProofsScreen } from './screens/ReviewedProofsScreen';
import { SelectProofsScreen } from './screens/SelectProofsScreen';

export const campaignsScreens = [
  { name: 'Advertise', component: AdvertiseScreen, path: 'advertise' },
  { name: 'MyCampaigns', component: MyCampaignsScreen, path: 'my-campaigns' },
  { name: 'CampaignDetail', component: CampaignDetailScreen, path: 'campaigns/:campaignId' },
  { name: 'SelectProofs', component: SelectProofsScreen },
  { name: 'ReviewedProofs', component: ReviewedProofsScreen },
];
