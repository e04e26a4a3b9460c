import { MyTasksScreen } from './screens/MyTasksScreen';
import { SubmissionDetailScreen } from './screens/SubmissionDetailScreen';
import { SubmitProofScreen } from './screens/SubmitProofScreen';
import { TaskDetailScreen } from './screens/TaskDetailScreen';

export { ContinueTaskCard } from './components/ContinueTaskCard';
export { PlatformRow, RowSubtitle } from './components/PlatformRow';
export { PlatformTile } from './components/PlatformTile';
export { ProofPhotos } from './components/ProofPhotos';
export { TaskRow } from './components/TaskRow';
export { formatTimeLeft } from './formatTimeLeft';
export { formatTargetUrl, getActionTerms, isOpinionTask, isWhatsAppGroupTask, PLATFORMS } from './platforms';
export { SIGNED_PHOTO_OPTIONS } from './queries';
export { TasksScreen } from './screens/TasksScreen';
export { useOpenLink } from './useOpenLink';

export const tasksScreens = [
  { name: 'TaskDetail', component: TaskDetailScreen, path: 'tasks/:campaignId' },
  { name: 'SubmitProof', component: SubmitProofScreen },
  { name: 'MyTasks', component: MyTasksScreen, path: 'my-tasks' },
  { name: 'SubmissionDetail', component: SubmissionDetailScreen, path: 'submissions/:submissionId' },
];
