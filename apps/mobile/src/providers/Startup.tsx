import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { fonts } from '@/design-system';
import { shell } from '@/services/shell';
import { createStore } from '@/store/createStore';
import { persist } from '@/store/persistence';

import { AppearanceProvider } from './AppearanceProvider';
import { ServerProvider } from './ServerProvider';

void SplashScreen.preventAutoHideAsync();

const store = createStore();
const restoring = persist(store);

/** Holds the splash screen until the session is known, then gives the routes their providers. */
export function Startup({ children }: { children: ReactNode }): ReactElement | null {
  const [restored, setRestored] = useState(false);
  const [fontsLoaded, fontError] = useFonts(fonts.sources);
  const ready = restored && (fonts.swapsWhenLoaded || fontsLoaded || fontError !== null);

  useEffect(() => {
    void restoring.then(() => setRestored(true));
  }, []);

  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    shell.keepForOffline();
  }, [ready]);

  if (!ready) return null;
  return (
    <Provider store={store}>
      <AppearanceProvider>
        <ServerProvider>
          {children}
        </ServerProvider>
      </AppearanceProvider>
    </Provider>
  );
}
