import { ApplicantsScreen } from './screens/ApplicantsScreen';
import { ApplicationDetailScreen } from './screens/ApplicationDetailScreen';
import { ApplyScreen } from './screens/ApplyScreen';
import { EditJobAlertScreen } from './screens/EditJobAlertScreen';
import { JobAlertsScreen } from './screens/JobAlertsScreen';
import { JobDetailScreen } from './screens/JobDetailScreen';
import { MyApplicationsScreen } from './screens/MyApplicationsScreen';
import { MyPostsScreen } from './screens/MyPostsScreen';
import { EditJobScreen, PostJobScreen } from './screens/PostJobScreen';

export { JobCard } from './components/JobCard';
export { SavedCvSection } from './components/SavedCvSection';
export { useJobsQuery } from './queries';
export { JobsScreen } from './screens/JobsScreen';

export const jobsScreens = [
  { name: 'JobDetail', component: JobDetailScreen, path: 'jobs/:jobId' },
  { name: 'Apply', component: ApplyScreen },
  { name: 'MyApplications', component: MyApplicationsScreen, path: 'my-applications' },
  { name: 'ApplicationDetail', component: ApplicationDetailScreen, path: 'applications/:applicationId' },
  { name: 'PostJob', component: PostJobScreen },
  { name: 'EditJob', component: EditJobScreen },
  { name: 'MyPosts', component: MyPostsScreen, path: 'my-posts' },
  { name: 'Applicants', component: ApplicantsScreen, path: 'my-posts/:jobId/applicants' },
  { name: 'JobAlerts', component: JobAlertsScreen, path: 'job-alerts' },
  { name: 'EditJobAlert', component: EditJobAlertScreen },
];
