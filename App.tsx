// The app's providers. Those above TamaguiProvider are also visible to sheets, which render in its portal host.
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { TamaguiProvider } from 'tamagui';
import { AccountGate } from './components/AccountGate';
import { PinActionsProvider } from './components/collection/PinActionsProvider';
import { PinSheetHost } from './components/collection/PinSheetHost';
import { CrashBoundary } from './components/CrashBoundary';
import { SheetBackground } from './components/SheetBackground';
import { ToastHost } from './components/ToastHost';
import { ToastProvider } from './components/ToastProvider';
import { FONT_ASSETS } from './constants/fonts';
import { useAppearance } from './hooks/useAppearance';
import { ServicesContext, useServices } from './hooks/useServices';
import { createLinking } from './navigation/linking';
import { createNavigationTheme } from './navigation/navigationTheme';
import { RootStack } from './navigation/RootStack';
import type { Services } from './services/types';
import { createStore } from './store/createStore';
import { useAppSelector } from './store/hooks';
import { connectSocket } from './store/messages/connectSocket';
import { scheduleRevocation } from './store/scheduleRevocation';
import { selectAccountId } from './store/session';
import { tamaguiConfig } from './tamagui.config';

function ThemedApp() {
  const themeName = useAppearance();
  const { crashReporter } = useServices();
  const accountId = useAppSelector(selectAccountId);
  useEffect(() => crashReporter.setUserId(accountId), [crashReporter, accountId]);
  const [linking] = useState(createLinking);
  useEffect(() => void hideSplashScreen(), []);
  return (
    <NavigationContainer
      linking={linking}
      theme={createNavigationTheme(themeName)}
      documentTitle={{ enabled: false }}
    >
      <CrashBoundary crashReporter={crashReporter} themeName={themeName}>
        <ToastProvider>
          <AccountGate>
            <PinActionsProvider>
              <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
                <SheetBackground>
                  <RootStack />
                  <PinSheetHost />
                  <ToastHost />
                </SheetBackground>
              </TamaguiProvider>
            </PinActionsProvider>
          </AccountGate>
        </ToastProvider>
      </CrashBoundary>
    </NavigationContainer>
  );
}

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createStore(services));
  useEffect(() => connectSocket(store, services), [store, services]);
  useEffect(() => scheduleRevocation(store, services), [store, services]);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemedApp />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
