export const jobsScreens = [];
export function JobsScreen() {
  return null;
}
