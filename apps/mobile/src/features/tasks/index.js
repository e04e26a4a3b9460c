export const tasksScreens = [];
export function TasksScreen() {
  return null;
}
export { ContinueTaskCard } from './components/ContinueTaskCard';
export { TaskRow } from './components/TaskRow';
