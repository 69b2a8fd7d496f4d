import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { appStore, booting } from '@/providers/boot';
import { fetchLaterRoutes, routes } from '@/start/routes';

const FIRST_SCREEN_TIME = 2000;

// A browser's storage answers at once, so the router can start on the role's own first screen.
void booting.then(() => {
  const role = appStore.getState().session.current?.user.role;
  if (role && location.pathname === '/') history.replaceState(null, '', `/${role}`);
  const address = new URL(location.href);
  registerRootComponent(() => <ExpoRoot context={routes} location={address} />);
  // If this fails, the first screen that needs them asks again.
  if (role) setTimeout(() => fetchLaterRoutes().catch(console.warn), FIRST_SCREEN_TIME);
});
