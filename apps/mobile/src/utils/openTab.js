/** Closes the screens above the tabs and selects `tabName`: 'Home', 'Tasks', 'Jobs' or 'Market'. */
export function openTab(navigation, tabName, params) {
  navigation.navigate('Tabs', { screen: tabName, params }, { pop: true });
}
