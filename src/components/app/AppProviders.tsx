import { Provider } from 'jotai';
import type { ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { useAppColorScheme } from '../../hooks/useAppColorScheme';
import { ServicesContext } from '../../hooks/useServices';
import { useFoldSubscription } from '../../hooks/useWindowLayout';
import type { Services } from '../../services';
import { COLORS, ColorSchemeContext } from '../../theme';

export interface AppProps {
  services: Services;
  /** Created by the entry point, which shares it with the notification handlers. */
  store: Parameters<typeof Provider>[0]['store'];
}

interface ChildrenProps {
  children: ReactNode;
}

function ThemedRoot({ children }: ChildrenProps) {
  const scheme = useAppColorScheme();
  useFoldSubscription();
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <GestureHandlerRootView
        style={[styles.root, { backgroundColor: COLORS[scheme].background }]}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {children}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ColorSchemeContext>
  );
}

export function AppProviders({
  services,
  store,
  children,
}: AppProps & ChildrenProps) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <ThemedRoot>{children}</ThemedRoot>
      </Provider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
