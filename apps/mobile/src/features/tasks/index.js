export const tasksScreens = [];
export function TasksScreen() {
  return null;
}
