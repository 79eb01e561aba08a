import { type PropsWithChildren, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { type AppServices, ServicesContext } from '@/services';
import { selectTheme, useAppSelector } from '@/store';
import { createAppRuntime } from '@/sync';
import { ThemeScope } from '@/theme';

/** Everything above the navigator. It survives a crash of a screen, and so does the queue. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: AppServices }>) {
  const [runtime] = useState(() => createAppRuntime(services));
  useEffect(() => runtime.start(), [runtime]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <StoreProvider store={runtime.store}>
            <UserThemeScope>{children}</UserThemeScope>
          </StoreProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function UserThemeScope({ children }: PropsWithChildren) {
  const theme = useAppSelector(selectTheme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeScope scheme={theme === 'system' ? systemScheme : theme}>{children}</ThemeScope>;
}
