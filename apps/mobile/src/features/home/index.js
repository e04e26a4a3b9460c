export const homeScreens = [];
export function HomeScreen() {
  return null;
}
