import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { queryClient } from '@/api/cache';
import { useFreshMe } from '@/api/me';
import { useGameReminders } from '@/api/reminders';
import { useMe } from '@/api/session';
import { useSocket } from '@/api/socket';
import { ConfirmHost } from '@/components/confirm';
import { usePushes } from '@/components/notifications/usePushes';
import { GestureRoot } from '@/components/shell/GestureRoot';
import { ToastHost } from '@/components/shell/ToastHost';
import { setCrashUser, startCrashReports } from '@/device/crashReports';
import { useLanguage } from '@/i18n/language';
import { COLUMN_WIDTH, colors } from '@/theme';
import { fontFiles } from '@/theme/fontFiles';
import { paperTheme, routerTheme } from '@/theme/libraryThemes';
import { startUp } from './startUp';

startCrashReports();
void SplashScreen.preventAutoHideAsync();

/** Work that runs for as long as the app does. */
function Background(): null {
  useFreshMe();
  useSocket();
  usePushes();
  useGameReminders();
  const userId = useMe()?.id;
  useEffect(() => setCrashUser(userId), [userId]);
  const language = useLanguage();
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  return null;
}

export default function AppRoot(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [started, setStarted] = useState(false);
  useEffect(() => void startUp().finally(() => setStarted(true)), []);

  // A browser swaps the fonts in as they arrive; a phone must have them first.
  const ready = started && (Platform.OS === 'web' || fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  return (
    <GestureRoot style={styles.window}>
      <QueryClientProvider client={queryClient}>
        <PaperProvider theme={paperTheme}>
          <ThemeProvider value={routerTheme}>
            <StatusBar style="light" />
            <Background />
            <View role="main" style={styles.column}>
              <Stack screenOptions={{ headerShown: false, freezeOnBlur: true }} />
            </View>
            <ConfirmHost />
          </ThemeProvider>
        </PaperProvider>
        <ToastHost />
      </QueryClientProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.panel },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
