import { ROUTES } from './routeNames';

/** Closes the stack screens above the tabs and opens the tab `tabName`. */
export function navigateToTab(navigation, tabName, params) {
  navigation.navigate(ROUTES.tabs, { screen: tabName, params }, { pop: true });
}
