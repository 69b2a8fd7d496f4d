import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { shell } from '@/services/shell';

import { AppearanceProvider } from './AppearanceProvider';
import { booting, hasBooted, appStore } from './boot';
import { ServerProvider } from './ServerProvider';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the session is known, then gives the routes their providers. */
export function Startup({ children }: { children: ReactNode }): ReactElement | null {
  const [ready, setReady] = useState(hasBooted);

  useEffect(() => {
    void booting.then(() => setReady(true));
  }, []);

  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    shell.keepForOffline();
  }, [ready]);

  if (!ready) return null;
  return (
    <Provider store={appStore}>
      <AppearanceProvider>
        <ServerProvider>{children}</ServerProvider>
      </AppearanceProvider>
    </Provider>
  );
}
