import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useLayoutEffect, useMemo } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ToastHost } from '@/components/feedback/ToastHost';
import { DeviceContext } from '@/device/DeviceContext';
import type { DeviceServices } from '@/device/types';
import { i18n } from '@/locales/i18n';
import { SignedInApp } from '@/navigation/SignedInApp';
import { type SignInOptions, SignInScreen } from '@/screens/signIn/SignInScreen';
import { getSessionManager } from '@/security/sessionManager';
import { SessionContext } from '@/security/useSession';
import { buildPaperTheme } from '@/theme/libraryThemes';
import { useAppFonts } from '@/theme/useAppFonts';
import { useTheme } from '@/theme/useTheme';

interface AppProps {
  services: DeviceServices;
  signInOptions?: SignInOptions;
}

export function App({ services, signInOptions }: AppProps): ReactElement {
  const theme = useTheme();
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  const areFontsReady = useAppFonts();
  const manager = getSessionManager(services);
  const { isRestored, session } = useStore(manager.store);
  const deviceLanguage = services.getLanguageTag().startsWith('zh') ? 'zh' : 'en';
  const language = session
    ? (session.user.language ?? session.user.center.language)
    : deviceLanguage;

  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  useEffect(() => {
    // If storage cannot be read, Sign-in opens, and signing in tries again and reports the cause.
    manager.restoreSession().catch(() => manager.store.setState({ isRestored: true }));
  }, [manager]);

  const content = session ? (
    <SignedInApp key={session.user.userId} />
  ) : (
    <SignInScreen {...signInOptions} />
  );
  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.colors.page }]}>
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <DeviceContext value={services}>
            <SessionContext value={session}>
              <PaperProvider theme={paperTheme}>
                <StatusBar style="auto" />
                {isRestored && areFontsReady && content}
                <ToastHost />
              </PaperProvider>
            </SessionContext>
          </DeviceContext>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
