import { router } from 'expo-router';

export function showAlertsTab(): void {
  // From a screen above the tabs, navigating would stack a second set of them.
  if (router.canDismiss()) router.dismissTo('/alerts');
  else router.navigate('/alerts');
}
